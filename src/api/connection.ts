import type { ApiError } from './ApiError';

/** What either version of the Api needs from the device that it runs on. */
export interface Connection {
  /** Read at the start of every call. */
  getToken(): string | null;
  /** The server refused `token` with a 401. It may no longer be the device's current one. */
  onUnauthorized(error: ApiError, token: string): void;
}
