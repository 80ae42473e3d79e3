import { LIMITS } from '../../api/limits';
import { RATE_UNIT, type Amount, type Currency } from '../../api/vocabulary';
import { Decimal, type DecimalValue } from '../pricing/decimal';
import { readFraction, readGrouped } from './digits';
import { readMoney, withoutSign } from './money';
import { Problem, type Reading } from './problem';
import { tidy } from './tidy';

const MAX_RATE = 10_000;
const LARGEST_BADGE_LITRES = 10;

/** Ringgit for 100 yen or for one pound. */
export function readRate(typed: string, currency: Currency): Reading<Amount> {
  const perUnit = new RegExp(` ?(?:/|per) ?[¥£]?${RATE_UNIT[currency]} ?(?:jpy|yen|円|gbp)?$`);
  const text = withoutSign(tidy(typed).replace(perUnit, ''), 'MYR');
  return positive(within(text instanceof Problem ? text : readFraction(text), 0, MAX_RATE));
}

export function readPercent(typed: string, max: DecimalValue): Reading<Amount> {
  return within(readFraction(tidy(typed).replace(/ ?%(?: ?p\.?a\.?)?$/, '')), 0, max);
}

/** `12000` in ringgit, or `8%`. */
export function readRinggitOrPercent(
  typed: string,
  maxPct: number,
): Reading<{ amount: Amount; unit: 'myr' | 'pct' }> {
  const unit = tidy(typed).endsWith('%') ? 'pct' : 'myr';
  const amount = unit === 'pct' ? readPercent(typed, maxPct) : readMoney(typed, 'MYR');
  return amount instanceof Problem ? amount : { amount, unit };
}

export function readEngineCc(typed: string): Reading<number> {
  const [, digits = '', litres] = /^(.*?) ?(?:c\.?c\.?|cm3|(l|litres?|liters?|t))?$/.exec(tidy(typed)) ?? [];
  // 2.494 is the same engine whether its point groups thousands or counts litres.
  const cc = readGrouped(digits.replace(/^(\d)\.(\d{3})$/, '$1$2'));
  if (cc instanceof Problem) return cc;
  if (cc.gt(0) && cc.lt(LARGEST_BADGE_LITRES) && (litres || /[.,]\d/.test(digits)))
    return new Problem('badge_size');
  return whole(within(cc, LIMITS.engineCc.min, LIMITS.engineCc.max));
}

export function readMotorKw(typed: string): Reading<Amount> {
  return within(
    readGrouped(tidy(typed).replace(/ ?(?:kw|千瓦)$/, '')),
    LIMITS.motorKw.min,
    LIMITS.motorKw.max,
  );
}

export function readLoanYears(typed: string): Reading<number> {
  const years = readFraction(tidy(typed).replace(/ ?(?:years?|yrs?|y|tahun|thn|年)$/, ''));
  return whole(within(years, LIMITS.loanYears.min, LIMITS.loanYears.max));
}

export function positive(amount: Reading<Amount>): Reading<Amount> {
  return amount === '0' ? new Problem('must_be_positive') : amount;
}

function within(value: Reading<Decimal>, min: DecimalValue, max: DecimalValue): Reading<Amount> {
  if (value instanceof Problem) return value;
  if (value.lt(min) || value.gt(max))
    return new Problem('out_of_range', { min: String(min), max: String(max) });
  return value.toFixed();
}

function whole(amount: Reading<Amount>): Reading<number> {
  if (amount instanceof Problem) return amount;
  return new Decimal(amount).isInteger() ? Number(amount) : new Problem('must_be_whole');
}
