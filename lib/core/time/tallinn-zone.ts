import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

import type { Instant, TimeRange } from '@/types/time';

import { DAY_MS } from './range';

/** A Tallinn clock reading, encoded as the epoch milliseconds of the same reading in UTC. */
export type WallTime = number;

/** A range within which Tallinn's UTC offset is constant. */
interface OffsetSpan extends TimeRange {
  offsetMs: number;
}

const TIME_ZONE = 'Europe/Tallinn';
const MONTH_INDEX = { january: 0, march: 2, july: 6, october: 9, december: 11 };

// An offset lookup costs more than parsing dozens of CSV rows, so each year is looked up once.
const spansByYear = new Map<number, [OffsetSpan, OffsetSpan, OffsetSpan]>();

/** Clocks in the EU change at 01:00 UTC on the month's last Sunday. */
function getClockChange(year: number, monthIndex: number): Instant {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function buildYearSpans(year: number): [OffsetSpan, OffsetSpan, OffsetSpan] {
  const getOffsetMs = (monthIndex: number) =>
    getTimezoneOffset(TIME_ZONE, new Date(Date.UTC(year, monthIndex, 15)));
  const spring = getClockChange(year, MONTH_INDEX.march);
  const autumn = getClockChange(year, MONTH_INDEX.october);
  return [
    { from: Date.UTC(year, 0), to: spring, offsetMs: getOffsetMs(MONTH_INDEX.january) },
    { from: spring, to: autumn, offsetMs: getOffsetMs(MONTH_INDEX.july) },
    { from: autumn, to: Date.UTC(year + 1, 0), offsetMs: getOffsetMs(MONTH_INDEX.december) },
  ];
}

export function getOffsetSpan(instant: Instant): OffsetSpan {
  const year = new Date(instant).getUTCFullYear();
  const spans = spansByYear.get(year) ?? buildYearSpans(year);
  spansByYear.set(year, spans);
  const [beforeSummer, summer, afterSummer] = spans;
  if (instant < summer.from) return beforeSummer;
  return instant < summer.to ? summer : afterSummer;
}

export function toWallTime(instant: Instant): WallTime {
  return instant + getOffsetSpan(instant).offsetMs;
}

/** Returns no instant for spring's skipped hour and two, in order, for autumn's repeated hour. */
export function findInstants(wallTime: WallTime): Instant[] {
  const candidates = [wallTime - DAY_MS, wallTime + DAY_MS].map(
    (nearby) => wallTime - getOffsetSpan(nearby).offsetMs,
  );
  return [...new Set(candidates)].filter((instant) => toWallTime(instant) === wallTime);
}

/** Resolves a repeated time to its first occurrence and a skipped time to one hour later. */
export function toInstant(wallTime: WallTime): Instant {
  return findInstants(wallTime)[0] ?? wallTime - getOffsetSpan(wallTime - DAY_MS).offsetMs;
}

/** Returns the offset that holds for the whole of `epochDay`, or null on a clock-change day. */
export function getUniformOffsetMs(epochDay: number): number | null {
  const utcMidnight = epochDay * DAY_MS;
  const span = getOffsetSpan(utcMidnight);
  return span.to < utcMidnight + DAY_MS ? null : span.offsetMs;
}
