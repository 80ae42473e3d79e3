import type { Line, Quote } from '../../api/quote/shapes';
import { LINE_KEYS, type Amount, type LineKey } from '../../api/vocabulary';
import { Decimal, sum, toAmount, toSen } from './decimal';

/** How a priced car is presented, the same on the card, in shared text, in the PDF and on the command line. */

/** Each subtotal, with the lines that add up to it. */
const SUBTOTALS: Partial<Record<LineKey, LineKey[]>> = {
  cif: ['vehiclePrice', 'freightCost', 'shippingInsurance'],
  landedCost: ['cif', 'importDuty'],
  dutyPaidCost: ['landedCost', 'exciseDuty', 'salesTax'],
  sellingPrice: ['dutyPaidCost', 'exchangeDifference', 'otherCosts', 'margin'],
  otrTotal: ['sellingPrice', 'roadTax', 'otrInsurance', 'serviceCharge', 'otrFees'],
};
const LOCAL_TAX_LINES: LineKey[] = ['exciseDuty', 'salesTax', 'totalTax', 'dutyPaidCost'];
const DEALER_LINES: LineKey[] = ['exchangeDifference', 'otherCosts', 'margin'];
const PREMIUM_STEPS = LINE_KEYS.slice(LINE_KEYS.indexOf('basicPremium'), LINE_KEYS.indexOf('otrInsurance'));
const CUSTOMER_LINES = LINE_KEYS.slice(LINE_KEYS.indexOf('sellingPrice'));

export const lineOf = (quote: Quote, key: LineKey): Line | undefined =>
  quote.lines.find((line) => line.key === key);

export const isSubtotal = (key: LineKey): boolean => key in SUBTOTALS;

const addsSomething = (line: Line | undefined): boolean => line !== undefined && line.amount !== '0';

export const hasMargin = (quote: Quote): boolean => addsSomething(lineOf(quote, 'margin'));

/** The full breakdown, without the lines that add nothing and without the steps of the premium. */
export function shownLines(quote: Quote): Line[] {
  return quote.lines.filter((line) => {
    if (LOCAL_TAX_LINES.includes(line.key)) return quote.basis.localTaxes !== false;
    if (DEALER_LINES.includes(line.key) || line.key === 'otrFees') return addsSomething(line);
    if (line.key === 'sellingPrice') return DEALER_LINES.some((key) => addsSomething(lineOf(quote, key)));
    return !PREMIUM_STEPS.includes(line.key);
  });
}

/** What a customer may see: the selling price and what follows it. The selling price's working names the costs, so it goes. */
export function customerLines(quote: Quote): Line[] {
  const shown = shownLines(quote);
  return quote.lines.flatMap((line) => {
    if (line.key === 'sellingPrice') return [{ key: line.key, amount: line.amount, needs: line.needs }];
    return CUSTOMER_LINES.includes(line.key) && shown.includes(line) ? [line] : [];
  });
}

/** The steps of an estimated premium; none when the premium was typed. */
export function premiumSteps(quote: Quote): Line[] {
  return quote.lines.filter((line) => PREMIUM_STEPS.includes(line.key) && addsSomething(line));
}

/** The subtotals among some lines, the last total first. */
export function totalsOf(lines: readonly Line[]): Line[] {
  return lines.filter((line) => isSubtotal(line.key)).reverse();
}

/** The furthest total that could be worked out: the one figure that stands for the car. */
export function headline(quote: Quote): (Line & { amount: Amount }) | undefined {
  return totalsOf(shownLines(quote)).find((line): line is Line & { amount: Amount } => line.amount !== null);
}

/** Whether some lines, each rounded to the sen, miss their rounded subtotal. */
export function hasRoundingGap(quote: Quote): boolean {
  const rounded = (key: LineKey) => toSen(new Decimal(lineOf(quote, key)?.amount ?? 0));
  return totalsOf(quote.lines).some(({ key, amount }) => {
    const parts = SUBTOTALS[key] ?? [];
    const allKnown = amount !== null && parts.every((part) => lineOf(quote, part)?.amount);
    return allKnown && !sum(parts.map(rounded)).eq(rounded(key));
  });
}

const SHARES = {
  car: ['vehiclePrice'],
  shipping: ['freightCost', 'shippingInsurance'],
  taxes: ['totalTax'],
  dealer: DEALER_LINES,
  road: ['roadTax', 'otrInsurance', 'serviceCharge', 'otrFees'],
} satisfies Record<string, LineKey[]>;

export interface Share {
  part: keyof typeof SHARES;
  pct: Amount;
}

/** Where the money goes, in whole percent. Empty until the last total is known. */
export function sharesOf(quote: Quote): Share[] {
  if (!totalsOf(quote.lines)[0]?.amount) return [];
  const parts = (Object.keys(SHARES) as Share['part'][])
    .map((part) => ({ part, amount: sum(SHARES[part].map((key) => lineOf(quote, key)?.amount ?? 0)) }))
    .filter(({ amount }) => amount.gt(0));
  const whole = sum(parts.map(({ amount }) => amount));
  return parts.map(({ part, amount }) => ({ part, pct: toAmount(amount.times(100).div(whole).round()) }));
}
