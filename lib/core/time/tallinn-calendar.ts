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

/** Consecutive hours of a range, by index, in which the wall clock advances evenly. */
interface ClockRun {
  startIndex: number;
  endIndex: number;
  /** The wall time at `startIndex`, in whole hours since the epoch. */
  firstWallHour: number;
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

export function getStartOfDay(instant: Instant): Instant {
  return getInstantAt(getCalendarDay(instant), 0);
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

/** Splits the hours of `range` at each clock change. */
export function listClockRuns(range: TimeRange): ClockRun[] {
  const runs: ClockRun[] = [];
  let from = range.from;
  while (from < range.to) {
    const span = getOffsetSpan(from);
    const to = Math.min(span.to, range.to);
    runs.push({
      startIndex: (from - range.from) / HOUR_MS,
      endIndex: (to - range.from) / HOUR_MS,
      firstWallHour: (from + span.offsetMs) / HOUR_MS,
    });
    from = to;
  }
  return runs;
}

/** Returns the wall time of each hour of `range`, in whole hours since the epoch. */
export function listWallHours(range: TimeRange): number[] {
  return listClockRuns(range).flatMap(({ startIndex, endIndex, firstWallHour }) =>
    Array.from({ length: endIndex - startIndex }, (_, offset) => firstWallHour + offset),
  );
}

/** Returns 0 for Monday 00:00 through 167 for Sunday 23:00. */
export function getHourOfWeek(wallHour: number): number {
  return (wallHour + EPOCH_HOUR_OF_WEEK) % HOURS_PER_WEEK;
}
