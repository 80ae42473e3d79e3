import { LANGUAGES, LINE_KEYS, WARNING_CODES } from '../../api/vocabulary';
import { STARTER_BANDS } from '../pricing/starterBands';
import { BUNDLED_TARIFF } from '../pricing/tariff';
import { quoteFor, TODAY } from '../pricing/testing/cars';
import { FIELD_NAMES, readInputs } from '../text/inputs';
import { Problem } from '../text/problem';
import {
  describeNeeds,
  describeProblem,
  describeRate,
  describeWarning,
  lineLabel,
  lineNote,
  lineWorking,
} from './describe';
import { CATALOGUES } from './messages';
import { translator } from './translator';

const MESSAGES = CATALOGUES.flatMap((catalogue) => Object.entries(catalogue));
const COSTS = [{ name: 'AP', amount: '10000' }];

const QUOTES = [
  quoteFor({
    engineCc: 2500,
    body: undefined,
    loanRatePct: '3',
    paymentRate: '31',
    margin: { amount: '8', unit: 'pct' },
    otherCosts: COSTS,
  }),
  quoteFor({
    market: 'UK',
    price: '400',
    rate: '5.8',
    vatQualifying: true,
    localTaxes: false,
    engineCc: 1400,
    region: 'labuan',
  }),
  quoteFor({ fuel: 'electric', motorKw: '150', region: 'langkawi', year: { year: 2010 } }),
  quoteFor({
    region: 'langkawi',
    islandExemption: true,
    loanRatePct: '3',
    loanMethod: 'flat',
    specialPerils: true,
    customsValue: '9',
  }),
  quoteFor({
    region: 'labuan',
    islandExemption: true,
    price: '20000000',
    make: 'Toyota',
    model: 'Vellfire',
    engineCc: 2500,
  }),
  quoteFor(
    {},
    {
      customsRate: { rateMyr: '3', effectiveFrom: '2026-01-01' },
      bands: [{ ...STARTER_BANDS[1], sample: true }],
    },
  ),
  quoteFor({ price: undefined, region: undefined, engineCc: undefined }),
  quoteFor({}, { bands: [] }),
];
const LINES = QUOTES.flatMap(({ lines }) => lines);
const WARNINGS = [...QUOTES.flatMap(({ warnings }) => warnings), { code: 'no_other_costs' }];

const BAD_TEXTS = [
  'x',
  '3.150',
  '3,15,0',
  '-1',
  '0',
  '2.5',
  '22',
  '9999999999999',
  '9'.repeat(81),
  '£5',
  '$5',
  '12/2027',
];
const PROBLEMS = [
  ...BAD_TEXTS.map((text) => Object.fromEntries(FIELD_NAMES.map((field) => [field, text]))),
  { otherCosts: Array(21).fill(COSTS[0]) },
]
  .flatMap((typed) => Object.values(readInputs({ market: 'JP', ...typed }, TODAY, BUNDLED_TARIFF).problems))
  .concat(['required', 'no_band', 'over_total'].map((code) => new Problem(code)));

test('every message has the same placeholders in each language', () => {
  const placeholders = (wording) => [...new Set(wording.match(/{{.*?}}/g))].sort().join();
  // English spells out "one" where the others keep the count.
  const unlike = MESSAGES.filter(
    ([key, wordings]) =>
      wordings.length !== LANGUAGES.length ||
      (!key.endsWith('_one') && new Set(wordings.map(placeholders)).size > 1),
  );
  expect(unlike).toEqual([]);
});

test('no two features define one message', () => {
  const keys = MESSAGES.map(([key]) => key);
  expect(keys.filter((key, at) => keys.indexOf(key) !== at)).toEqual([]);
});

test('the cars here reach every line and every warning', () => {
  expect(new Set(LINES.map(({ key }) => key))).toEqual(new Set(LINE_KEYS));
  expect(new Set(WARNINGS.map(({ code }) => code))).toEqual(new Set(WARNING_CODES));
});

test.each(LANGUAGES)('lines, workings, warnings and problems are whole in %s', (language) => {
  const t = translator(language);
  const texts = [
    ...LINES.flatMap((line) => [lineLabel(t, line), lineWorking(t, line), lineNote(t, line) ?? '']),
    ...QUOTES.map(({ basis }) => describeRate(t, basis)),
    ...WARNINGS.map((warning) => describeWarning(t, warning)),
    ...PROBLEMS.map((problem) => describeProblem(t, problem)),
    ...[...FIELD_NAMES, 'otherCosts', 'otrFees', 'tariffRow'].map((need) => describeNeeds(t, [need])),
  ];
  const broken = /{{|undefined|NaN|\b(line|note|working|warning|problem|needs|input|word|rate|common)\.\w/;
  expect(texts.filter((text) => broken.test(text))).toEqual([]);
});
