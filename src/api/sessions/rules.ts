import { ApiError } from '../ApiError';
import type { Credentials, EndReason, Session } from './shapes';

/** What the server and its in-memory version agree on about sessions. */

export const SESSION_DAYS = 30;
/** How long a poll for events is held open. Calls time out after 15 seconds. */
export const EVENT_WAIT_MS = 10_000;

export type StoredSession = Omit<Session, 'current'> & { deviceId: string };

export const normalEmail = (email: string) => email.trim().toLowerCase();

export const invalidCredentials = () => new ApiError(401, { code: 'invalid_credentials' });
export const wrongPassword = () => new ApiError(403, { code: 'wrong_password' });
export const sessionEnded = (reason: EndReason) => new ApiError(401, { code: 'session_ended', reason });

/** A session last used before this moment has no token left that works. */
export const oldestLiveActivity = () => new Date(Date.now() - SESSION_DAYS * 86_400_000).toISOString();

export function newSession(id: string, userId: string, device: Credentials): StoredSession {
  const now = new Date().toISOString();
  return {
    id,
    userId,
    deviceId: device.deviceId || id,
    deviceName: device.deviceName ?? '',
    platform: device.platform ?? '',
    status: 'active',
    createdAt: now,
    lastActiveAt: now,
  };
}

/** One row for each device that is not signed out: the current one, then the most recently used. */
export function deviceList(sessions: readonly StoredSession[], currentId: string): Session[] {
  const oldest = oldestLiveActivity();
  const live = sessions
    .filter(({ status, lastActiveAt }) => status !== 'revoked' && lastActiveAt >= oldest)
    .map((session) => ({ ...session, current: session.id === currentId }))
    .sort((a, b) => Number(b.current) - Number(a.current) || b.lastActiveAt.localeCompare(a.lastActiveAt));

  const devices = new Map<string, Session>();
  for (const { deviceId, ...session } of live) if (!devices.has(deviceId)) devices.set(deviceId, session);
  return [...devices.values()];
}
