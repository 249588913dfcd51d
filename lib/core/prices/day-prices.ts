import type { Tariff } from '@/types/package';
import type { SpotPrice } from '@/types/prices';
import type { CalendarDay, TimeRange } from '@/types/time';

import { averageBy } from '../numbers';
import { toHourlyPrices } from './hourly-prices';
import { CENTS_PER_EUR, getEnergyCostEur, KWH_PER_MWH } from '../pricing/tariff';
import { isKnown } from '../time/hourly-series';
import { floorInstant, HOUR_MS, QUARTER_MS, splitRange } from '../time/range';
import { getDayRange } from '../time/tallinn-calendar';

export const PRICE_RESOLUTIONS = ['hour', 'quarter'] as const;
export type PriceResolution = (typeof PRICE_RESOLUTIONS)[number];
export type PriceLevel = 'cheap' | 'normal' | 'expensive';

export interface PriceSlot extends TimeRange {
  /** Spot plus margin, with VAT, per kWh. `NaN` when the price is not available. */
  cents: number;
  level: PriceLevel;
}

export interface DayPrices {
  day: CalendarDay;
  slots: PriceSlot[];
  isComplete: boolean;
  minCents: number;
  averageCents: number;
  maxCents: number;
}

interface PriceDisplay {
  /** Only a spot tariff's margin is added. */
  tariff: Tariff | null;
  vatPct: number;
  resolution: PriceResolution;
}

const MARKET_TARIFF: Tariff = { type: 'spot', marginCents: 0, pricesIncludeVat: false };
/** A price is cheap or expensive when it is this far from the day's median, by both measures. */
const LEVEL_DISTANCE = { fraction: 0.25, cents: 1 };

function toQuarterPrices(prices: readonly SpotPrice[], quarters: readonly TimeRange[]): number[] {
  const pricesByStart = new Map(prices.map((price) => [price.periodStart, price]));
  return quarters.map(({ from }) => {
    const hourPrice = pricesByStart.get(floorInstant(from, HOUR_MS));
    const price = hourPrice?.resolutionMin === 60 ? hourPrice : pricesByStart.get(from);
    return price?.eurPerMWh ?? NaN;
  });
}

function toConsumerCents(eurPerMWh: number, { tariff, vatPct }: PriceDisplay): number {
  const oneKWh = { kWh: 1, dayKWh: 0, spotEur: eurPerMWh / KWH_PER_MWH };
  const spotTariff = tariff?.type === 'spot' ? tariff : MARKET_TARIFF;
  return getEnergyCostEur(spotTariff, oneKWh, vatPct) * CENTS_PER_EUR;
}

/** Uses the median, because one spike would lift the mean until every other hour looked cheap. */
function classifyPrice(cents: number, medianCents: number): PriceLevel {
  const distance = Math.max(LEVEL_DISTANCE.cents, Math.abs(medianCents) * LEVEL_DISTANCE.fraction);
  if (cents <= medianCents - distance) return 'cheap';
  return cents >= medianCents + distance ? 'expensive' : 'normal';
}

/** Returns null when no price of `day` is known. */
export function buildDayPrices(
  prices: readonly SpotPrice[],
  day: CalendarDay,
  display: PriceDisplay,
): DayPrices | null {
  const range = getDayRange(day);
  const isHourly = display.resolution === 'hour';
  const slotRanges = splitRange(range, isHourly ? HOUR_MS : QUARTER_MS);
  const spotValues = isHourly
    ? toHourlyPrices(prices, range).values
    : toQuarterPrices(prices, slotRanges);
  const centValues = spotValues.map((eurPerMWh) => toConsumerCents(eurPerMWh, display));
  const knownCents = centValues.filter(isKnown).sort((first, second) => first - second);
  const medianCents = knownCents[Math.floor(knownCents.length / 2)];
  if (medianCents === undefined) return null;

  return {
    day,
    slots: slotRanges.map((slotRange, index) => {
      const cents = centValues[index] ?? NaN;
      return { ...slotRange, cents, level: classifyPrice(cents, medianCents) };
    }),
    isComplete: knownCents.length === slotRanges.length,
    minCents: Math.min(...knownCents),
    averageCents: averageBy(knownCents, (cents) => cents),
    maxCents: Math.max(...knownCents),
  };
}
