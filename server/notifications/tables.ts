import { primaryKey, required, type Migrate } from '../database/columns';

export interface NotificationTables {
  notifications: {
    id: string;
    kind: 'announcement' | 'system';
    /** Null for everyone. */
    userId: string | null;
    title: string;
    body: string;
    /** A system message's code and its operands (JSON), from which the app words it in the user's language. */
    code: string | null;
    operands: string | null;
    createdAt: string;
  };
}

export const createNotificationTables: Migrate = async (db) => {
  await db.schema
    .createTable('notifications')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('code', 'text')
    .addColumn('operands', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createIndex('notificationsByUser')
    .on('notifications')
    .columns(['userId', 'createdAt'])
    .execute();
};
