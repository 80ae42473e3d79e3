import type { Day } from '../../api/vocabulary';

/** The entry with the greatest `effectiveFrom` that is not after `day`; the first of them if several tie. */
export function inForce<Dated extends { effectiveFrom: Day }>(
  entries: readonly Dated[],
  day: Day,
): Dated | undefined {
  let latest: Dated | undefined;
  for (const entry of entries) {
    if (entry.effectiveFrom <= day && (!latest || entry.effectiveFrom > latest.effectiveFrom)) latest = entry;
  }
  return latest;
}
