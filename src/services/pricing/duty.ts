import type { Tariff } from '../../api/tariff/shapes';
import type { Car } from './car';
import { percentOf, sum, toSen, ZERO, type Decimal } from './decimal';
import type { Job } from './job';
import { given, Missing, type Maybe } from './missing';
import type { Purchase } from './purchase';
import { worked, type Sheet, type Worked } from './sheet';

/** Adds the lines from the customs value to the duty-paid cost, and gives that cost. Each tax is charged on those before it. */
export function addDuties(sheet: Sheet, cif: Maybe<Decimal>, purchase: Purchase, job: Job): Maybe<Decimal> {
  const { duty } = job.tariff;
  const exemption = islandExemption(cif, job);
  const unlessExempt = (tax: Maybe<Worked>) =>
    given({ exemption }, () =>
      exemption === 'granted' ? worked(ZERO, 'islandExempt', { maxCif: duty.islandExemption.maxCif }) : tax,
    );
  const localTax = (tax: Maybe<Worked>) =>
    given({ added: purchase.localTaxes }, ({ added }) =>
      added ? unlessExempt(tax) : worked(ZERO, 'notAdded'),
    );

  const entered = job.figure('customsValue');
  const customsValue = sheet.add(
    'customsValue',
    given({ value: entered ?? cif }, ({ value }) => worked(value, entered ? 'entered' : 'assumedCif')),
  );
  const importDuty = sheet.add(
    'importDuty',
    unlessExempt(
      given({ customsValue, pct: purchase.dutyRatePct }, (p) =>
        worked(percentOf(p.customsValue, p.pct), 'importDuty', p),
      ),
    ),
  );
  const landedCost = sheet.add(
    'landedCost',
    given({ cif, importDuty }, (p) => worked(p.cif.plus(p.importDuty), 'landedCost', p)),
  );

  const exciseBase = given({ customsValue, importDuty }, (p) => p.customsValue.plus(p.importDuty));
  const exciseDuty = sheet.add('exciseDuty', localTax(excise(exciseBase, job.car, job.tariff)));
  const salesTax = sheet.add(
    'salesTax',
    localTax(
      given({ exciseBase, exciseDuty }, (p) => {
        const base = p.exciseBase.plus(p.exciseDuty);
        return worked(percentOf(base, duty.salesTaxPct), 'salesTax', { base, pct: duty.salesTaxPct });
      }),
    ),
  );

  sheet.add(
    'totalTax',
    given({ importDuty, exciseDuty, salesTax, customsValue }, ({ customsValue: value, ...taxes }) => {
      const total = sum(Object.values(taxes));
      return worked(total, 'totalTax', {
        ...taxes,
        sharePct: total.times(100).div(value).toDecimalPlaces(1),
      });
    }),
  );
  return sheet.add(
    'dutyPaidCost',
    given({ landedCost, exciseDuty, salesTax }, (p) => worked(sum(Object.values(p)), 'dutyPaidCost', p)),
  );
}

/** The exemption counts only while OTR is on in a duty-free region. Above the cap every tax is due in full. */
export function islandExemption(cif: Maybe<Decimal>, job: Job): Maybe<'unclaimed' | 'granted' | 'overCap'> {
  const { regions, maxCif } = job.tariff.duty.islandExemption;
  const { otrEnabled, region } = job.inputs;
  const claimed = otrEnabled && region && regions.includes(region) && job.ask('islandExemption');
  if (!claimed) return 'unclaimed';
  return given({ claimed, cif }, (p) => (toSen(p.cif).lte(maxCif) ? 'granted' : 'overCap'));
}

function excise(base: Maybe<Decimal>, car: Car, { duty }: Tariff): Maybe<Worked> {
  if (car.fuel === 'electric') {
    const pct = duty.electricExcisePct;
    return given({ base }, (p) => worked(percentOf(p.base, pct), 'exciseElectric', { ...p, pct }));
  }
  return given({ base, body: car.body, cc: car.engineCc, fuel: car.fuel }, (p) => {
    const row = duty.excise[p.body].findLast(({ fromCc }) => fromCc <= p.cc);
    if (!row) return new Missing('tariffRow');
    return worked(percentOf(p.base, row.pct), 'exciseByEngine', { ...p, ...row });
  });
}
