import type { MemoryContext, MemorySeed } from '../memory/backend';
import type { CompaniesApi } from './http';

export type CompaniesState = Record<never, never>;

export const companiesState = (_seed: MemorySeed): CompaniesState => ({});

export const companiesInMemory = (_context: MemoryContext): CompaniesApi => ({});
