import type { Send } from '../transport';
import type { Tariff } from './shapes';

export interface TariffApi {
  /** The tariff in force and those published for future dates, newest first. */
  list(): Promise<Tariff[]>;
}

export const tariffOverHttp = (send: Send): TariffApi => ({
  list: () => send({ url: '/tariffs' }),
});
