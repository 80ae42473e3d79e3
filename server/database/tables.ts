import type { Kysely, Transaction as KyselyTransaction } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { BandTables } from '../bands/tables';
import type { CalculationTables } from '../calculations/tables';
import type { CompanyTables } from '../companies/tables';
import type { NewsTables } from '../events/tables';
import type { LotTables } from '../lots/tables';
import type { MediaTables } from '../media/tables';
import type { NotificationTables } from '../notifications/tables';
import type { RateTables } from '../rates/tables';
import type { SessionTables } from '../sessions/tables';
import type { TariffTables } from '../tariff/tables';
import type { WatchlistTables } from '../watchlists/tables';
import type { InstallationTables } from './installation';

/** Money, times and JSON are stored as text and flags as integers, so that SQLite and PostgreSQL agree. */
export type Tables = InstallationTables &
  AccountTables &
  SessionTables &
  NewsTables &
  MediaTables &
  RateTables &
  TariffTables &
  BandTables &
  CompanyTables &
  CalculationTables &
  NotificationTables &
  LotTables &
  WatchlistTables;

export type Database = Kysely<Tables>;
/** Inside one, never use the outer handle: SQLite has a single connection, and the query would wait for ever. */
export type Transaction = KyselyTransaction<Tables>;
