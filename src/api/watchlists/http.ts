import type { Send } from '../transport';

export type WatchlistsApi = Record<string, never>;

export const watchlistsOverHttp = (_send: Send): WatchlistsApi => ({});
