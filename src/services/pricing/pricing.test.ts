import fc from 'fast-check';
import { lineOf } from './breakdown';
import { Decimal, toSen } from './decimal';
import { maxBid } from './maxBid';
import { priceCar } from './priceCar';
import { STARTER_BANDS } from './starterBands';
import { BUNDLED_TARIFF as tariff } from './tariff';

const context = { today: '2027-01-06', tariff, bands: STARTER_BANDS };
const CAR = { market: 'JP', price: '3150000', rate: '3.05', engineCc: 2494, body: 'mpv' };
const OTR = { otrEnabled: true, region: 'peninsular' };
const line = (key, inputs, more = {}) =>
  lineOf(priceCar({ ...CAR, ...inputs }, { ...context, ...more }), key);
const amount = (...request) => line(...request).amount;

test.each([
  ['saloon', 1800, '75', '80'],
  ['saloon', 2000, '80', '90'],
  ['saloon', 2500, '90', '105'],
  ...['suv', 'mpv'].flatMap((body) => [
    [body, 1500, '60', '65'],
    [body, 1800, '65', '75'],
    [body, 2000, '75', '90'],
    [body, 2500, '90', '105'],
  ]),
])('excise on a %s changes at %i cc', (body, edge, below, from) => {
  const pct = (engineCc) => line('exciseDuty', { body, engineCc }).working.operands.pct;
  expect([pct(edge - 1), pct(edge)]).toEqual([below, from]);
});

test.each([
  ['JP', 2000000, '120000', '150000'],
  ['JP', 5000000, '150000', '200000'],
  ['JP', 100000000, '200000', undefined],
  ['UK', 15000, '1200', '1500'],
  ['UK', 50000, '1500', '2200'],
  ['UK', 1000000, '2200', undefined],
])('the %s fee band changes at %i', (market, edge, below, from) => {
  const freight = (price) => priceCar({ ...CAR, market, price }, context).basis.freight;
  expect([freight(`${edge - 1}.99`), freight(`${edge}`)]).toEqual([below, from]);
});

test.each([
  ['peninsular', 'saloon', 'individual', 'peninsular-saloon-individual'],
  ['peninsular', 'saloon', 'company', 'peninsular-saloon-company'],
  ['peninsular', 'mpv', 'individual', 'peninsular-non-saloon'],
  ['sabah', 'saloon', 'company', 'east-saloon'],
  ['sarawak', 'suv', 'individual', 'east-non-saloon'],
])('road tax in %s on a %s (%s) is right on both sides of every edge', (region, body, owner, table) => {
  const tax = (engineCc) => amount('roadTax', { ...OTR, region, body, owner, engineCc });
  const rows = tariff.roadTax.tables[table];
  rows.slice(1).forEach((row, at) => {
    // A progressive band ends on the next one's base.
    expect(tax(row.aboveCc)).toBe(new Decimal(rows[at].perCc === '0' ? rows[at].base : row.base).toFixed());
    expect(tax(row.aboveCc + 1)).toBe(new Decimal(row.base).plus(row.perCc).toFixed());
  });
});

test('electric road tax and the premium are right on both sides of every edge', () => {
  const tax = (kw) => Number(amount('roadTax', { ...OTR, fuel: 'electric', motorKw: `${kw}` }));
  for (const { aboveKw, maxKw, firstBlock, perFurther10Kw } of tariff.roadTax.electric) {
    expect(tax(aboveKw + 1)).toBe(+firstBlock);
    if (maxKw) expect(tax(maxKw)).toBe(+firstBlock + ((maxKw - aboveKw) / 10 - 1) * perFurther10Kw);
  }
  for (const [region, zone] of [
    ['peninsular', 'west'],
    ['sabah', 'east'],
  ]) {
    const premium = (engineCc) =>
      Number(amount('basicPremium', { ...OTR, region, engineCc, sumInsured: '1000' }));
    const { bands } = tariff.insurance.zones[zone];
    bands
      .slice(0, -1)
      .forEach(({ maxCc, first1000 }, at) =>
        expect([premium(maxCc), premium(maxCc + 1)]).toEqual([+first1000, +bands[at + 1].first1000]),
      );
  }
});

test.each([
  ['cif', { market: 'UK', price: '24000', rate: '5.8', vatQualifying: true }, '124700'],
  ['landedCost', { customsValue: '80000' }, '124650'],
  ['exciseDuty', { fuel: 'electric' }, '13084.5'],
  ['exciseDuty', { make: 'Toyota', model: 'Vellfire', engineCc: 2500 }, '117760.5'],
  ['exchangeDifference', { paymentRate: '3.15' }, '3300'],
  [
    'otherCosts',
    { paymentRate: '3.15', otherCosts: [{ name: 'Fee', amount: '100000', currency: 'JPY' }] },
    '3150',
  ],
  ['margin', { margin: { amount: '10', unit: 'pct' } }, '27346.605'],
  ['roadTax', { ...OTR, region: 'langkawi' }, '417.6'],
  ['totalTax', { ...OTR, region: 'langkawi', islandExemption: true }, '0'],
  ['totalTax', { ...OTR, islandExemption: true }, '172816.05'],
])('%s with %j', (key, inputs, expected) => expect(amount(key, inputs)).toBe(expected));

test('an unreadable input or a missing table row is never zero', () => {
  expect(line('cif', {}, { unreadable: ['freight'] })).toMatchObject({ amount: null, needs: ['freight'] });
  const gapped = { ...tariff, roadTax: { ...tariff.roadTax, tables: {} } };
  expect(line('otrTotal', OTR, { tariff: gapped })).toMatchObject({ amount: null, needs: ['tariffRow'] });
});

test('with local taxes off, the total is CIF + duty + road tax + insurance + service charge', () => {
  const whole = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(
      fc.constantFrom('JP', 'UK'),
      whole(999999),
      whole(99999),
      whole(9999),
      whole(300),
      (market, price, rate, fee, pct) => {
        const inputs = {
          ...OTR,
          market,
          price: `${price}`,
          rate: `${rate}e-4`,
          freight: `${fee}`,
          insurance: '7',
          dutyRatePct: `${pct}`,
          localTaxes: false,
          otrInsurance: '3000',
          serviceCharge: '500',
        };
        const cif = new Decimal(price + fee + 7).times(inputs.rate).div(market === 'JP' ? 100 : 1);
        const duty = cif.times(pct).div(100);
        const figures = {
          cif,
          customsValue: cif,
          importDuty: duty,
          landedCost: cif.plus(duty),
          otrTotal: cif.plus(duty).plus('4335.2'),
        };
        for (const [key, figure] of Object.entries(figures))
          expect(amount(key, inputs)).toBe(figure.toFixed());
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('the maximum bid equals a brute-force search, across band jumps and gaps', () => {
  const band = fc.tuple(fc.nat(400), fc.integer({ min: 1, max: 900 }), fc.nat(1500));
  fc.assert(
    fc.property(
      fc.array(band, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 1, max: 60000 }),
      fc.boolean(),
      fc.boolean(),
      (spans, target, vatQualifying, otrEnabled) => {
        let edge = 0;
        const bands = spans.map(([gap, width, freight]) => ({
          ...STARTER_BANDS[3],
          minPrice: `${(edge += gap)}`,
          maxPrice: `${(edge += width)}`,
          freight: `${freight}`,
        }));
        const inputs = { ...CAR, ...OTR, market: 'UK', rate: '5.8', vatQualifying, otrEnabled };
        let best;
        for (let price = 50; price <= edge * 1.2; price += 50) {
          const total = amount(
            otrEnabled ? 'otrTotal' : 'sellingPrice',
            { ...inputs, price: `${price}` },
            { bands },
          );
          if (total && toSen(new Decimal(total)).lte(target)) best = `${price}`;
        }
        expect(maxBid(`${target}`, inputs, { ...context, bands }).price).toBe(best);
      },
    ),
    { seed: 2, numRuns: 60 },
  );
});
