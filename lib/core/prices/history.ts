import type { SpotPrice } from '@/types/prices';
import type { HourlySeries, Instant, TimeRange } from '@/types/time';

import { findHourRuns, getHourIndex, isKnown } from '../time/hourly-series';
import { containsInstant, DAY_MS, joinRanges, splitRange } from '../time/range';
import { getStartOfDay } from '../time/tallinn-calendar';

/** A month of quarters is 0.5 MB, which a slow connection can deliver within the timeout. */
const MAX_REQUEST_DURATION_MS = 31 * DAY_MS;

/** A price fetched at `now` is final if its period starts before this instant: its day has ended. */
export function getFinalityCutoff(now: Instant): Instant {
  return getStartOfDay(now);
}

/**
 * Returns the ranges to request: past hours without a complete price, and hours whose price was
 * stored as provisional and can now be fetched as final.
 */
export function planPriceRequests(
  stored: HourlySeries,
  provisionalStarts: readonly Instant[],
  now: Instant,
): TimeRange[] {
  const cutoff = getFinalityCutoff(now);
  const outdatedIndexes = new Set(
    provisionalStarts.filter((start) => start < cutoff).map((start) => getHourIndex(stored, start)),
  );
  const currentIndex = getHourIndex(stored, now);
  const missingRanges = findHourRuns(
    stored,
    (index) =>
      index <= currentIndex && (!isKnown(stored.values[index]) || outdatedIndexes.has(index)),
  );
  // Gaps within a day of each other share a request, which bounds the number of requests.
  return joinRanges(missingRanges, DAY_MS).flatMap((range) =>
    splitRange(range, MAX_REQUEST_DURATION_MS),
  );
}

/** Overlays `fetched` on `cached` within `range`, so a short response erases nothing. */
export function mergePrices(
  cached: readonly SpotPrice[],
  fetched: readonly SpotPrice[],
  range: TimeRange,
): SpotPrice[] {
  const pricesByStart = new Map([...cached, ...fetched].map((price) => [price.periodStart, price]));
  return [...pricesByStart.values()]
    .filter((price) => containsInstant(range, price.periodStart))
    .sort((first, second) => first.periodStart - second.periodStart);
}
