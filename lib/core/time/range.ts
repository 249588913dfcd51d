import type { Instant, TimeRange } from '@/types/time';

export const MINUTES_PER_QUARTER = 15;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const QUARTER_MS = MINUTES_PER_QUARTER * MINUTE_MS;
export const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
export const WEEK_MS = 7 * DAY_MS;

export function floorInstant(instant: Instant, stepMs: number): Instant {
  return Math.floor(instant / stepMs) * stepMs;
}

export function countHours({ from, to }: TimeRange): number {
  return (to - from) / HOUR_MS;
}

export function containsInstant({ from, to }: TimeRange, instant: Instant): boolean {
  return instant >= from && instant < to;
}

/** Returns an empty range (`from === to`) when the ranges do not overlap. */
export function intersectRanges(first: TimeRange, second: TimeRange): TimeRange {
  const from = Math.max(first.from, second.from);
  return { from, to: Math.max(from, Math.min(first.to, second.to)) };
}

/** Returns the smallest range that contains all of `ranges`, or null when there are none. */
export function getEnclosingRange(ranges: readonly TimeRange[]): TimeRange | null {
  if (ranges.length === 0) return null;
  return {
    from: Math.min(...ranges.map((range) => range.from)),
    to: Math.max(...ranges.map((range) => range.to)),
  };
}

export function splitRange(range: TimeRange, maxDurationMs: number): TimeRange[] {
  const parts: TimeRange[] = [];
  for (let from = range.from; from < range.to; from += maxDurationMs) {
    parts.push({ from, to: Math.min(from + maxDurationMs, range.to) });
  }
  return parts;
}

/** Joins sorted, disjoint ranges that are at most `maxDistanceMs` apart. */
export function joinRanges(ranges: readonly TimeRange[], maxDistanceMs: number): TimeRange[] {
  const joined: TimeRange[] = [];
  for (const range of ranges) {
    const previous = joined.at(-1);
    if (previous && range.from - previous.to <= maxDistanceMs) previous.to = range.to;
    else joined.push({ ...range });
  }
  return joined;
}

/** Formats `instant` as `2027-01-06T22:00:00Z`. */
export function toUtcTimestamp(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}
