import type { Line } from '../../api/quote/shapes';
import { LINE_KEYS, type LineKey } from '../../api/vocabulary';
import { toAmount, type Decimal } from './decimal';
import { Missing, type Maybe } from './missing';

/** The ways in which a line is worked out. Saved calculations name them, so one may be added but never dropped. */
export type Rule =
  | 'converted'
  | 'convertedLessVat'
  | 'cif'
  | 'assumedCif'
  | 'entered'
  | 'none'
  | 'importDuty'
  | 'landedCost'
  | 'exciseByEngine'
  | 'exciseElectric'
  | 'salesTax'
  | 'notAdded'
  | 'islandExempt'
  | 'totalTax'
  | 'dutyPaidCost'
  | 'exchangeDifference'
  | 'items'
  | 'marginPct'
  | 'sellingPrice'
  | 'roadTaxFlat'
  | 'roadTaxProgressive'
  | 'roadTaxElectric'
  | 'basicPremium'
  | 'percentOf'
  | 'stampDuty'
  | 'tariffEstimate'
  | 'otrTotal'
  | 'downPayment'
  | 'loanAmount'
  | 'reducingBalance'
  | 'flatRate';

/** An amount with the rule and the operands that made it, so that a figure and its explanation cannot disagree. */
export interface Worked {
  amount: Decimal;
  rule: Rule;
  operands: Record<string, Decimal | string | number>;
  items?: { name: string; amount: Decimal }[];
}

export const worked = (amount: Decimal, rule: Rule, operands: Worked['operands'] = {}): Worked => ({
  amount,
  rule,
  operands,
});

/** The lines of one car, written down as they are worked out. */
export class Sheet {
  private readonly entries = new Map<LineKey, Maybe<Worked>>();

  /** Gives back the line's amount, for the lines that follow. */
  add(key: LineKey, entry: Maybe<Worked>): Maybe<Decimal> {
    this.entries.set(key, entry);
    return entry instanceof Missing ? entry : entry.amount;
  }

  lines(): Line[] {
    return LINE_KEYS.flatMap((key) => {
      const entry = this.entries.get(key);
      return entry ? [toLine(key, entry)] : [];
    });
  }
}

export function toLine(key: LineKey, entry: Maybe<Worked>): Line {
  if (entry instanceof Missing) return { key, amount: null, needs: entry.needs };
  const operands: Record<string, string> = {};
  for (const [name, value] of Object.entries(entry.operands)) {
    operands[name] = typeof value === 'object' ? toAmount(value) : String(value);
  }
  const line: Line = { key, amount: toAmount(entry.amount), working: { rule: entry.rule, operands } };
  if (entry.items) line.items = entry.items.map(({ name, amount }) => ({ name, amount: toAmount(amount) }));
  return line;
}
