import { z } from 'zod';
import { amount, id } from '../shapes';
import { MARKETS } from '../vocabulary';

/** What a band charges for minPrice ≤ price < maxPrice. Prices and fees are in the market's currency. */
export const bandTerms = z.object({
  market: z.enum(MARKETS),
  minPrice: amount,
  maxPrice: amount,
  freight: amount,
  insurance: amount,
  dutyRatePct: amount,
  localTaxes: z.boolean(),
});
export type BandTerms = z.infer<typeof bandTerms>;

export const feeBand = bandTerms.extend({
  id,
  companyId: id,
  revision: z.int(),
  /** A starter band that no admin has saved yet. */
  sample: z.boolean(),
});
export type FeeBand = z.infer<typeof feeBand>;
