import type { CalendarMonth, HourlySeries, TimeRange } from '@/types/time';

import type { DaySchedule } from '../pricing/day-schedule';
import { buildLoadProfile } from '../pricing/load-profile';
import { KWH_PER_MWH } from '../pricing/tariff';
import {
  getMeanPrice,
  summarizeConsumption,
  summarizeUsage,
  type PeriodUsage,
} from '../pricing/usage';
import { hasMinCoverage } from '../time/hourly-series';
import { HOURS_PER_DAY } from '../time/tallinn-calendar';

/** A difference that rounds to 0.0% counts as none. */
const MIN_TIMING_DIFFERENCE_PCT = 0.05;

/** The consumption-weighted spot price against the plain mean of the same hours. */
interface Timing {
  direction: 'cheaper' | 'costlier' | 'equal';
  differencePct: number;
}

export interface UsageReport {
  range: TimeRange;
  kWh: number;
  kWhPerMonth: number;
  coveragePct: number;
  months: { month: CalendarMonth; kWh: number }[];
  /** Mean kWh for each hour of the day. */
  averageDay: number[];
  daySharePct: number;
  nightSharePct: number;
  /** Null when too few prices are known or their mean is not positive. */
  timing: Timing | null;
}

function getTiming(usage: PeriodUsage): Timing | null {
  const meanPrice = getMeanPrice(usage);
  if (!(meanPrice > 0 && usage.kWh > 0)) return null;
  const weightedPrice = (usage.spotEur / usage.kWh) * KWH_PER_MWH;
  const differencePct = Math.abs(weightedPrice / meanPrice - 1) * 100;
  if (differencePct < MIN_TIMING_DIFFERENCE_PCT) return { direction: 'equal', differencePct };
  return { direction: weightedPrice < meanPrice ? 'cheaper' : 'costlier', differencePct };
}

export function buildUsageReport(
  consumption: HourlySeries,
  prices: HourlySeries,
  schedule: DaySchedule,
): UsageReport {
  const total = summarizeConsumption(consumption, schedule);
  const priced = summarizeUsage(consumption, prices, schedule);
  const toSharePct = (kWh: number) => (total.kWh > 0 ? (kWh / total.kWh) * 100 : 0);
  return {
    range: total.range,
    kWh: total.kWh,
    kWhPerMonth: total.kWh / total.coveredMonths,
    coveragePct: total.coveragePct,
    months: total.months.map(({ month, kWh }) => ({ month, kWh })),
    averageDay: buildLoadProfile(consumption, HOURS_PER_DAY),
    daySharePct: toSharePct(total.dayKWh),
    nightSharePct: toSharePct(total.kWh - total.dayKWh),
    timing: hasMinCoverage(priced.pricedHourCount, total.pricedHourCount)
      ? getTiming(priced)
      : null,
  };
}
