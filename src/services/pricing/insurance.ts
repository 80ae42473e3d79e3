import type { Tariff } from '../../api/tariff/shapes';
import type { Region } from '../../api/vocabulary';
import { Decimal, percentOf, sum, toSen, ZERO } from './decimal';
import type { Job } from './job';
import { given, Missing, type Maybe } from './missing';
import { NOTHING } from './selling';
import { worked, type Sheet, type Worked } from './sheet';

const RINGGIT_A_STEP = 1000;

/** Adds the typed premium, or else each step of the tariff's estimate for comprehensive cover, and gives the premium. */
export function addInsurance(
  sheet: Sheet,
  sellingPrice: Maybe<Decimal>,
  region: Maybe<Region>,
  job: Job,
): Maybe<Decimal> {
  // The motor tariff goes by engine size, so an electric car has only the insurer's own figure.
  const typed =
    job.figure('otrInsurance') ?? (job.car.fuel === 'electric' ? new Missing('otrInsurance') : undefined);
  if (typed) {
    return sheet.add(
      'otrInsurance',
      given({ typed }, (p) => worked(p.typed, 'entered')),
    );
  }

  const rates = job.tariff.insurance;
  const sumInsured =
    job.figure('sumInsured') ??
    given({ sellingPrice }, (p) => toSen(p.sellingPrice).toNearest(RINGGIT_A_STEP, Decimal.ROUND_UP));
  const basicPremium = sheet.add(
    'basicPremium',
    given({ sumInsured, region, cc: job.car.engineCc }, (p) =>
      basic(p.sumInsured, p.cc, p.region, job.tariff),
    ),
  );
  const ncdDiscount = sheet.add('ncdDiscount', billed(basicPremium, job.figure('ncdPct') ?? ZERO));
  const windscreenCover = sheet.add(
    'windscreenCover',
    billed(job.figure('windscreenSum') ?? ZERO, rates.windscreenPct),
  );
  const specialPerilsCover = sheet.add(
    'specialPerilsCover',
    given({ wanted: job.ask('specialPerils') }, (p) =>
      p.wanted ? billed(sumInsured, rates.specialPerilsPct) : NOTHING,
    ),
  );
  const taxable = given({ basicPremium, ncdDiscount, windscreenCover, specialPerilsCover }, (p) =>
    p.basicPremium.minus(p.ncdDiscount).plus(p.windscreenCover).plus(p.specialPerilsCover),
  );
  const serviceTax = sheet.add('insuranceServiceTax', billed(taxable, rates.serviceTaxPct));
  const stampDuty = sheet.add('stampDuty', worked(new Decimal(rates.stampDuty), 'stampDuty'));

  return sheet.add(
    'otrInsurance',
    given({ taxable, serviceTax, stampDuty, sumInsured }, (p) =>
      worked(sum([p.taxable, p.serviceTax, p.stampDuty]), 'tariffEstimate', { sumInsured: p.sumInsured }),
    ),
  );
}

function basic(sumInsured: Decimal, cc: number, region: Region, tariff: Tariff): Maybe<Worked> {
  const zone = tariff.insurance.zones[tariff.roadTax.regions[region].insuranceZone];
  const first1000 = zone?.bands.find(({ maxCc }) => cc <= (maxCc ?? Infinity))?.first1000;
  if (!zone || !first1000) return new Missing('tariffRow');

  const { perFurther1000 } = zone;
  const steps = sumInsured.div(RINGGIT_A_STEP).ceil().minus(1);
  const amount = toSen(steps.times(perFurther1000).plus(first1000));
  return worked(amount, 'basicPremium', { sumInsured, cc, first1000, perFurther1000, steps });
}

/** Each step of a premium is a line on a bill, so it is rounded as it is made. */
function billed(base: Maybe<Decimal>, pct: Maybe<Decimal | string>): Maybe<Worked> {
  return given({ base, pct }, (p) => worked(toSen(percentOf(p.base, p.pct)), 'percentOf', p));
}
