import type { HourlySeries, TimeRange } from '@/types/time';

import { countHours, HOUR_MS, intersectRanges } from './range';

/** Below this share of known hours, a figure is flagged or withheld. */
export const MIN_COVERAGE_PCT = 95;

interface SeriesSummary {
  knownHourCount: number;
  sum: number;
  coveragePct: number;
}

export function createSeries({ from, to }: TimeRange, fillValue = NaN): HourlySeries {
  return { from, to, values: new Array<number>(countHours({ from, to })).fill(fillValue) };
}

export function getHourIndex(range: TimeRange, instant: number): number {
  return Math.floor((instant - range.from) / HOUR_MS);
}

export function isKnown(value: number | undefined): value is number {
  return value !== undefined && !Number.isNaN(value);
}

/** Returns the part of `series` that lies within `range`. */
export function sliceSeries(series: HourlySeries, range: TimeRange): HourlySeries {
  const { from, to } = intersectRanges(series, range);
  const values = series.values.slice(getHourIndex(series, from), getHourIndex(series, to));
  return { from, to, values };
}

/** Lays `parts`, which must lie within `range`, onto one series. */
export function combineSeries(range: TimeRange, parts: readonly HourlySeries[]): HourlySeries {
  const combined = createSeries(range);
  for (const part of parts) {
    const firstIndex = getHourIndex(range, part.from);
    part.values.forEach((value, index) => (combined.values[firstIndex + index] = value));
  }
  return combined;
}

/** Drops the missing hours at both ends. Returns null when no hour is known. */
export function trimSeries(series: HourlySeries): HourlySeries | null {
  const firstIndex = series.values.findIndex(isKnown);
  if (firstIndex < 0) return null;
  return sliceSeries(series, {
    from: series.from + firstIndex * HOUR_MS,
    to: series.from + (series.values.findLastIndex(isKnown) + 1) * HOUR_MS,
  });
}

/** Rounded to one decimal place. */
export function getCoveragePct(knownHourCount: number, range: TimeRange): number {
  return Math.round((knownHourCount / countHours(range)) * 1000) / 10;
}

/** Compares the unrounded share, so 94.96% does not pass. */
export function hasMinCoverage(knownHourCount: number, totalHourCount: number): boolean {
  return knownHourCount * 100 >= totalHourCount * MIN_COVERAGE_PCT;
}

export function summarizeSeries(series: HourlySeries): SeriesSummary {
  const knownValues = series.values.filter(isKnown);
  return {
    knownHourCount: knownValues.length,
    sum: knownValues.reduce((sum, value) => sum + value, 0),
    coveragePct: getCoveragePct(knownValues.length, series),
  };
}

/** Returns the maximal runs of consecutive hours of `range` whose index satisfies `predicate`. */
export function findHourRuns(range: TimeRange, predicate: (index: number) => boolean): TimeRange[] {
  const runs: TimeRange[] = [];
  const hourCount = countHours(range);
  for (let index = 0; index < hourCount; index++) {
    if (!predicate(index)) continue;
    const from = range.from + index * HOUR_MS;
    const previous = runs.at(-1);
    if (previous?.to === from) previous.to += HOUR_MS;
    else runs.push({ from, to: from + HOUR_MS });
  }
  return runs;
}
