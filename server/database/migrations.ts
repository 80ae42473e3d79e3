import { Migrator, PostgresAdapter, sql, type Migration } from 'kysely';
import { createAccountTables } from '../accounts/tables';
import { createBandTables } from '../bands/tables';
import { createCalculationTables } from '../calculations/tables';
import { createCompanyTables } from '../companies/tables';
import { createNewsTables } from '../events/tables';
import { createLotTables } from '../lots/tables';
import { createMediaTables } from '../media/tables';
import { createNotificationTables } from '../notifications/tables';
import { createRateTables } from '../rates/tables';
import { createSessionTables } from '../sessions/tables';
import { createTariffTables } from '../tariff/tables';
import { createWatchlistTables } from '../watchlists/tables';
import { createInstallationTable } from './installation';
import type { Database } from './tables';

/** Run once each, in the order of their names. A released one is never edited: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-installation': { up: createInstallationTable },
  '002-accounts': { up: createAccountTables },
  '003-sessions': { up: createSessionTables },
  '004-news': { up: createNewsTables },
  '005-media': { up: createMediaTables },
  '006-rates': { up: createRateTables },
  '007-tariffs': { up: createTariffTables },
  '008-bands': { up: createBandTables },
  '009-companies': { up: createCompanyTables },
  '010-calculations': { up: createCalculationTables },
  '011-notifications': { up: createNotificationTables },
  '012-lots': { up: createLotTables },
  '013-watchlists': { up: createWatchlistTables },
};

export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableSchema: await currentSchema(db),
  }).migrateToLatest();
  if (error) throw error as Error;
}

/** Unless it is told the schema, Kysely takes a migration table in any other for ours. */
async function currentSchema(db: Database): Promise<string | undefined> {
  if (!(db.getExecutor().adapter instanceof PostgresAdapter)) return undefined;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return rows[0]?.name;
}
