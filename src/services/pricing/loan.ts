import { LIMITS } from '../../api/limits';
import { Decimal, percentOf, toSen, ZERO } from './decimal';
import type { Job } from './job';
import { given, Missing, type Maybe } from './missing';
import { worked, type Sheet, type Worked } from './sheet';

export const DEFAULT_DOWN_PAYMENT = { amount: '10', unit: 'pct' } as const;
export const DEFAULT_LOAN_YEARS = LIMITS.loanYears.max;

/** Adds the hire-purchase lines, once a rate has been typed. */
export function addLoan(sheet: Sheet, otrTotal: Maybe<Decimal>, job: Job): void {
  const ratePct = job.figure('loanRatePct');
  if (!ratePct) return;

  const typed = job.figure('loanAmount');
  const loan = sheet.add(
    'loanAmount',
    typed ? given({ typed }, (p) => worked(p.typed, 'entered')) : afterDownPayment(sheet, otrTotal, job),
  );
  const terms = {
    loan,
    ratePct,
    years: job.ask('loanYears') ?? DEFAULT_LOAN_YEARS,
    method: job.ask('loanMethod'),
  };
  sheet.add(
    'monthlyInstalment',
    given(terms, (p) => (p.method === 'flat' ? flatRate : reducingBalance)(p.loan, p.ratePct, p.years * 12)),
  );
}

function afterDownPayment(sheet: Sheet, otrTotal: Maybe<Decimal>, job: Job): Maybe<Worked> {
  const downPayment = sheet.add(
    'downPayment',
    given({ otrTotal, down: job.ask('downPayment') ?? DEFAULT_DOWN_PAYMENT }, ({ otrTotal: total, down }) => {
      if (down.unit === 'pct')
        return worked(percentOf(total, down.amount), 'downPayment', { total, pct: down.amount });
      return toSen(total).lt(down.amount)
        ? new Missing('downPayment')
        : worked(new Decimal(down.amount), 'entered');
    }),
  );
  return given({ otrTotal, downPayment }, (p) =>
    worked(Decimal.max(p.otrTotal.minus(p.downPayment), ZERO), 'loanAmount', p),
  );
}

function reducingBalance(loan: Decimal, ratePct: Decimal, months: number): Worked {
  const monthly = ratePct.div(1200);
  const growth = monthly.plus(1).pow(months);
  const amount = monthly.isZero() ? loan.div(months) : loan.times(monthly).times(growth).div(growth.minus(1));
  return worked(amount, 'reducingBalance', { loan, ratePct, months });
}

function flatRate(loan: Decimal, ratePct: Decimal, months: number): Worked {
  const interest = percentOf(loan, ratePct).times(months / 12);
  const effectivePct = effectiveRatePct(ratePct.toNumber(), months).toFixed(2);
  return worked(loan.plus(interest).div(months), 'flatRate', {
    loan,
    interest,
    ratePct,
    months,
    effectivePct,
  });
}

/** The reducing-balance rate that costs the same as a flat one. It is only shown, never charged, so a float will do. */
function effectiveRatePct(flatPct: number, months: number): number {
  const instalmentPerRinggit = 1 / months + flatPct / 1200;
  let [low, high] = [0, instalmentPerRinggit];
  while (high - low > 1e-9) {
    const monthly = (low + high) / 2;
    if (monthly / (1 - (1 + monthly) ** -months) < instalmentPerRinggit) low = monthly;
    else high = monthly;
  }
  return low * 1200;
}
