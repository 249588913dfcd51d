import type { CalendarDay, TimeRange } from '@/types/time';

import { AppError, type PeriodErrorCode } from '../errors';
import { addCalendarMonths } from '../time/calendar-day';
import { intersectRanges } from '../time/range';
import {
  getCalendarDay,
  getDayRange,
  getLastDay,
  getTrailingMonths,
} from '../time/tallinn-calendar';

export const RECENT_PERIOD_MONTHS = [3, 6, 12] as const;
const MAX_CUSTOM_PERIOD_MONTHS = 24;

/** Both days are included. */
export interface CustomPeriod {
  kind: 'custom';
  firstDay: CalendarDay;
  lastDay: CalendarDay;
}

export type Period = { kind: 'recent'; months: number } | CustomPeriod;

/** `dataRange` runs from the oldest reading's start to the newest reading's end. */
export function validateCustomPeriod(
  { firstDay, lastDay }: CustomPeriod,
  dataRange: TimeRange,
): PeriodErrorCode | null {
  if (firstDay >= lastDay) return 'period-reversed';
  if (firstDay < getCalendarDay(dataRange.from) || lastDay > getLastDay(dataRange)) {
    return 'period-outside-data';
  }
  return lastDay >= addCalendarMonths(firstDay, MAX_CUSTOM_PERIOD_MONTHS)
    ? 'period-too-long'
    : null;
}

export function resolvePeriod(period: Period, dataRange: TimeRange): TimeRange {
  if (period.kind === 'recent') return getTrailingMonths(dataRange.to, period.months);
  const errorCode = validateCustomPeriod(period, dataRange);
  if (errorCode)
    throw new AppError(errorCode, `firstDay ${period.firstDay}, lastDay ${period.lastDay}`);
  return intersectRanges(getDayRange(period.firstDay, period.lastDay), dataRange);
}

/** Returns the newest 12 months of `dataRange`, or all of it when it is shorter. */
export function getLatestYear(dataRange: TimeRange): TimeRange {
  return intersectRanges(getTrailingMonths(dataRange.to, 12), dataRange);
}

export function getDefaultCustomPeriod(dataRange: TimeRange): CustomPeriod {
  const range = getLatestYear(dataRange);
  return { kind: 'custom', firstDay: getCalendarDay(range.from), lastDay: getLastDay(range) };
}
