import { STARTER_BANDS } from './starterBands';
import { figuresFor, quoteFor } from './testing/cars';

const rateFrom = (effectiveFrom) => ({ customsRate: { rateMyr: '3.05', effectiveFrom } });
const NAMED = { make: 'Toyota', model: 'Vellfire', body: undefined };

test.each([
  [{}, rateFrom('2026-12-23'), []],
  [{}, rateFrom('2026-12-22'), ['stale_rate']],
  [{ rate: '3.1' }, rateFrom('2026-12-22'), ['manual_rate']],
  [{ rate: '0.0305' }, {}, ['manual_rate', 'rate_unit']],
  [{ paymentRate: '31' }, {}, ['rate_unit']],
  [{ price: '49999' }, {}, ['low_price']],
  [{ price: '50000' }, {}, []],
  [{ market: 'UK', price: '499' }, {}, ['low_price']],
  ...[1500, 1800, 2000, 2500].map((engineCc) => [{ engineCc }, {}, ['cc_on_band_edge']]),
  [{ ...NAMED, engineCc: 2500 }, {}, ['cc_from_catalogue']],
  [{ body: undefined }, {}, ['body_assumed']],
  [{ year: { year: 2026, month: 1 } }, {}, []],
  [{ year: { year: 2026, month: 2 } }, {}, ['permit_age']],
  [{ year: { year: 2022, month: 4 } }, {}, []],
  [{ year: { year: 2022, month: 3 } }, {}, ['permit_age']],
  [{ year: { year: 2022 } }, {}, ['permit_age']],
  [{ year: { year: 2026 } }, {}, ['permit_age']],
  [{ insurance: '0' }, { bands: [{ ...STARTER_BANDS[1], sample: true }] }, ['sample_bands']],
  [{ localTaxes: false }, {}, ['local_taxes_not_added']],
  [{ price: '20000000', region: 'langkawi', islandExemption: true }, {}, ['island_cap_exceeded']],
])('case %#: %j', (inputs, context, codes) => {
  expect(quoteFor(inputs, context).warnings.map(({ code }) => code)).toEqual(codes);
});

test('an auction sheet’s 2500 cc Vellfire is taxed as the engine it has', () => {
  expect(figuresFor({ ...NAMED, engineCc: 2500 }).totalTax).toBe('172816.05');
  expect(figuresFor({ engineCc: 2500 }).totalTax).toBe('194405.48');
});
