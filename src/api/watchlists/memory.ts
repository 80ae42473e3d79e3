import type { MemoryContext, MemorySeed } from '../memory/backend';
import type { WatchlistsApi } from './http';

export type WatchlistsState = Record<never, never>;

export const watchlistsState = (_seed: MemorySeed): WatchlistsState => ({});

export const watchlistsInMemory = (_context: MemoryContext): WatchlistsApi => ({});
