import type { Tariff } from '../../api/tariff/shapes';
import type { Body, Owner, Region, RoadTaxClass } from '../../api/vocabulary';
import { Decimal, toSen } from './decimal';
import type { Job } from './job';
import { given, Missing, type Maybe } from './missing';
import { worked, type Worked } from './sheet';

/** Up to this size every region charges its table's fee in full. */
const NO_REGIONAL_FACTOR_UP_TO_CC = 1000;
const KW_A_BLOCK = 10;

export const roadTaxClassOf = (body: Body): RoadTaxClass => (body === 'saloon' ? 'saloon' : 'non-saloon');

/** A year's road tax in a region, rounded to the sen as the bill is. */
export function roadTax(region: Maybe<Region>, { car, ask, tariff }: Job): Maybe<Worked> {
  if (car.fuel === 'electric')
    return given({ region, kw: car.motorKw }, (p) => byMotor(p.kw, p.region, tariff));

  const taxClass = ask('roadTaxClass') ?? given({ body: car.body }, ({ body }) => roadTaxClassOf(body));
  return given(
    { region, cc: car.engineCc, taxClass, owner: ask('owner') ?? 'individual', fuel: car.fuel },
    (p) => byEngine(p.cc, p.region, p.taxClass, p.owner, tariff),
  );
}

function byEngine(
  cc: number,
  region: Region,
  taxClass: RoadTaxClass,
  owner: Owner,
  tariff: Tariff,
): Maybe<Worked> {
  const { tables, factorAbove1000cc } = tariff.roadTax.regions[region];
  const category = taxClass === 'saloon' ? (`saloon-${owner}` as const) : taxClass;
  const row = tariff.roadTax.tables[tables[category]]?.find(
    ({ aboveCc, maxCc }) => aboveCc < cc && cc <= (maxCc ?? Infinity),
  );
  if (!row) return new Missing('tariffRow');

  const { aboveCc, base, perCc } = row;
  const factor = cc > NO_REGIONAL_FACTOR_UP_TO_CC ? factorAbove1000cc : '1';
  const progressive = new Decimal(perCc).times(cc - aboveCc);
  const rule = progressive.isZero() ? 'roadTaxFlat' : 'roadTaxProgressive';
  return worked(toSen(progressive.plus(base).times(factor)), rule, {
    region,
    category,
    cc,
    aboveCc,
    base,
    perCc,
    factor,
  });
}

function byMotor(kw: Decimal, region: Region, tariff: Tariff): Maybe<Worked> {
  const row = tariff.roadTax.electric.find(
    ({ aboveKw, maxKw }) => kw.gt(aboveKw) && kw.lte(maxKw ?? Infinity),
  );
  if (!row) return new Missing('tariffRow');

  const { aboveKw, firstBlock, perFurther10Kw } = row;
  const factor = tariff.roadTax.regions[region].electricFactor;
  const blocks = kw.minus(aboveKw).div(KW_A_BLOCK).ceil().minus(1);
  const amount = toSen(blocks.times(perFurther10Kw).plus(firstBlock).times(factor));
  const operands = { region, category: 'electric', kw, aboveKw, firstBlock, perFurther10Kw, blocks, factor };
  return worked(amount, 'roadTaxElectric', operands);
}
