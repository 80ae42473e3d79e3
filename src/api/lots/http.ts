import type { Send } from '../transport';

export type LotsApi = Record<string, never>;

export const lotsOverHttp = (_send: Send): LotsApi => ({});
