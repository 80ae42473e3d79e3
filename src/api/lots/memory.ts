import type { MemoryContext, MemorySeed } from '../memory/backend';
import type { LotsApi } from './http';

export type LotsState = Record<never, never>;

export const lotsState = (_seed: MemorySeed): LotsState => ({});

export const lotsInMemory = (_context: MemoryContext): LotsApi => ({});
