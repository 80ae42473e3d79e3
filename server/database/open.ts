import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, type Dialect } from 'kysely';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

/** Where the data lives. Media is always in the folder; the database is too, unless PostgreSQL is named. */
export interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

export const SQLITE_FILE = 'import-duty.db';

/** Opens the database, creating it or bringing its tables up to date as needed. */
export async function openDatabase(storage: Storage): Promise<Database> {
  await mkdir(storage.dataDir, { recursive: true, mode: 0o700 });
  const db = new Kysely<Tables>({ dialect: await dialectFor(storage) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

async function dialectFor({ dataDir, databaseUrl }: Storage): Promise<Dialect> {
  return databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl)
    : (await import('./sqlite')).sqliteDialect(join(dataDir, SQLITE_FILE));
}
