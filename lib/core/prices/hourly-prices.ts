import type { SpotPrice } from '@/types/prices';
import type { HourlySeries, TimeRange } from '@/types/time';

import { createSeries, getHourIndex } from '../time/hourly-series';
import { MINUTES_PER_HOUR } from '../time/range';

/** Averages `prices`, whose periods must be distinct, into hours. An incomplete hour is missing. */
export function toHourlyPrices(prices: readonly SpotPrice[], range: TimeRange): HourlySeries {
  const sums = createSeries(range, 0);
  const coveredMinutes = new Uint16Array(sums.values.length);

  prices.forEach(({ periodStart, eurPerMWh, resolutionMin }) => {
    const index = getHourIndex(range, periodStart);
    const sum = sums.values[index];
    if (sum === undefined) return;
    sums.values[index] = sum + eurPerMWh * (resolutionMin / MINUTES_PER_HOUR);
    coveredMinutes[index] = (coveredMinutes[index] ?? 0) + resolutionMin;
  });

  const values = sums.values.map((sum, index) =>
    coveredMinutes[index] === MINUTES_PER_HOUR ? sum : NaN,
  );
  return { ...sums, values };
}
