import type { MemoryContext, MemorySeed } from '../memory/backend';
import type { BandsApi } from './http';
import type { FeeBand } from './shapes';

export interface BandsState {
  bands: FeeBand[];
}

export const bandsState = ({ organisations, bands }: MemorySeed): BandsState => ({
  bands: organisations.flatMap(({ id: companyId }) =>
    bands.map((band, index) => ({
      ...band,
      id: `${companyId}-band-${index}`,
      companyId,
      revision: 1,
      sample: true,
    })),
  ),
});

export const bandsInMemory = ({ state, caller }: MemoryContext): BandsApi => ({
  async list() {
    const { companyId } = caller();
    return state.bands.filter((band) => band.companyId === companyId);
  },
});
