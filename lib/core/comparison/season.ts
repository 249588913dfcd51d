import type { HourlySeries, TimeRange } from '@/types/time';

import { getMeanPrice, type PeriodUsage } from '../pricing/usage';
import { hasMinCoverage, sliceSeries, summarizeSeries } from '../time/hourly-series';
import { countHours } from '../time/range';
import { getTrailingMonths } from '../time/tallinn-calendar';

/** Returns the 12 months that end with `period`, or null when `period` is at least that long. */
export function getSeasonYear(period: TimeRange): TimeRange | null {
  const year = getTrailingMonths(period.to, 12);
  return year.from < period.from ? year : null;
}

/** Returns the year's mean spot price ÷ the period's, or null when that ratio is unreliable. */
export function getSeasonFactor(usage: PeriodUsage, prices: HourlySeries): number | null {
  const year = getSeasonYear(usage.range);
  if (!year) return null;
  const { sum, knownHourCount } = summarizeSeries(sliceSeries(prices, year));
  if (!hasMinCoverage(knownHourCount, countHours(year))) return null;
  const yearMean = sum / knownHourCount;
  const periodMean = getMeanPrice(usage);
  return yearMean > 0 && periodMean > 0 ? yearMean / periodMean : null;
}

/** Returns `usage` as if every spot price had been multiplied by `factor`. */
export function scaleSpotPrices(usage: PeriodUsage, factor: number): PeriodUsage {
  const scaleSums = <Sums extends { spotEur: number; priceSum: number }>(sums: Sums): Sums => ({
    ...sums,
    spotEur: sums.spotEur * factor,
    priceSum: sums.priceSum * factor,
  });
  return { ...scaleSums(usage), months: usage.months.map(scaleSums) };
}
