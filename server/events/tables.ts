import { primaryKey, required, type Migrate } from '../database/columns';

export interface NewsTables {
  news: {
    /** `everyone`, or the id of an organisation or a user. */
    audience: string;
    stamp: string;
  };
}

export const createNewsTables: Migrate = async (db) => {
  await db.schema
    .createTable('news')
    .addColumn('audience', 'text', primaryKey)
    .addColumn('stamp', 'text', required)
    .execute();
};
