import { ApiError } from '../ApiError';
import type { MemoryContext } from '../memory/backend';
import type { CalculationsApi } from './http';

export type CalculationsState = Record<never, never>;

export const calculationsState = (): CalculationsState => ({});

export const calculationsInMemory = (_context: MemoryContext): CalculationsApi => ({
  sync: () => Promise.reject(ApiError.notFound()),
});
