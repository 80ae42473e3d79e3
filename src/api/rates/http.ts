import type { Send } from '../transport';
import type { ExchangeRate } from './shapes';

export interface RatesApi {
  /** Recent rates and those published for future dates, newest first. */
  list(): Promise<ExchangeRate[]>;
}

export const ratesOverHttp = (send: Send): RatesApi => ({
  list: () => send({ url: '/rates' }),
});
