import type { HourlySeries, TimeRange } from '@/types/time';

import { getSeasonFactor, getSeasonYear } from './season';
import type { DaySchedule } from '../pricing/day-schedule';
import { summarizeUsage, type PeriodUsage } from '../pricing/usage';
import { findHourRuns, isKnown, sliceSeries } from '../time/hourly-series';
import { countHours } from '../time/range';

const REPORTED_GAP_COUNT = 3;

export interface Gap extends TimeRange {
  cause: 'no-reading' | 'no-price';
  hourCount: number;
}

/** Everything that a comparison needs from the hourly data. It is independent of packages and VAT. */
export interface PeriodAnalysis {
  usage: PeriodUsage;
  largestGaps: Gap[];
  seasonFactor: number | null;
}

/** Returns the range for which `analyzePeriod` needs prices. */
export function getRequiredPriceRange(period: TimeRange): TimeRange {
  return getSeasonYear(period) ?? period;
}

function findLargestGaps(consumption: HourlySeries, prices: HourlySeries): Gap[] {
  const hasReading = (index: number) => isKnown(consumption.values[index]);
  const findGaps = (cause: Gap['cause'], predicate: (index: number) => boolean) =>
    findHourRuns(consumption, predicate).map((run) => ({
      ...run,
      cause,
      hourCount: countHours(run),
    }));
  return [
    ...findGaps('no-reading', (index) => !hasReading(index)),
    ...findGaps('no-price', (index) => hasReading(index) && !isKnown(prices.values[index])),
  ]
    .sort((first, second) => second.hourCount - first.hourCount)
    .slice(0, REPORTED_GAP_COUNT);
}

/** `consumption` covers the period and `prices` covers `getRequiredPriceRange` of it. */
export function analyzePeriod(
  consumption: HourlySeries,
  prices: HourlySeries,
  schedule: DaySchedule,
): PeriodAnalysis {
  const periodPrices = sliceSeries(prices, consumption);
  const usage = summarizeUsage(consumption, periodPrices, schedule);
  const hasGaps = usage.pricedHourCount < countHours(consumption);
  return {
    usage,
    largestGaps: hasGaps ? findLargestGaps(consumption, periodPrices) : [],
    seasonFactor: getSeasonFactor(usage, prices),
  };
}
