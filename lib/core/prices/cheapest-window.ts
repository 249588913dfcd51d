import type { Instant, TimeRange } from '@/types/time';

import { averageBy, findMinBy } from '../numbers';
import type { PriceSlot } from './day-prices';
import { isKnown } from '../time/hourly-series';
import { containsInstant, HOUR_MS } from '../time/range';

export const WINDOW_HOUR_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];
/** A saving that rounds to 0.00 c/kWh is no reason to wait. */
const MIN_SAVING_CENTS = 0.005;

export interface CheapestWindow extends TimeRange {
  averageCents: number;
  startsNow: boolean;
  /** Against a window that starts now. Null when that window has an unknown price. */
  savingCents: number | null;
}

/** `slots` must be consecutive. Returns null when no fully priced window remains. */
export function findCheapestWindow(
  slots: readonly PriceSlot[],
  hourCount: number,
  now: Instant,
): CheapestWindow | null {
  const remainingSlots = slots.filter((slot) => slot.to > now);
  const windows = remainingSlots.flatMap(({ from, to }, index) => {
    const slotCount = (hourCount * HOUR_MS) / (to - from);
    const windowSlots = remainingSlots.slice(index, index + slotCount);
    const averageCents = averageBy(windowSlots, (slot) => slot.cents);
    const isPriced = windowSlots.length === slotCount && isKnown(averageCents);
    return isPriced ? { from, to: from + hourCount * HOUR_MS, averageCents } : [];
  });
  const cheapest = findMinBy(windows, (window) => window.averageCents);
  if (!cheapest) return null;

  const immediate = windows.find((window) => containsInstant(window, now));
  if (!immediate) return { ...cheapest, startsNow: false, savingCents: null };
  const savingCents = immediate.averageCents - cheapest.averageCents;
  return savingCents < MIN_SAVING_CENTS
    ? { ...immediate, startsNow: true, savingCents: 0 }
    : { ...cheapest, startsNow: false, savingCents };
}
