import { createSeries } from '@/lib/core/time/hourly-series';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/core/time/range';
import { toWallTime } from '@/lib/core/time/tallinn-zone';
import { toSpotPrice } from '@/lib/services/remote/elering-prices';
import type { SpotPrice } from '@/types/prices';
import type { HourlySeries, Instant, TimeRange } from '@/types/time';

const CRISIS_YEAR = 2022;

/** A deterministic pseudo-random number in [0, 1), so any range can be generated on its own. */
function hashToUnit(seed: number): number {
  const value = Math.sin(seed * 0.7331 + 1.37) * 104_729;
  return value - Math.floor(value);
}

function getPeakWeight(hour: number, peakHour: number, widthHours: number): number {
  return Math.exp(-(((hour - peakHour) / widthHours) ** 2));
}

function describeInstant(instant: Instant) {
  const wallTime = toWallTime(instant);
  const epochDay = Math.floor(wallTime / DAY_MS);
  const wallDate = new Date(wallTime);
  return {
    epochDay,
    year: wallDate.getUTCFullYear(),
    hour: (wallTime % DAY_MS) / HOUR_MS,
    isWeekend: [0, 6].includes(wallDate.getUTCDay()),
    // 1 in mid-January and 0 in mid-July.
    winterWeight: (1 + Math.cos(((epochDay - 15) / 365.25) * 2 * Math.PI)) / 2,
  };
}

/** EUR/MWh with morning and evening peaks, a summer solar dip, and windy and calm days. */
export function generatePrice(instant: Instant): number {
  const { epochDay, year, hour, isWeekend, winterWeight } = describeInstant(instant);
  const dayLevel = (55 + 50 * winterWeight) * (0.55 + 0.9 * hashToUnit(epochDay));
  const shape = 0.55 + 0.9 * getPeakWeight(hour, 9, 2.5) + 1.3 * getPeakWeight(hour, 18.5, 2.8);
  const solarDip = 35 * (1 - winterWeight) * getPeakWeight(hour, 13.5, 3);
  const noise = 14 * (hashToUnit(instant / MINUTE_MS) - 0.5);
  const factor = (isWeekend ? 0.75 : 1) * (year === CRISIS_YEAR ? 2.4 : 1);
  return Math.round((dayLevel * shape * factor - solarDip + noise) * 100) / 100;
}

export function generatePrices({ from, to }: TimeRange, getPrice = generatePrice): SpotPrice[] {
  const prices: SpotPrice[] = [];
  for (let instant = from; instant < to;) {
    const price = toSpotPrice(instant / SECOND_MS, getPrice(instant));
    if (!Number.isNaN(price.eurPerMWh)) prices.push(price);
    instant += price.resolutionMin * MINUTE_MS;
  }
  return prices;
}

/** A family home of about 5,000 kWh a year. */
function generateKWh(instant: Instant): number {
  const { hour, winterWeight } = describeInstant(instant);
  const activity = 0.4 * getPeakWeight(hour, 7.5, 1.5) + 0.9 * getPeakWeight(hour, 19.5, 2.5);
  const kWh = (0.18 + 0.35 * winterWeight + activity) * (0.6 + 0.8 * hashToUnit(instant / HOUR_MS));
  return Math.round(kWh * 1000) / 1000;
}

export function generateSeries(range: TimeRange, getValue = generateKWh): HourlySeries {
  const series = createSeries(range);
  return {
    ...series,
    values: series.values.map((_, index) => getValue(range.from + index * HOUR_MS)),
  };
}
