import type { Migrate } from '../database/columns';

export type LotTables = Record<never, never>;

export const createLotTables: Migrate = async () => {};
