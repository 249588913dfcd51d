import type { CalendarMonth, HourlySeries, TimeRange } from '@/types/time';

import { sumBy } from '../numbers';
import { buildDayRateMask, type DaySchedule } from './day-schedule';
import { KWH_PER_MWH, type Usage } from './tariff';
import { createSeries, getCoveragePct, getHourIndex } from '../time/hourly-series';
import { countHours, intersectRanges } from '../time/range';
import { listMonths, type MonthRange } from '../time/tallinn-calendar';

/** Sums over the priced hours: those that have both a reading and a spot price. */
interface PricedUsage extends Usage {
  pricedHourCount: number;
  /** Σ spot price in EUR/MWh, not weighted by consumption. */
  priceSum: number;
  /** Σ over calendar months of priced hours ÷ the month's hours. */
  coveredMonths: number;
}

interface MonthUsage extends PricedUsage {
  month: CalendarMonth;
}

export interface PeriodUsage extends PricedUsage {
  range: TimeRange;
  coveragePct: number;
  /** Only the months that have a priced hour. */
  months: MonthUsage[];
}

function sumMonth(
  month: MonthRange,
  consumption: HourlySeries,
  prices: HourlySeries,
  dayRateMask: Uint8Array,
): MonthUsage {
  const { from, to } = intersectRanges(month, consumption);
  const endIndex = getHourIndex(consumption, to);
  const kWhValues = consumption.values;
  const priceValues = prices.values;
  let kWh = 0;
  let dayKWh = 0;
  let weightedPriceSum = 0;
  let priceSum = 0;
  let pricedHourCount = 0;

  for (let index = getHourIndex(consumption, from); index < endIndex; index++) {
    const hourKWh = kWhValues[index] ?? NaN;
    const price = priceValues[index] ?? NaN;
    const weightedPrice = hourKWh * price;
    if (Number.isNaN(weightedPrice)) continue;
    kWh += hourKWh;
    if (dayRateMask[index] === 1) dayKWh += hourKWh;
    weightedPriceSum += weightedPrice;
    priceSum += price;
    pricedHourCount++;
  }

  return {
    month: month.month,
    kWh,
    dayKWh,
    spotEur: weightedPriceSum / KWH_PER_MWH,
    priceSum,
    pricedHourCount,
    coveredMonths: pricedHourCount / countHours(month),
  };
}

/** Reduces the hours to monthly sums. `consumption` and `prices` must cover the same range. */
export function summarizeUsage(
  consumption: HourlySeries,
  prices: HourlySeries,
  schedule: DaySchedule,
): PeriodUsage {
  const range = { from: consumption.from, to: consumption.to };
  const dayRateMask = buildDayRateMask(range, schedule);
  const months = listMonths(range)
    .map((month) => sumMonth(month, consumption, prices, dayRateMask))
    .filter((month) => month.pricedHourCount > 0);
  const sumField = (field: keyof PricedUsage) => sumBy(months, (month) => month[field]);
  const pricedHourCount = sumField('pricedHourCount');

  return {
    range,
    months,
    kWh: sumField('kWh'),
    dayKWh: sumField('dayKWh'),
    spotEur: sumField('spotEur'),
    priceSum: sumField('priceSum'),
    coveredMonths: sumField('coveredMonths'),
    pricedHourCount,
    coveragePct: getCoveragePct(pricedHourCount, range),
  };
}

/** Sums every hour that has a reading, for figures that do not depend on spot prices. */
export function summarizeConsumption(
  consumption: HourlySeries,
  schedule: DaySchedule,
): PeriodUsage {
  return summarizeUsage(consumption, createSeries(consumption, 0), schedule);
}

/** Returns the unweighted mean of the priced hours, in EUR/MWh, or `NaN` when there are none. */
export function getMeanPrice(usage: PeriodUsage): number {
  return usage.priceSum / usage.pricedHourCount;
}
