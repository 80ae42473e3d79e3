import { primaryKey, required, type Migrate } from '../database/columns';

export interface TariffTables {
  tariffs: {
    effectiveFrom: string;
    /** The whole tariff, as JSON. */
    document: string;
  };
}

export const createTariffTables: Migrate = async (db) => {
  await db.schema
    .createTable('tariffs')
    .addColumn('effectiveFrom', 'text', primaryKey)
    .addColumn('document', 'text', required)
    .execute();
};
