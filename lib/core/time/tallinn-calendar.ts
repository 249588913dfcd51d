import type { CalendarDay, CalendarMonth, Instant, TimeRange } from '@/types/time';

import { addCalendarMonths, addDays, fromEpochDay, toEpochDay } from './calendar-day';
import { DAY_MS, HOUR_MS } from './range';
import { getOffsetSpan, toInstant, toWallTime } from './tallinn-zone';

export const HOURS_PER_DAY = 24;
export const HOURS_PER_WEEK = 7 * HOURS_PER_DAY;
/** 1970-01-01 was a Thursday, three days into its week. */
const EPOCH_HOUR_OF_WEEK = 3 * HOURS_PER_DAY;

export interface MonthRange extends TimeRange {
  month: CalendarMonth;
}

export function getCalendarDay(instant: Instant): CalendarDay {
  return fromEpochDay(Math.floor(toWallTime(instant) / DAY_MS));
}

export function getCalendarYear(instant: Instant): number {
  return new Date(toWallTime(instant)).getUTCFullYear();
}

/** Returns the last day that the half-open `range` touches. */
export function getLastDay(range: TimeRange): CalendarDay {
  return getCalendarDay(range.to - 1);
}

export function getInstantAt(day: CalendarDay, hourOfDay: number): Instant {
  return toInstant(toEpochDay(day) * DAY_MS + hourOfDay * HOUR_MS);
}

/** Returns the range from the start of `firstDay` to the end of `lastDay`. */
export function getDayRange(firstDay: CalendarDay, lastDay: CalendarDay = firstDay): TimeRange {
  return { from: getInstantAt(firstDay, 0), to: getInstantAt(addDays(lastDay, 1), 0) };
}

/** Returns the range that ends at `to` and starts at the same clock time `monthCount` months earlier. */
export function getTrailingMonths(to: Instant, monthCount: number): TimeRange {
  const firstDay = addCalendarMonths(getCalendarDay(to), -monthCount);
  return { from: getInstantAt(firstDay, (toWallTime(to) % DAY_MS) / HOUR_MS), to };
}

export function getMonthRange(instant: Instant): MonthRange {
  const wallDate = new Date(toWallTime(instant));
  const [year, monthIndex] = [wallDate.getUTCFullYear(), wallDate.getUTCMonth()];
  return {
    month: wallDate.toISOString().slice(0, 7),
    from: toInstant(Date.UTC(year, monthIndex)),
    to: toInstant(Date.UTC(year, monthIndex + 1)),
  };
}

/** Lists the whole calendar months that `range` touches. */
export function listMonths(range: TimeRange): MonthRange[] {
  const months: MonthRange[] = [];
  let instant = range.from;
  while (instant < range.to) {
    const month = getMonthRange(instant);
    months.push(month);
    instant = month.to;
  }
  return months;
}

/** Returns the wall time of each hour of `range`, in whole hours since the epoch. */
export function listWallHours(range: TimeRange): Int32Array {
  const firstHour = range.from / HOUR_MS;
  const wallHours = new Int32Array(range.to / HOUR_MS - firstHour);
  let index = 0;
  while (index < wallHours.length) {
    const span = getOffsetSpan(range.from + index * HOUR_MS);
    const endIndex = Math.min(wallHours.length, span.to / HOUR_MS - firstHour);
    const firstWallHour = firstHour + span.offsetMs / HOUR_MS;
    for (; index < endIndex; index++) wallHours[index] = firstWallHour + index;
  }
  return wallHours;
}

/** Returns 0 for Monday 00:00 through 167 for Sunday 23:00. */
export function getHourOfWeek(wallHour: number): number {
  return (wallHour + EPOCH_HOUR_OF_WEEK) % HOURS_PER_WEEK;
}
