import { refreshBands } from './bands/slice';
import { refreshRates } from './rates/slice';
import { selectIsActive } from './session/slice';
import type { Operation } from './store';
import { refreshTariffs } from './tariff/slice';

const REFRESHES = [refreshRates, refreshBands, refreshTariffs];

/** Brings all that the device caches up to date. What fails keeps its cached copy and holds up nothing else. Gives the failures. */
export const refreshAll = (): Operation<unknown[]> => async (dispatch, getState) => {
  if (!selectIsActive(getState())) return [];
  const outcomes = await Promise.allSettled(REFRESHES.map((refresh) => dispatch(refresh())));
  return outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason as unknown] : []));
};
