import type { MemoryContext, MemorySeed } from '../memory/backend';
import type { RatesApi } from './http';
import type { ExchangeRate } from './shapes';

export interface RatesState {
  rates: ExchangeRate[];
}

export const ratesState = ({ rates }: MemorySeed): RatesState => ({ rates: [...rates] });

export const ratesInMemory = ({ state, caller }: MemoryContext): RatesApi => ({
  async list() {
    caller();
    return [...state.rates].sort((a, b) => b.effectiveFrom.localeCompare(a.effectiveFrom));
  },
});
