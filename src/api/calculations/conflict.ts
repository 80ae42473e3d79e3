import type { Calculation } from './shapes';

/**
 * - `applies`: the newcomer replaces the stored version.
 * - `same`: the stored version already says the same.
 * - `wins`, `loses`: the newcomer conflicts with the stored version, and the loser is kept.
 */
export type Outcome = 'applies' | 'same' | 'wins' | 'loses';

/** The conflict rule. Both versions' times are in UTC and not in the future; `epoch` is as in `cursor.ts`. */
export function outcomeOf(
  stored: Calculation,
  newcomer: Calculation,
  baseRevision: number | null,
  epoch: number,
): Outcome {
  if (baseRevision === stored.revision) return 'applies';
  if ((stored.deletedAt && newcomer.deletedAt) || contentOf(stored) === contentOf(newcomer)) return 'same';
  if (newcomer.updatedAt < stored.updatedAt) return 'loses';

  // A restore took the record back to an ancestor of the sender's version, and nobody has written it since.
  const setBack = stored.revision <= epoch && stored.revision < (baseRevision ?? 0);
  return setBack ? 'applies' : 'wins';
}

/** The losing version as a record of its own, visible even if it was a delete. */
export function conflictEntry(loser: Calculation, id: string): Calculation {
  return {
    ...loser,
    id,
    mutationId: id,
    deletedAt: null,
    syncState: 'conflict',
    conflictOf: loser.id,
    ...(loser.deletedAt && { lostDelete: true }),
  };
}

const contentOf = (record: Calculation) =>
  JSON.stringify({ ...record, revision: undefined, mutationId: undefined });
