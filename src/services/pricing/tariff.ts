import type { Tariff } from '../../api/tariff/shapes';
import type { Day } from '../../api/vocabulary';
import { inForce } from './inForce';
import bundled from './tariff.json';

/** The copy that ships with the app and the command line. */
export const BUNDLED_TARIFF = bundled as Tariff;

/** The tariff for a day. One that the provider published beats the bundled one of the same date. */
export function tariffOn(day: Day, published: readonly Tariff[]): Tariff {
  return inForce([...published, BUNDLED_TARIFF], day) ?? BUNDLED_TARIFF;
}
