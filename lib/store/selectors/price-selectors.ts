import { createSelector } from '@reduxjs/toolkit';

import { buildDayPrices, type PriceResolution } from '@/lib/core/prices/day-prices';
import { addDays } from '@/lib/core/time/calendar-day';

import type { RootState } from '../root-reducer';
import { selectToday, selectVatPct } from './app-selectors';
import { selectCurrentPackage } from './package-selectors';

export const selectLivePrices = createSelector(
  [
    (state: RootState) => state.prices.data?.prices,
    selectToday,
    selectCurrentPackage,
    selectVatPct,
    (_state: RootState, resolution: PriceResolution) => resolution,
  ],
  (prices, day, current, vatPct, resolution) => {
    const display = { tariff: current?.tariff ?? null, vatPct, resolution };
    const tomorrow = buildDayPrices(prices ?? [], addDays(day, 1), display);
    return {
      today: buildDayPrices(prices ?? [], day, display),
      // Tomorrow's first hour belongs to today's market day, so only a complete day is published.
      tomorrow: tomorrow?.isComplete ? tomorrow : null,
    };
  },
);
