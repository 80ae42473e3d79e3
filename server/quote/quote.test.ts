import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { translator } from '../../src/services/i18n/translator';
import { Decimal } from '../../src/services/pricing/decimal';
import { STARTER_BANDS } from '../../src/services/pricing/starterBands';
import { runCli } from '../testing/cli';
import { temporaryFolder } from '../testing/storage';
import { asJson } from './print';
import { quoteRow } from './quoteRow';

const published = readFileSync(path.join(__dirname, 'publishedFigures.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(published)('published $kind figure %#, from $source', ({ inputs, expected }) => {
  const outcome = quoteRow(
    { market: 'JP', price: '3150000', rate: '3.05', ...inputs },
    STARTER_BANDS,
    '2027-01-06',
    translator('en'),
  );
  const { lines } = JSON.parse(asJson(outcome));
  for (const [key, amount] of Object.entries(expected))
    expect(lines[key]).toBe(new Decimal(amount).toFixed(2));
});

test('a file gives a line a row, and a refused row fails the command', async () => {
  const file = path.join(await temporaryFolder(), 'cars.csv');
  writeFileSync(
    file,
    '\ufeffMy cars\r\nPrice; Engine CC ;body;target total\r\n3,150,000;2494;MPV;\r\n;;;\r\n3.150;2494;mpv;\r\n;2494;mpv;273500\r\n',
  );
  const { code, stdout } = await runCli([
    'quote',
    '--file',
    file,
    '--market',
    'JP',
    '--rate',
    '3.05',
    '--json',
  ]);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { lines: { cif: '100650.00', dutyPaidCost: '273466.05' } },
    { error: { field: 'price' } },
    { maxBid: '3150000' },
  ]);
  expect(code).toBe(1);
});
