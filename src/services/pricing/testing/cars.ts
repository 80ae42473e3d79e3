import { toSenText } from '../../text/format';
import { priceCar } from '../priceCar';
import { STARTER_BANDS } from '../starterBands';
import { BUNDLED_TARIFF } from '../tariff';

export const TODAY = '2027-01-06';
export const SEEDED = { seed: 2494, numRuns: 200 };

export const CONTEXT = {
  today: TODAY,
  tariff: BUNDLED_TARIFF,
  bands: STARTER_BANDS,
  customsRate: { rateMyr: '3.05', effectiveFrom: TODAY },
};

export const VELLFIRE = {
  market: 'JP',
  year: { year: 2023 },
  engineCc: 2494,
  body: 'mpv',
  price: '3150000',
  otrEnabled: true,
  region: 'peninsular',
};

/** The sample Vellfire, with some inputs and some of the context changed. */
export const quoteFor = (inputs = {}, context = {}) =>
  priceCar({ ...VELLFIRE, ...inputs }, { ...CONTEXT, ...context });

/** Each line's amount to the sen, or what it needs. */
export const figuresOf = ({ lines }) =>
  Object.fromEntries(
    lines.map(({ key, amount, needs }) => [key, amount === null ? needs : toSenText(amount)]),
  );

export const figuresFor = (inputs = {}, context = {}) => figuresOf(quoteFor(inputs, context));
