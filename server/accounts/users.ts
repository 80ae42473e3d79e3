import { randomUUID } from 'node:crypto';
import { normalEmail } from '../../src/api/sessions/rules';
import type { User } from '../../src/api/sessions/shapes';
import type { Database, Tables } from '../database/tables';
import { revokeSessions } from '../sessions/sessions';

type UserRow = Tables['users'];
type NewUser = Pick<UserRow, 'organisationId' | 'email' | 'displayName' | 'role' | 'passwordHash'>;

export function toUser({ id, email, displayName, role, organisationId, language }: UserRow): User {
  return { id, email, displayName, role, companyId: organisationId, language };
}

export async function addUser(db: Database, user: NewUser): Promise<User> {
  const row: UserRow = {
    ...user,
    id: randomUUID(),
    email: normalEmail(user.email),
    language: 'en',
    disabled: 0,
    createdAt: new Date().toISOString(),
  };
  await db.insertInto('users').values(row).execute();
  return toUser(row);
}

export function userByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', normalEmail(email)).executeTakeFirst();
}

export function userById(db: Database, id: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Changes a password or disables an account, and with it signs out every device but `keepSessionId`. */
export function changeAccess(
  db: Database,
  userId: string,
  access: Partial<Pick<UserRow, 'passwordHash' | 'disabled'>>,
  keepSessionId?: string,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set(access).where('id', '=', userId).execute();
    await revokeSessions(trx, userId, keepSessionId);
  });
}
