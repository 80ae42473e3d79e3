import type { Need } from '../../api/quote/shapes';

/** Stands in for a figure that cannot be worked out yet, and says why. It spreads to every figure made from it. */
export class Missing {
  readonly needs: Need[];

  constructor(...needs: Need[]) {
    this.needs = needs;
  }
}

export type Maybe<Value> = Value | Missing;
export type Known<Parts> = { [Name in keyof Parts]: Exclude<Parts[Name], Missing> };

/** Runs `work` if every part is known; else gives all that the parts need. */
export function given<Parts extends object, Result>(
  parts: Parts,
  work: (known: Known<Parts>) => Result,
): Maybe<Result> {
  const missing = Object.values(parts).filter((part): part is Missing => part instanceof Missing);
  if (missing.length === 0) return work(parts as Known<Parts>);
  return new Missing(...new Set(missing.flatMap((part) => part.needs)));
}

export const known = <Value>(value: Maybe<Value>): Value | undefined =>
  value instanceof Missing ? undefined : value;
