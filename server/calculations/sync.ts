import { randomUUID } from 'node:crypto';
import { applyChanges, type Applied } from '../../src/api/calculations/applyChanges';
import { PAGE_SIZE, pageOf, positionOf } from '../../src/api/calculations/cursor';
import {
  checkChange,
  type Calculation,
  type SyncAnswer,
  type SyncEnvelope,
} from '../../src/api/calculations/shapes';
import type { Database, Transaction } from '../database/tables';
import type { Caller } from '../http/guard';
import { notify } from '../notifications/notify';

type Owner = Pick<Caller, 'userId' | 'organisationId'>;

/** Stores a user's changes in one transaction, then reads what their device has yet to see. */
export async function syncCalculations(
  db: Database,
  owner: Owner,
  { cursor, changes }: SyncEnvelope,
): Promise<SyncAnswer> {
  const { epoch, counter } = await db
    .selectFrom('installation')
    .leftJoin('syncCounters', (join) => join.on('userId', '=', owner.userId))
    .select(['epoch', 'counter'])
    .executeTakeFirstOrThrow();
  const position = positionOf(cursor, Number(epoch), counter ?? 0);
  const results = changes.length > 0 ? await push(db, owner, changes, position.epoch) : [];

  const rows = await db
    .selectFrom('calculations')
    .select(['sequence', 'document'])
    .where('userId', '=', owner.userId)
    .where('sequence', '>', position.after)
    .orderBy('sequence')
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    results,
    ...pageOf(
      position,
      rows.map((row) => ({ sequence: row.sequence, record: recordOf(row) })),
    ),
  };
}

function push(db: Database, { userId, organisationId }: Owner, sent: SyncEnvelope['changes'], epoch: number) {
  const changes = sent.map(checkChange);
  const ids = changes.map(({ record }) => record?.id ?? '');

  return db.transaction().execute(async (trx) => {
    const firstSequence = await reserveSequences(trx, userId, 2 * changes.length);
    const applied = applyChanges(changes, {
      ...(await readKnown(trx, userId, ids)),
      userId,
      companyId: organisationId,
      epoch,
      now: new Date().toISOString(),
      newId: randomUUID,
    });
    await store(trx, userId, applied, firstSequence);
    return applied.results;
  });
}

/** This write is also the user's lock: their transactions commit in the order of their sequences, so a cursor skips none. */
async function reserveSequences(trx: Transaction, userId: string, count: number): Promise<number> {
  const { counter } = await trx
    .insertInto('syncCounters')
    .values({ userId, counter: count })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((row) => ({ counter: row('syncCounters.counter', '+', count) })),
    )
    .returning('counter')
    .executeTakeFirstOrThrow();
  return counter - count + 1;
}

async function readKnown(trx: Transaction, userId: string, ids: string[]) {
  const rows = await trx
    .selectFrom('calculations')
    .select('document')
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  if (rows.length === 0) return { records: [], receipts: [] };
  const receipts = await trx
    .selectFrom('syncReceipts')
    .selectAll()
    .where('userId', '=', userId)
    .where('calculationId', 'in', ids)
    .execute();
  return {
    records: rows.map(recordOf),
    receipts: receipts.map((receipt) => ({ ...receipt, revision: Number(receipt.revision) })),
  };
}

async function store(
  trx: Transaction,
  userId: string,
  { records, receipts, messages }: Applied,
  firstSequence: number,
) {
  if (records.length > 0) {
    await trx
      .insertInto('calculations')
      .values(
        records.map((record, index) => ({
          userId,
          id: record.id,
          sequence: firstSequence + index,
          document: JSON.stringify(record),
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
          sequence: ref('excluded.sequence'),
          document: ref('excluded.document'),
        })),
      )
      .execute();
  }
  if (receipts.length > 0) {
    await trx
      .insertInto('syncReceipts')
      .values(receipts.map((receipt) => ({ ...receipt, userId, revision: String(receipt.revision) })))
      .execute();
  }
  for (const message of messages) await notify(trx, { userId }, message);
}

const recordOf = ({ document }: { document: string }) => JSON.parse(document) as Calculation;
