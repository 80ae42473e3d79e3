import { z } from 'zod';
import { LIMITS } from '../limits';
import { inputs, quote } from '../quote/shapes';
import { amount, day, id, instant, text } from '../shapes';
import { CURRENCIES, MARKETS, REGIONS } from '../vocabulary';

/** A saved calculation. The server stores it as it was priced and never recomputes it. */
export const calculation = z.object({
  id,
  userId: id,
  companyId: id,
  /** Raised by the server at every write; 0 until the first. */
  revision: z.int().min(0),

  market: z.enum(MARKETS),
  make: text(LIMITS.nameLength),
  model: text(LIMITS.nameLength),
  year: z.int().min(LIMITS.firstYear),
  /** Null for an electric car. */
  engineCc: z.int().min(LIMITS.engineCc.min).max(LIMITS.engineCc.max).nullable(),
  price: amount,
  currency: z.enum(CURRENCIES),
  rateUsed: amount,
  rateUnit: z.int().positive(),
  rateDate: day,
  freight: amount,
  insurance: amount,

  cif: amount,
  customsValue: amount,
  importDuty: amount,
  landedCost: amount,

  otrEnabled: z.boolean(),
  roadTaxRegion: z.enum(REGIONS).nullable(),
  roadTax: amount.nullable(),
  otrInsurance: amount.nullable(),
  serviceCharge: amount.nullable(),
  otrTotal: amount.nullable(),

  /** Every input and every line with its working. A script may send a record with only the figures above. */
  snapshot: z.object({ version: z.literal(1), inputs, quote }).optional(),

  createdAt: instant,
  updatedAt: instant,
  deletedAt: instant.nullable(),
  syncState: z.enum(['pending', 'synced', 'conflict']),
  /** On a conflict entry, the id of the calculation that it lost to. */
  conflictOf: id.optional(),
});
export type Calculation = z.infer<typeof calculation>;

export interface Change {
  mutationId: string;
  baseRevision: number | null;
  record: Calculation;
}

export interface SyncRequest {
  cursor: string | null;
  changes: Change[];
}

export type ChangeResult =
  | { mutationId: string; status: 'stored' | 'conflict'; record: Calculation }
  | { mutationId: string; status: 'refused'; record: null; reason: { code: string; field?: string } };

export interface SyncAnswer {
  results: ChangeResult[];
  /** What has changed since `cursor`, deletes and conflict entries included. */
  records: Calculation[];
  cursor: string;
  hasMore: boolean;
  /** The cursor predates a restore from backup: `records` starts over, and the device must send again what the server lacks. */
  restored: boolean;
}
