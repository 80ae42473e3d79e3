import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type TransactionSettings,
} from 'kysely';
import Sqlite from 'libsql';

/** How long a write waits for another process, such as a command run beside the server. */
const BUSY_TIMEOUT_MS = 10_000;

/** A transaction that reads first could not wait for the write lock later, so each takes it at the start. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** Migrating in one transaction survives a crash, and two processes that start at once. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file);
  database.exec(`
    pragma busy_timeout = ${BUSY_TIMEOUT_MS};
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
  `);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriteLockingDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
  });
}
