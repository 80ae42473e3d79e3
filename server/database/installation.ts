import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { required, type Migrate } from './columns';

export interface InstallationTables {
  /** One row, which every server on the database shares. */
  installation: {
    tokenSecret: string;
    /** Changed by a restore from backup. Sync cursors carry it. */
    epoch: string;
  };
}

export const newEpoch = () => randomBytes(8).toString('hex');

export const createInstallationTable: Migrate = async (db) => {
  await db.schema
    .createTable('installation')
    .addColumn('tokenSecret', 'text', required)
    .addColumn('epoch', 'text', required)
    .execute();
  await sql`insert into installation values (${randomBytes(32).toString('hex')}, ${newEpoch()})`.execute(db);
};
