import { ApiError } from '../ApiError';
import { PASSWORD } from '../memory/accounts';
import { validated, type MemoryContext, type MemorySeed } from '../memory/backend';
import type { SessionsApi } from './http';
import {
  deviceList,
  invalidCredentials,
  newSession,
  normalEmail,
  SESSION_DAYS,
  sessionEnded,
  wrongPassword,
  type StoredSession,
} from './rules';
import { credentials, passwordChange, type SessionEvent, type SignedIn, type User } from './shapes';

export interface SessionsState {
  accounts: { user: User; password: string }[];
  sessions: StoredSession[];
  news: number;
  /** Wakes the polls that are waiting for an event. */
  listeners: (() => void)[];
}

export const sessionsState = ({ users }: MemorySeed): SessionsState => ({
  accounts: users.map((user) => ({ user, password: PASSWORD })),
  sessions: [],
  news: 0,
  listeners: [],
});

export function sessionsInMemory({ state, token, caller, newId }: MemoryContext): SessionsApi {
  const current = () => activeSession(state, token());

  return {
    async signIn(request) {
      const { email, password } = validated(credentials, request);
      const account = state.accounts.find(({ user }) => user.email === normalEmail(email));
      if (account?.password !== password) throw invalidCredentials();
      supersede(state, account.user.id);
      const session = newSession(newId(), account.user.id, request);
      state.sessions.push(session);
      return admit(account.user, session.id);
    },
    renew: async () => admit(caller(), current().id),
    me: async () => caller(),
    setLanguage: async (language) => Object.assign(caller(), { language }),
    async changePassword(request) {
      const session = current();
      const account = accountOf(state, session);
      const { currentPassword, newPassword } = validated(passwordChange, request);
      if (currentPassword !== account.password) throw wrongPassword();
      account.password = newPassword;
      end(state, 'revoked', (other) => other.userId === session.userId && other !== session);
    },
    async list() {
      const { id, userId } = current();
      return deviceList(
        state.sessions.filter((session) => session.userId === userId),
        id,
      );
    },
    async revoke(id) {
      const { userId } = current();
      const target = state.sessions.find((session) => session.id === id && session.userId === userId);
      if (!target) throw ApiError.notFound();
      end(state, 'revoked', (session) => session.userId === userId && session.deviceId === target.deviceId);
    },
    /** Waits without a timer, so that an open poll keeps no test running. */
    async nextEvent(known, signal) {
      const session = sessionOf(state, token());
      while (!signal?.aborted) {
        const { status } = session;
        const event: SessionEvent = { status, news: status === 'active' ? String(state.news) : 'none' };
        if (event.status !== known.status || event.news !== known.news) return event;
        await new Promise<void>((wake) => {
          state.listeners.push(wake);
          signal?.addEventListener('abort', () => wake(), { once: true });
        });
      }
      throw ApiError.unreachable();
    },
  };
}

export function callerOf(state: SessionsState, token: string | null, role?: 'admin'): User {
  const { user } = accountOf(state, activeSession(state, token));
  if (role && user.role !== role) throw ApiError.forbidden();
  return user;
}

export function supersede(state: SessionsState, userId: string): void {
  end(state, 'superseded', (session) => session.userId === userId && session.status === 'active');
}

export function raiseNews(state: SessionsState): void {
  state.news += 1;
  wakeListeners(state);
}

function end(
  state: SessionsState,
  status: 'superseded' | 'revoked',
  which: (session: StoredSession) => boolean,
) {
  for (const session of state.sessions.filter(which)) session.status = status;
  wakeListeners(state);
}

function wakeListeners(state: SessionsState): void {
  for (const wake of state.listeners.splice(0)) wake();
}

/** The token is an unsigned JWT, as the app reads its expiry, with the session's id in the signature's place. */
function admit(user: User, sessionId: string): SignedIn {
  const iat = Math.floor(Date.now() / 1000);
  const claims = btoa(JSON.stringify({ iat, exp: iat + SESSION_DAYS * 86_400 }));
  return { token: `${btoa('{}')}.${claims}.${sessionId}`, sessionId, user };
}

function sessionOf(state: SessionsState, token: string | null): StoredSession {
  if (!token) throw ApiError.unauthorized();
  const session = state.sessions.find(({ id }) => token.endsWith(`.${id}`));
  if (!session) throw sessionEnded('expired');
  return session;
}

function activeSession(state: SessionsState, token: string | null): StoredSession {
  const session = sessionOf(state, token);
  if (session.status !== 'active') throw sessionEnded(session.status);
  return session;
}

function accountOf(state: SessionsState, { userId }: StoredSession) {
  const account = state.accounts.find(({ user }) => user.id === userId);
  if (!account) throw sessionEnded('expired');
  return account;
}
