import type { Migrate } from '../database/columns';

export type WatchlistTables = Record<never, never>;

export const createWatchlistTables: Migrate = async () => {};
