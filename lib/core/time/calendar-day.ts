import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDay } from '@/types/time';

import { DAY_MS } from './range';

/** Returns the number of days from 1970-01-01 to `day`. */
export function toEpochDay(day: CalendarDay): number {
  return Date.parse(day) / DAY_MS;
}

export function fromEpochDay(epochDay: number): CalendarDay {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Returns midnight of `day` in the device's zone, which date-fns and date pickers work in. */
export function toDeviceDate(day: CalendarDay): Date {
  return parseISO(day);
}

export function fromDeviceDate(date: Date): CalendarDay {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  return fromEpochDay(toEpochDay(day) + dayCount);
}

/** Clamps to the last day of a shorter target month. */
export function addCalendarMonths(day: CalendarDay, monthCount: number): CalendarDay {
  return fromDeviceDate(addMonths(toDeviceDate(day), monthCount));
}

export function countDaysBetween(earlier: CalendarDay, later: CalendarDay): number {
  return toEpochDay(later) - toEpochDay(earlier);
}
