import { sum, type Decimal } from './decimal';
import { addInsurance } from './insurance';
import type { Job } from './job';
import { given, Missing, type Maybe } from './missing';
import { roadTax } from './roadTax';
import { itemised, NOTHING } from './selling';
import { worked, type Sheet } from './sheet';

/** Adds what it takes to put the car on the road, and gives the OTR total. */
export function addOnTheRoad(sheet: Sheet, sellingPrice: Maybe<Decimal>, job: Job): Maybe<Decimal> {
  const region = job.inputs.region ?? new Missing('region');
  const serviceCharge = given({ typed: job.figure('serviceCharge') }, ({ typed }) =>
    typed ? worked(typed, 'entered') : NOTHING,
  );
  const parts = {
    sellingPrice,
    roadTax: sheet.add('roadTax', roadTax(region, job)),
    otrInsurance: addInsurance(sheet, sellingPrice, region, job),
    serviceCharge: sheet.add('serviceCharge', serviceCharge),
    otrFees: sheet.add('otrFees', itemised('otrFees', job)),
  };
  return sheet.add(
    'otrTotal',
    given(parts, (p) => worked(sum(Object.values(p)), 'otrTotal', p)),
  );
}
