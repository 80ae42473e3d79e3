import type { NamedCost } from '../../api/quote/shapes';
import { Decimal, percentOf, sum, ZERO } from './decimal';
import type { Job } from './job';
import { given, Missing, type Maybe } from './missing';
import type { Purchase } from './purchase';
import { worked, type Sheet, type Worked } from './sheet';

export const NOTHING = worked(ZERO, 'none');

/** Adds the dealer's own costs and margin, and gives the selling price. */
export function addSellingPrice(
  sheet: Sheet,
  dutyPaidCost: Maybe<Decimal>,
  purchase: Purchase,
  job: Job,
): Maybe<Decimal> {
  const exchangeDifference = sheet.add('exchangeDifference', paidOverCustomsRate(purchase.outlay, job));
  const otherCosts = sheet.add('otherCosts', itemised('otherCosts', job));
  const costs = given({ dutyPaidCost, exchangeDifference, otherCosts }, (p) => sum(Object.values(p)));
  const margin = sheet.add('margin', marginOn(costs, job));
  return sheet.add(
    'sellingPrice',
    given({ costs, margin }, (p) => worked(p.costs.plus(p.margin), 'sellingPrice', p)),
  );
}

/** The total of a list of named costs. Those in the market's currency are bought at the payment rate. */
export function itemised(list: 'otherCosts' | 'otrFees', job: Job): Maybe<Worked> {
  const inRinggit = ({ amount, currency }: NamedCost): Maybe<Decimal> => {
    if (!currency) return new Decimal(amount);
    if (currency !== job.currency) return new Missing(list);
    return given({ rate: job.figure('paymentRate') ?? job.rate }, ({ rate }) =>
      rate.times(amount).div(job.unit),
    );
  };
  return given({ costs: job.ask(list) ?? [] }, ({ costs }) => {
    if (costs.length === 0) return NOTHING;
    return given(costs.map(inRinggit), (amounts) => ({
      ...worked(sum(amounts), 'items'),
      items: amounts.map((amount, at) => ({ name: costs[at]?.name ?? '', amount })),
    }));
  });
}

function paidOverCustomsRate(outlay: Maybe<Decimal>, job: Job): Maybe<Worked> {
  const { rate, unit, currency } = job;
  const paymentRate = job.figure('paymentRate');
  if (!paymentRate) return NOTHING;
  return given({ foreign: outlay, paymentRate, rate }, (p) =>
    worked(p.foreign.times(p.paymentRate.minus(p.rate)).div(unit), 'exchangeDifference', {
      ...p,
      currency,
      unit,
    }),
  );
}

function marginOn(costs: Maybe<Decimal>, job: Job): Maybe<Worked> {
  return given({ margin: job.ask('margin') }, ({ margin }) => {
    if (!margin) return NOTHING;
    if (margin.unit === 'myr') return worked(new Decimal(margin.amount), 'entered');
    return given({ costs }, (p) =>
      worked(percentOf(p.costs, margin.amount), 'marginPct', { ...p, pct: margin.amount }),
    );
  });
}
