import { Decimal } from '../pricing/decimal';
import { Problem, type Reading } from './problem';

const MAX_PLACES = 12;

/** Digits in threes, with any one kind of separator, then a fraction after the other kind. */
const GROUPED = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})(?:,(\d*))?$/,
  /^([1-9]\d{0,2}\.\d{3}),(\d{1,2})$/,
];
const UNGROUPED = /^(\d*)(?:([.,])(\d*))?$/;

/** A number that is never in the thousands, such as a rate: its point or comma is always the decimal point. */
export function readFraction(text: string): Reading<Decimal> {
  const match = /\d/.test(text) ? UNGROUPED.exec(text) : null;
  return match ? join(match[1], match[3]) : unreadable(text);
}

/** A number that may be grouped in thousands. One point before three digits could be either kind, and is refused. */
export function readGrouped(text: string): Reading<Decimal> {
  for (const pattern of GROUPED) {
    const match = pattern.exec(text);
    if (match) return join(match[1]?.replace(/\D/g, ''), match[2]);
  }
  const [, whole = '', separator, fraction = ''] = UNGROUPED.exec(text) ?? [];
  if (fraction.length >= 3 && /[1-9]/.test(whole)) {
    if (separator === ',') return new Problem('misplaced_separators');
    if (fraction.length === 3) return ambiguous(new Decimal(whole + fraction), new Decimal(text));
  }
  return readFraction(text);
}

export function ambiguous(one: Decimal, other: Decimal): Problem {
  return new Problem('ambiguous_number', { one: one.toFixed(), other: other.toFixed() });
}

function join(whole = '', fraction = ''): Decimal {
  return new Decimal(`${whole || 0}.${fraction || 0}`).toDecimalPlaces(MAX_PLACES);
}

function unreadable(text: string): Problem {
  if (/^-\s?[\d.]|^\([\d.,]+\)$/.test(text)) return new Problem('negative');
  return new Problem(/^[., '’]*\d[\d., '’]*$/.test(text) ? 'misplaced_separators' : 'not_a_number');
}
