import type { Send } from '../transport';
import type { Language } from '../vocabulary';
import type { Credentials, PasswordChange, Session, SessionEvent, SignedIn, User } from './shapes';

export interface SessionsApi {
  /** Refused with `invalid_credentials` or `too_many_attempts`. */
  signIn(credentials: Credentials): Promise<SignedIn>;
  /** A token good for another 30 days. */
  renew(): Promise<SignedIn>;
  me(): Promise<User>;
  setLanguage(language: Language): Promise<User>;
  /** Refused with 403 `wrong_password`. Ends the user's other sessions. */
  changePassword(change: PasswordChange): Promise<void>;
  list(): Promise<Session[]>;
  /** Revoking the device's own session signs it out. */
  revoke(id: string): Promise<void>;
  /**
   * A long poll: answers as soon as the state differs from `known`, else with the same state before the call
   * would time out. A superseded or revoked session may ask, and is told its status.
   */
  nextEvent(known: Partial<SessionEvent>, signal?: AbortSignal): Promise<SessionEvent>;
}

export const sessionsOverHttp = (send: Send): SessionsApi => ({
  signIn: (data) => send({ method: 'POST', url: '/auth/sign-in', data }),
  renew: () => send({ method: 'POST', url: '/auth/renew', data: {} }),
  me: () => send({ url: '/me' }),
  setLanguage: (language) => send({ method: 'PATCH', url: '/me', data: { language } }),
  changePassword: (data) => send({ method: 'POST', url: '/auth/password', data }),
  list: () => send({ url: '/sessions' }),
  revoke: (id) => send({ method: 'DELETE', url: `/sessions/${id}` }),
  nextEvent: (params, signal) => send({ url: '/events', params, signal }),
});
