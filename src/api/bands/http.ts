import type { Send } from '../transport';
import type { FeeBand } from './shapes';

export interface BandsApi {
  /** The organisation's bands, by market and then by price. */
  list(): Promise<FeeBand[]>;
}

export const bandsOverHttp = (send: Send): BandsApi => ({
  list: () => send({ url: '/fee-bands' }),
});
