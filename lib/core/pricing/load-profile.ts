import type { HourlySeries } from '@/types/time';

import { averageBy } from '../numbers';
import { isKnown } from '../time/hourly-series';
import { listWallHours } from '../time/tallinn-calendar';

/**
 * Returns the mean kWh of each hour of a repeating cycle, indexed by `wallHour % cycleHours`.
 * A slot without a reading is `NaN`.
 */
export function buildLoadProfile(consumption: HourlySeries, cycleHours: number): number[] {
  const slots = Array.from({ length: cycleHours }, (): number[] => []);
  listWallHours(consumption).forEach((wallHour, index) => {
    const kWh = consumption.values[index];
    if (isKnown(kWh)) slots[wallHour % cycleHours]?.push(kWh);
  });
  return slots.map((readings) => averageBy(readings, (kWh) => kWh));
}
