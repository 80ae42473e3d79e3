import type { Inputs, Need, Warning } from '../../api/quote/shapes';
import type { Amount, Market } from '../../api/vocabulary';
import { Decimal, toAmount, toSen } from './decimal';
import { prepareJob, type Band, type PricingContext } from './job';
import { Missing, type Maybe } from './missing';
import { totalsAt } from './priceCar';

export const BID_STEP: Record<Market, number> = { JP: 1000, UK: 50 };
/** The total is all but a straight line, so interpolation lands within a step or two. Halving takes over if it does not. */
const INTERPOLATIONS = 6;

export type MaxBid =
  | { found: 'bid'; price: Amount; total: Amount; warnings: Warning[] }
  | { found: 'nothing' }
  | { found: 'needs'; needs: Need[] };

/** A bid, counted in steps, and the last total that it comes to. */
interface Trial {
  steps: number;
  total: Decimal;
}

/**
 * The highest price as bid whose last total, to the sen, is within `target`. Fees jump between bands, so a dearer
 * car can cost less; within one band the total never falls. So each band is searched by itself, dearest first.
 */
export function maxBid(target: Amount, inputs: Inputs, context: PricingContext): MaxBid {
  const job = prepareJob(inputs, context);
  if (job.vatDivisor instanceof Missing) return { found: 'needs', needs: job.vatDivisor.needs };

  const step = new Decimal(BID_STEP[inputs.market]);
  const tryBid = (steps: number): Maybe<Trial> => {
    const { lastTotal } = totalsAt(step.times(steps), job);
    return lastTotal instanceof Missing ? lastTotal : { steps, total: toSen(lastTotal) };
  };

  const bands = context.bands.filter((band) => band.market === inputs.market);
  if (bands.length === 0) return { found: 'needs', needs: ['band'] };
  for (const band of bands.sort((a, b) => new Decimal(b.minPrice).comparedTo(a.minPrice))) {
    const best = highestWithin(new Decimal(target), stepsIn(band, job.vatDivisor, step), tryBid);
    if (best instanceof Missing) return { found: 'needs', needs: best.needs };
    if (!best) continue;
    const warnings: Warning[] = inputs.otherCosts?.length ? [] : [{ code: 'no_other_costs' }];
    return { found: 'bid', price: toAmount(step.times(best.steps)), total: toAmount(best.total), warnings };
  }
  return { found: 'nothing' };
}

/** The first and the last bid whose net price falls in the band. */
function stepsIn(band: Band, vatDivisor: Decimal, step: Decimal): [first: number, last: number] {
  const firstReaching = (netPrice: Amount) => vatDivisor.times(netPrice).div(step).ceil().toNumber();
  return [Math.max(1, firstReaching(band.minPrice)), firstReaching(band.maxPrice) - 1];
}

function highestWithin(
  target: Decimal,
  [first, last]: [number, number],
  tryBid: (steps: number) => Maybe<Trial>,
): Maybe<Trial> | undefined {
  if (first > last) return undefined;
  let fits = tryBid(first);
  if (fits instanceof Missing) return fits;
  if (fits.total.gt(target)) return undefined;
  let over = tryBid(last);
  if (over instanceof Missing || over.total.lte(target)) return over;

  for (let tries = 0; over.steps - fits.steps > 1; tries++) {
    const share: number =
      tries < INTERPOLATIONS ? target.minus(fits.total).div(over.total.minus(fits.total)).toNumber() : 0.5;
    const gap: number = over.steps - fits.steps;
    const trial = tryBid(fits.steps + Math.min(gap - 1, Math.max(1, Math.floor(gap * share))));
    if (trial instanceof Missing) return trial;
    if (trial.total.lte(target)) fits = trial;
    else over = trial;
  }
  return fits;
}
