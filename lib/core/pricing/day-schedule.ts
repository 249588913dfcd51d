import type { TimeRange } from '@/types/time';

import type { Settings } from '../settings';
import { listPublicHolidays } from '../time/holidays';
import { getHourIndex } from '../time/hourly-series';
import { countHours, intersectRanges } from '../time/range';
import {
  getCalendarYear,
  getDayRange,
  getHourOfWeek,
  HOURS_PER_DAY,
  HOURS_PER_WEEK,
  listClockRuns,
} from '../time/tallinn-calendar';

const DAY_SCHEDULE_FIELDS = ['dayStart', 'dayEnd', 'dayWeekdaysOnly', 'holidaysAreNight'] as const;

export type DaySchedule = Pick<Settings, (typeof DAY_SCHEDULE_FIELDS)[number]>;

const WEEKEND_START_HOUR = 5 * HOURS_PER_DAY;

export function isSameSchedule(first: DaySchedule, second: DaySchedule): boolean {
  return DAY_SCHEDULE_FIELDS.every((field) => first[field] === second[field]);
}

function isDayRateHour(wallHour: number, schedule: DaySchedule): boolean {
  if (schedule.dayWeekdaysOnly && getHourOfWeek(wallHour) >= WEEKEND_START_HOUR) return false;
  const hourOfDay = wallHour % HOURS_PER_DAY;
  return hourOfDay >= schedule.dayStart && hourOfDay < schedule.dayEnd;
}

function clearHolidays(mask: Uint8Array, range: TimeRange): void {
  for (let year = getCalendarYear(range.from); year <= getCalendarYear(range.to); year++) {
    for (const holiday of listPublicHolidays(year)) {
      const { from, to } = intersectRanges(range, getDayRange(holiday));
      mask.fill(0, getHourIndex(range, from), getHourIndex(range, to));
    }
  }
}

/** Returns 1 for each hour of `range` that is billed at the day rate, and 0 for the others. */
export function buildDayRateMask(range: TimeRange, schedule: DaySchedule): Uint8Array {
  const mask = new Uint8Array(countHours(range));
  for (const { startIndex, endIndex, firstWallHour } of listClockRuns(range)) {
    // Between clock changes the schedule repeats weekly, so one week is evaluated and copied.
    const week = new Uint8Array(HOURS_PER_WEEK).map((_, offset) =>
      Number(isDayRateHour(firstWallHour + offset, schedule)),
    );
    for (let index = startIndex; index < endIndex; index += HOURS_PER_WEEK) {
      mask.set(week.subarray(0, endIndex - index), index);
    }
  }
  if (schedule.holidaysAreNight) clearHolidays(mask, range);
  return mask;
}
