import type { ExchangeRate } from '../../src/api/rates/shapes';
import { primaryKey, required, type Flag, type Migrate } from '../database/columns';

export interface RateTables {
  rates: Omit<ExchangeRate, 'sample'> & { sample: Flag };
}

export const createRateTables: Migrate = async (db) => {
  await db.schema
    .createTable('rates')
    .addColumn('id', 'text', primaryKey)
    .addColumn('currency', 'text', required)
    .addColumn('unit', 'integer', required)
    .addColumn('rateMyr', 'text', required)
    .addColumn('effectiveFrom', 'text', required)
    .addColumn('fetchedAt', 'text', required)
    .addColumn('sample', 'integer', required)
    .addUniqueConstraint('oneRateADay', ['currency', 'effectiveFrom'])
    .execute();
};
