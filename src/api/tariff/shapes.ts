import { z } from 'zod';
import { amount, day, text } from '../shapes';
import { BODIES, REGIONS } from '../vocabulary';

const rows = <Row extends z.ZodType>(row: Row) => z.array(row).min(1).max(100);
const bound = z.int().min(0);

const duty = z.object({
  importDutyPct: amount,
  salesTaxPct: amount,
  excise: z.record(z.enum(BODIES), rows(z.object({ fromCc: bound, pct: amount }))),
  electricExcisePct: amount,
  ukVatPct: amount,
  permitAgeMonths: z.object({ min: bound, max: bound }),
  permitFee: amount,
  islandExemption: z.object({ regions: z.array(z.enum(REGIONS)), maxCif: amount }),
});

const roadTax = z.object({
  tables: z.record(
    z.string(),
    rows(z.object({ aboveCc: bound, maxCc: bound.nullable(), base: amount, perCc: amount })),
  ),
  regions: z.record(
    z.enum(REGIONS),
    z.object({
      /** The name of the table for each class of car. */
      tables: z.record(z.enum(['saloon-individual', 'saloon-company', 'non-saloon']), z.string()),
      factorAbove1000cc: amount,
      electricFactor: amount,
      insuranceZone: z.string(),
    }),
  ),
  electric: rows(
    z.object({ aboveKw: bound, maxKw: bound.nullable(), firstBlock: amount, perFurther10Kw: amount }),
  ),
});

const insurance = z.object({
  zones: z.record(
    z.string(),
    z.object({
      perFurther1000: amount,
      bands: rows(z.object({ maxCc: bound.nullable(), first1000: amount })),
    }),
  ),
  ncdPct: rows(amount),
  serviceTaxPct: amount,
  stampDuty: amount,
  windscreenPct: amount,
  specialPerilsPct: amount,
});

/** The tax tables in force from one day until the next tariff's. */
export const tariff = z.object({
  effectiveFrom: day,
  /** The month in which the figures were last checked against their sources. */
  asOf: z.string().regex(/^\d{4}-\d{2}$/),
  sources: z.array(z.object({ figures: text(200), seenIn: z.array(text(300)) })).default([]),
  duty,
  roadTax,
  insurance,
});
export type Tariff = z.infer<typeof tariff>;
