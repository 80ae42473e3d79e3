import { createSelector } from '@reduxjs/toolkit';
import type { FeeBand } from '../../api/bands/shapes';
import type { ExchangeRate } from '../../api/rates/shapes';
import type { Tariff } from '../../api/tariff/shapes';
import { CURRENCY_OF, type Day, type Market } from '../../api/vocabulary';
import { inForce } from '../pricing/inForce';
import { tariffOn } from '../pricing/tariff';
import type { State } from '../store';

/** What a form is priced against today. */
export interface Reference {
  today: Day;
  tariff: Tariff;
  bands: FeeBand[];
  rates: Record<Market, ExchangeRate | undefined>;
}

export const selectReference = createSelector(
  [
    (state: State) => state.today,
    (state: State) => state.tariffs,
    (state: State) => state.bands,
    (state: State) => state.rates,
  ],
  (today, tariffs, bands, rates): Reference => {
    const latest = (market: Market) =>
      inForce(
        rates.filter((rate) => rate.currency === CURRENCY_OF[market]),
        today,
      );
    return { today, tariff: tariffOn(today, tariffs), bands, rates: { JP: latest('JP'), UK: latest('UK') } };
  },
);
