import { CURRENCY_OF } from '../../src/api/vocabulary';
import { LIMITS } from '../../src/api/limits';
import { describeProblem } from '../../src/services/i18n/describe';
import { translator } from '../../src/services/i18n/translator';
import { Decimal } from '../../src/services/pricing/decimal';
import type { Band } from '../../src/services/pricing/job';
import { readMarket, readSwitch } from '../../src/services/text/choices';
import { readPercent } from '../../src/services/text/measures';
import { readMoney } from '../../src/services/text/money';
import { Problem, type Reading } from '../../src/services/text/problem';
import { readTable } from '../files/readTable';

const COLUMNS = [
  'market',
  'minPrice',
  'maxPrice',
  'freight',
  'insurance',
  'dutyRatePct',
  'localTaxes',
] as const;
type Column = (typeof COLUMNS)[number];

export async function readBands(file: string): Promise<Band[]> {
  const bands: Band[] = [];
  for (const { row, cells } of await readTable(file, COLUMNS)) {
    const read = <Value>(column: Column, reader: (typed: string) => Reading<Value>): Value => {
      const value = cells[column] ? reader(cells[column]) : new Problem('required');
      if (value instanceof Problem)
        throw new Error(`${file}, row ${row}, ${column}: ${describeProblem(translator('en'), value)}`);
      return value;
    };
    const market = read('market', readMarket);
    const money = (column: Column) => read(column, (typed) => readMoney(typed, CURRENCY_OF[market]));
    const [minPrice, maxPrice] = [money('minPrice'), money('maxPrice')];
    const overlaps = (other: Band) =>
      other.market === market &&
      new Decimal(minPrice).lt(other.maxPrice) &&
      new Decimal(maxPrice).gt(other.minPrice);
    if (bands.some(overlaps)) throw new Error(`${file}, row ${row}: this band overlaps an earlier one`);
    bands.push({
      market,
      minPrice,
      maxPrice,
      freight: money('freight'),
      insurance: money('insurance'),
      dutyRatePct: read('dutyRatePct', (typed) => readPercent(typed, LIMITS.maxDutyRatePct)),
      localTaxes: !cells.localTaxes || read('localTaxes', readSwitch),
    });
  }
  return bands;
}
