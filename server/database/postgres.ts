import { PostgresDialect, type Dialect } from 'kysely';
import { Pool } from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

export function postgresDialect(connectionString: string): Dialect {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // An unheard 'error' from a broken connection would end the process. The pool replaces the
  // connection, and a query that was using it fails by itself.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
