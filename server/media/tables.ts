import { primaryKey, required, type Migrate } from '../database/columns';

export interface MediaTables {
  media: {
    key: string;
    contentType: string;
    /** The organisation that may read the file; null for any signed-in user. */
    organisationId: string | null;
  };
}

export const createMediaTables: Migrate = async (db) => {
  await db.schema
    .createTable('media')
    .addColumn('key', 'text', primaryKey)
    .addColumn('contentType', 'text', required)
    .addColumn('organisationId', 'text', (column) => column.references('organisations.id'))
    .execute();
};
