import type { TimeRange } from '@/types/time';

import type { Settings } from '../settings';
import { getHourIndex } from '../time/hourly-series';
import { intersectRanges } from '../time/range';
import { listPublicHolidays } from '../time/holidays';
import {
  getCalendarYear,
  getDayRange,
  getHourOfWeek,
  HOURS_PER_DAY,
  HOURS_PER_WEEK,
  listWallHours,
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
  // The schedule repeats weekly, so it is evaluated for one week and then looked up.
  const weekMask = Uint8Array.from({ length: HOURS_PER_WEEK }, (_, wallHour) =>
    Number(isDayRateHour(wallHour, schedule)),
  );
  const wallHours = listWallHours(range);
  const hourCount = wallHours.length;
  const mask = new Uint8Array(hourCount);
  for (let index = 0; index < hourCount; index++) {
    mask[index] = weekMask[(wallHours[index] ?? 0) % HOURS_PER_WEEK] ?? 0;
  }
  if (schedule.holidaysAreNight) clearHolidays(mask, range);
  return mask;
}
