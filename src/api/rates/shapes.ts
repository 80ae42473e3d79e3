import { z } from 'zod';
import { amount, day, id, instant } from '../shapes';
import { CURRENCIES } from '../vocabulary';

export const exchangeRate = z.object({
  id,
  currency: z.enum(CURRENCIES),
  unit: z.int(),
  rateMyr: amount,
  effectiveFrom: day,
  fetchedAt: instant,
  /** A demo figure that Customs never published. */
  sample: z.boolean(),
});
export type ExchangeRate = z.infer<typeof exchangeRate>;
