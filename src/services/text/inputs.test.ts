import { BUNDLED_TARIFF } from '../pricing/tariff';
import { readInputs } from './inputs';

// Null: refused, with a problem.
test.each([
  ['price', 'JP', '3,150,000', '3150000'],
  ['price', 'JP', '¥3,150,000', '3150000'],
  ['price', 'JP', '3 150 000', '3150000'],
  ['price', 'JP', '3.150.000', '3150000'],
  ['price', 'JP', '3,150,000円', '3150000'],
  ['price', 'JP', 'JPY 3150000', '3150000'],
  ['price', 'JP', '３１５００００', '3150000'],
  ['price', 'JP', '315万', '3150000'],
  ['price', 'JP', '3150千円', '3150000'],
  ['price', 'JP', '3150k', '3150000'],
  ['price', 'JP', '3.15m', '3150000'],
  ['price', 'JP', '3150', '3150'],
  ['price', 'JP', '3.150', null],
  ['price', 'JP', '3,15,0000', null],
  ['price', 'JP', '0', null],
  ['price', 'JP', '1e6', null],
  ['price', 'UK', '£20,000', '20000'],
  ['price', 'UK', '20k', '20000'],
  ['price', 'UK', '19,995.50', '19995.5'],
  ['price', 'UK', '19995,50', '19995.5'],
  ['price', 'UK', '20.000', null],
  ['price', 'UK', '¥3,150,000', null],
  ['rate', 'JP', '3,05', '3.05'],
  ['rate', 'JP', '3。05', '3.05'],
  ['rate', 'JP', 'RM 3.05', '3.05'],
  ['rate', 'JP', '2.604', '2.604'],
  ['rate', 'JP', '0.0305', '0.0305'],
  ['engineCc', 'JP', '2,494', 2494],
  ['engineCc', 'JP', '2494cc', 2494],
  ['engineCc', 'JP', '2.5', null],
  ['engineCc', 'JP', '2500', 2500],
  ['year', 'JP', 'R4', { year: 2022 }],
  ['year', 'JP', '令和4年', { year: 2022 }],
  ['year', 'JP', 'H30', { year: 2018 }],
  ['year', 'JP', 'R4/2', { year: 2022, month: 2 }],
  ['year', 'JP', '02/2022', { year: 2022, month: 2 }],
  ['year', 'JP', '1989', null],
  ['price', 'JP', '315万5000', '3155000'],
  ['price', 'JP', '315万5', null],
  ['price', 'JP', '-5', null],
  ['freight', 'JP', 'abc', null],
  ['year', 'JP', '22', null],
])('%s in %s typed as %s', (field, market, typed, means) => {
  const { inputs, problems } = readInputs({ market, [field]: typed }, '2027-01-06', BUNDLED_TARIFF);
  expect(inputs[field] ?? null).toEqual(means);
  expect(field in problems).toBe(means === null);
});
