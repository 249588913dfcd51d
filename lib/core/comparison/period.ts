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
): { code: PeriodErrorCode; field: 'firstDay' | 'lastDay' } | null {
  if (firstDay >= lastDay) return { code: 'period-reversed', field: 'lastDay' };
  if (firstDay < getCalendarDay(dataRange.from)) {
    return { code: 'period-outside-data', field: 'firstDay' };
  }
  if (lastDay > getLastDay(dataRange)) return { code: 'period-outside-data', field: 'lastDay' };
  const isTooLong = lastDay >= addCalendarMonths(firstDay, MAX_CUSTOM_PERIOD_MONTHS);
  return isTooLong ? { code: 'period-too-long', field: 'lastDay' } : null;
}

export function getPeriodRange(period: Period, dataRange: TimeRange): TimeRange {
  return period.kind === 'recent'
    ? getTrailingMonths(dataRange.to, period.months)
    : getDayRange(period.firstDay, period.lastDay);
}

export function assertValidPeriod(period: Period, dataRange: TimeRange): void {
  if (period.kind === 'recent') return;
  const error = validateCustomPeriod(period, dataRange);
  if (error) {
    throw new AppError(error.code, `firstDay ${period.firstDay}, lastDay ${period.lastDay}`);
  }
}

/** Returns the newest 12 months of `dataRange`, or all of it when it is shorter. */
export function getLatestYear(dataRange: TimeRange): TimeRange {
  return intersectRanges(getTrailingMonths(dataRange.to, 12), dataRange);
}

export function getDefaultCustomPeriod(dataRange: TimeRange): CustomPeriod {
  const range = getLatestYear(dataRange);
  return { kind: 'custom', firstDay: getCalendarDay(range.from), lastDay: getLastDay(range) };
}
