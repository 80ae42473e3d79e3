import type { Api } from '../../api/Api';
import type { Connection } from '../../api/connection';
import type { Language } from '../../api/vocabulary';

/** JSON values by key. */
export interface Storage {
  /** A value for each key, undefined where there is none. */
  read<Value>(keys: string[]): Promise<(Value | undefined)[]>;
  /** Writes all the entries or none. */
  write(entries: Record<string, unknown>): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** In ascending order. */
  keys(prefix: string): Promise<string[]>;
}

/** Where the session's token is kept. */
export interface Vault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** All that the app needs from what it runs on. Tests give it one made of maps. */
export interface Device {
  storage: Storage;
  vault: Vault;
  connect(connection: Connection): Promise<Api>;
  now(): Date;
  newId(): string;
  describe(): Promise<{ deviceName: string; platform: string }>;
  /** The system's language, if the app speaks it. */
  systemLanguage(): Language | undefined;
}
