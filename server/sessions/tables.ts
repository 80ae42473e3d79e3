import { sql } from 'kysely';
import type { Session } from '../../src/api/sessions/shapes';
import { ownedBy, primaryKey, required, type Migrate } from '../database/columns';

export interface SessionTables {
  /** One row a sign-in. A row never becomes active again, so the token of an ended session stays dead. */
  sessions: Omit<Session, 'current'> & { deviceId: string };
}

export const createSessionTables: Migrate = async (db) => {
  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('deviceId', 'text', required)
    .addColumn('deviceName', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastActiveAt', 'text', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await db.schema
    .createIndex('oneActiveSession')
    .on('sessions')
    .column('userId')
    .unique()
    .where(sql.ref('status'), '=', 'active')
    .execute();
};
