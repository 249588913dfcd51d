import { toEpochDay } from '@/lib/core/time/calendar-day';
import { DAY_MS } from '@/lib/core/time/range';
import { getCalendarDay, getLastDay } from '@/lib/core/time/tallinn-calendar';
import { toWallTime, type WallTime } from '@/lib/core/time/tallinn-zone';
import type { CalendarDay, CalendarMonth, Instant, TimeRange } from '@/types/time';

function formatWallTime(wallTime: WallTime): string {
  return new Date(wallTime).toISOString().slice(11, 16);
}

/** All results are Tallinn's dates and times, whatever zone the phone is in. */
export function createDateFormatters(locale: string) {
  function createDayFormatter(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (day: CalendarDay) => {
      format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return format.format(toEpochDay(day) * DAY_MS).replaceAll(' ', '\u00A0');
    };
  }

  // Estonian and Russian bills write 09.01.2027; in English that would be ambiguous.
  const formatDay = createDayFormatter(
    locale.startsWith('en')
      ? { day: 'numeric', month: 'short', year: 'numeric' }
      : { day: '2-digit', month: '2-digit', year: 'numeric' },
  );
  const formatMonthOfDay = createDayFormatter({ month: 'long' });
  const formatShortMonthOfDay = createDayFormatter({ month: 'short' });
  const formatTime = (instant: Instant) => formatWallTime(toWallTime(instant));

  return {
    formatDay,
    formatTime,
    formatDateTime: (instant: Instant) =>
      `${formatDay(getCalendarDay(instant))}, ${formatTime(instant)}`,
    formatDayRange(range: TimeRange) {
      const days = new Set([getCalendarDay(range.from), getLastDay(range)]);
      return [...days].map(formatDay).join(' – ');
    },
    /** The end uses the offset in force just before it, so a repeated hour reads 03:00–04:00. */
    formatTimeRange: ({ from, to }: TimeRange) =>
      `${formatTime(from)}–${formatWallTime(toWallTime(to - 1) + 1)}`,
    formatHourOfDay: (hour: number) => `${String(hour).padStart(2, '0')}:00`,
    formatMonth: (month: CalendarMonth) =>
      `${formatMonthOfDay(`${month}-01`)} ${month.slice(0, 4)}`,
    formatShortMonth: (month: CalendarMonth) => formatShortMonthOfDay(`${month}-01`),
  };
}
