import dayjs from 'dayjs';
import type { Day } from '../../api/vocabulary';

/** Malaysia keeps UTC+8 all year. */
const MALAYSIA_OFFSET_MS = 8 * 60 * 60 * 1000;

/** The day in Kuala Lumpur at a moment, whatever the device's own zone. */
export function malaysianDay(moment: Date | number | string): Day {
  return new Date(new Date(moment).getTime() + MALAYSIA_OFFSET_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: Day, later: Day): number {
  return dayjs(later).diff(earlier, 'day');
}
