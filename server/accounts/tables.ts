import type { Language, Role } from '../../src/api/vocabulary';
import { ownedBy, primaryKey, required, type Flag, type Migrate } from '../database/columns';

export interface AccountTables {
  /** The provider's customers. The API calls an organisation's id `companyId`. */
  organisations: { id: string; name: string; createdAt: string };
  users: {
    id: string;
    organisationId: string;
    /** Trimmed and in lower case. */
    email: string;
    displayName: string;
    role: Role;
    language: Language;
    passwordHash: string;
    disabled: Flag;
    createdAt: string;
  };
}

export const createAccountTables: Migrate = async (db) => {
  await db.schema
    .createTable('organisations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('organisationId', 'text', ownedBy('organisations'))
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('disabled', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
};
