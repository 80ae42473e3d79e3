import { randomUUID } from 'node:crypto';
import { deviceList, newSession, oldestLiveActivity } from '../../src/api/sessions/rules';
import type { Credentials, Session } from '../../src/api/sessions/shapes';
import type { Database, Tables } from '../database/tables';

const ACTIVITY_STEP_MS = 60_000;

/**
 * Starts the user's one active session and gives its id, or nothing if the account is disabled or its
 * password has changed since it was checked.
 */
export function startSession(
  db: Database,
  user: Tables['users'],
  device: Credentials,
): Promise<string | undefined> {
  return db.transaction().execute(async (trx) => {
    // Writing the user's row makes simultaneous sign-ins and password changes take turns.
    const admitted = await trx
      .updateTable('users')
      .set({ disabled: 0 })
      .where((row) => row.and({ id: user.id, passwordHash: user.passwordHash, disabled: 0 }))
      .returning('id')
      .executeTakeFirst();
    if (!admitted) return undefined;

    await trx
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .where('lastActiveAt', '<', oldestLiveActivity())
      .execute();
    await trx
      .updateTable('sessions')
      .set({ status: 'superseded' })
      .where('userId', '=', user.id)
      .where('status', '=', 'active')
      .execute();
    const session = newSession(randomUUID(), user.id, device);
    await trx.insertInto('sessions').values(session).execute();
    return session.id;
  });
}

export function findSession(db: Database, id: string) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'organisationId', 'role', 'status', 'lastActiveAt'])
    .where('sessions.id', '=', id)
    .executeTakeFirst();
}

/** At most once a minute, so that reading does not turn into writing. */
export async function markActivity(db: Database, id: string, lastActiveAt: string): Promise<void> {
  const now = new Date();
  if (now.getTime() - Date.parse(lastActiveAt) < ACTIVITY_STEP_MS) return;
  await db.updateTable('sessions').set({ lastActiveAt: now.toISOString() }).where('id', '=', id).execute();
}

export async function listDevices(db: Database, userId: string, currentId: string): Promise<Session[]> {
  const sessions = await db.selectFrom('sessions').selectAll().where('userId', '=', userId).execute();
  return deviceList(sessions, currentId);
}

/** Signs out the device that holds session `id`, and says whether the user has such a session. */
export async function revokeDevice(db: Database, userId: string, id: string): Promise<boolean> {
  const device = db
    .selectFrom('sessions')
    .select('deviceId')
    .where((row) => row.and({ id, userId }));
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ status: 'revoked' })
    .where('userId', '=', userId)
    .where('deviceId', 'in', device)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function revokeSessions(db: Database, userId: string, keepId = ''): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ status: 'revoked' })
    .where('userId', '=', userId)
    .where('id', '!=', keepId)
    .execute();
}
