import type { MemoryContext } from '../memory/backend';
import type { TariffApi } from './http';
import type { Tariff } from './shapes';

export interface TariffState {
  tariffs: Tariff[];
}

export const tariffState = (): TariffState => ({ tariffs: [] });

export const tariffInMemory = ({ state, caller }: MemoryContext): TariffApi => ({
  async list() {
    caller();
    return [...state.tariffs].sort((a, b) => b.effectiveFrom.localeCompare(a.effectiveFrom));
  },
});
