import type { Receipt } from '../../src/api/calculations/applyChanges';
import { ownedBy, required, type Migrate } from '../database/columns';

export interface CalculationTables {
  /** Keyed by user as well as id, so that one user's id never meets another's. */
  calculations: {
    userId: string;
    id: string;
    sequence: number;
    /** The whole Calculation, as JSON. */
    document: string;
  };
  syncReceipts: Omit<Receipt, 'revision'> & { userId: string; revision: string };
  syncCounters: { userId: string; counter: number };
}

export const createCalculationTables: Migrate = async (db) => {
  await db.schema
    .createTable('calculations')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('id', 'text', required)
    .addColumn('sequence', 'integer', required)
    .addColumn('document', 'text', required)
    .addPrimaryKeyConstraint('calculationsKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('calculationsBySequence')
    .on('calculations')
    .columns(['userId', 'sequence'])
    .execute();
  await db.schema
    .createTable('syncReceipts')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('calculationId', 'text', required)
    .addColumn('mutationId', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('revision', 'text', required)
    .addColumn('receivedAt', 'text', required)
    .addPrimaryKeyConstraint('syncReceiptsKey', ['userId', 'calculationId', 'mutationId'])
    .execute();
  await db.schema
    .createTable('syncCounters')
    .addColumn('userId', 'text', (column) => ownedBy('users')(column).primaryKey())
    .addColumn('counter', 'integer', required)
    .execute();
};
