import type { Migrate } from '../database/columns';

export type CalculationTables = Record<never, never>;

export const createCalculationTables: Migrate = async () => {};
