import type { Calculation, SyncAnswer } from './shapes';

/**
 * A cursor is `epoch.sequence`. Each write takes the next number of its user's counter as its sequence.
 * A restore from backup raises the epoch above every revision given so far, and later revisions start
 * from it, so that a revision never names two versions of a record.
 */

/** Small enough to arrive within the call's timeout on a slow connection. */
export const PAGE_SIZE = 200;

export interface Position {
  epoch: number;
  /** The device has every write up to this sequence. */
  after: number;
  restored: boolean;
}

/** Milliseconds outrun any record's revisions, and the backup need not know what happened after it. */
export const epochAfterRestore = (epoch: number) => Math.max(Date.now(), epoch + 1);

/** A cursor beyond the user's counter gives away a restore too: one made by copying files back. */
export function positionOf(cursor: string | null, epoch: number, counter: number): Position {
  if (cursor === null) return { epoch, after: 0, restored: false };
  const [cursorEpoch, after = 0] = cursor.split('.').map(Number);
  const restored = cursorEpoch !== epoch || after > counter;
  return { epoch, after: restored ? 0 : after, restored };
}

/** `rows` are the user's writes after the position, in order, and at least one more than a page if there are more. */
export function pageOf(
  { epoch, after, restored }: Position,
  rows: readonly { sequence: number; record: Calculation }[],
): Omit<SyncAnswer, 'results'> {
  const page = rows.slice(0, PAGE_SIZE);
  return {
    records: page.map(({ record }) => record),
    cursor: `${epoch}.${page.at(-1)?.sequence ?? after}`,
    hasMore: rows.length > page.length,
    restored,
  };
}
