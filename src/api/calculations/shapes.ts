import { z } from 'zod';
import { LIMITS } from '../limits';
import { inputs, quote } from '../quote/shapes';
import { amount, day, id, instant, text } from '../shapes';
import { CURRENCIES, CURRENCY_OF, MARKETS, RATE_UNIT, REGIONS } from '../vocabulary';

/** Names one version of one calculation, so that sending it again changes nothing. */
const mutationId = z.string().regex(/^[ -~]{1,128}$/);

/** A saved calculation. The server stores it as it was priced and never recomputes it. */
export const calculation = z.object({
  id,
  userId: id,
  companyId: id,
  /** Raised by the server at every write; 0 until the first. */
  revision: z.int().min(0),
  /** The change that made this version. Every stored copy has it. */
  mutationId: mutationId.optional(),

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
  /** On a conflict entry, set when the change that lost was a delete. */
  lostDelete: z.boolean().optional(),
});
export type Calculation = z.infer<typeof calculation>;

const { shape } = calculation;
const isPositive = (value: string) => /[1-9]/.test(value);

/** What the server takes from a sender. The rest of a calculation is its own to set. */
const sentCalculation = calculation
  .omit({ userId: true, companyId: true, revision: true, mutationId: true, syncState: true })
  .extend({
    price: amount.refine(isPositive),
    rateUsed: amount.refine(isPositive),
    // Tomorrow's year, since Malaysia's new year comes before UTC's.
    year: shape.year.refine((year) => year <= new Date(Date.now() + 86_400_000).getUTCFullYear()),
    roadTaxRegion: shape.roadTaxRegion.default(null),
    roadTax: shape.roadTax.default(null),
    otrInsurance: shape.otrInsurance.default(null),
    serviceCharge: shape.serviceCharge.default(null),
    otrTotal: shape.otrTotal.default(null),
    deletedAt: shape.deletedAt.default(null),
  })
  .refine(({ market, currency }) => currency === CURRENCY_OF[market], { path: ['currency'] })
  .refine(({ currency, rateUnit }) => rateUnit === RATE_UNIT[currency], { path: ['rateUnit'] })
  .refine(({ otrEnabled, roadTaxRegion }) => !otrEnabled || roadTaxRegion, { path: ['roadTaxRegion'] });

const sentChange = z.object({
  mutationId,
  baseRevision: z.int().min(0).nullable().default(null),
  record: sentCalculation,
});
export type SentChange = z.infer<typeof sentChange>;

/** Each change is checked later and by itself, so that a bad one holds up no other. */
export const syncEnvelope = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}\.\d{1,9}$/, 'must be a cursor from an earlier answer')
    .nullable()
    .default(null),
  changes: z
    .array(
      z.object({
        mutationId,
        baseRevision: z.unknown().optional().describe('The revision that was edited; null for a new record'),
        record: z.unknown().optional().describe('A calculation, as in the answer'),
      }),
    )
    .max(LIMITS.syncBatch)
    .default([]),
});
export type SyncEnvelope = z.infer<typeof syncEnvelope>;

export interface Change {
  mutationId: string;
  baseRevision: number | null;
  record: Calculation;
}

export interface SyncRequest {
  cursor: string | null;
  changes: Change[];
}

const changeResult = z.union([
  z.object({ mutationId, status: z.enum(['stored', 'conflict']), record: calculation }),
  z.object({
    mutationId,
    status: z.literal('refused'),
    record: z.null(),
    reason: z.object({ code: z.string(), field: z.string().optional() }),
  }),
]);
export type ChangeResult = z.infer<typeof changeResult>;

export const syncAnswer = z.object({
  results: z.array(changeResult),
  /** What has changed since `cursor`, deletes and conflict entries included. */
  records: z.array(calculation),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The cursor predates a restore from backup: `records` starts over, and the device must send again what the server lacks. */
  restored: z.boolean(),
});
export type SyncAnswer = z.infer<typeof syncAnswer>;

/** Several times the largest that the app can make. */
const MAX_RECORD_CHARACTERS = 32_000;

export type Refusal = Extract<ChangeResult, { status: 'refused' }>;

export function checkChange(change: SyncEnvelope['changes'][number]): SentChange | Refusal {
  const refusal = { mutationId: change.mutationId, status: 'refused', record: null } as const;
  const { data, error } = sentChange.safeParse(change);
  if (error) {
    const field = error.issues[0]?.path.join('.').replace(/^record\./, '');
    return { ...refusal, reason: { code: 'invalid_record', field } };
  }
  return JSON.stringify(data.record).length > MAX_RECORD_CHARACTERS
    ? { ...refusal, reason: { code: 'too_large' } }
    : data;
}
