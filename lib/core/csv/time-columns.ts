import { AppError } from '../errors';
import { findMinBy } from '../numbers';
import { detectSlashOrder, findDatePrefix, parseDate, type SlashOrder } from './date-text';
import type { Row } from './split-rows';
import { parseTimeOfDay, startsWithTime } from './time-text';
import { TIME_LABEL_PATTERN } from './vocabulary';
import { MINUTES_PER_DAY } from '../time/range';

/** Where a table keeps the start of each interval, and how it is written. */
export interface TimeColumns {
  dateIndex: number;
  /** Null when the time shares the date's cell. */
  timeIndex: number | null;
  /** The cell also holds the interval's end, as in `00:00-01:00`. */
  hasIntervalEnd: boolean;
  slashOrder: SlashOrder;
}

const INTERVAL_END_PATTERN = /([:T]\d\d?(?:\.\d\d)?)\s?[-–](.*)$/;

export function getTimestampText(row: Row, columns: TimeColumns): string {
  const dateCell = row[columns.dateIndex] ?? '';
  const text =
    columns.timeIndex === null
      ? dateCell
      : `${findDatePrefix(dateCell) ?? ''}T${row[columns.timeIndex] ?? ''}`;
  return columns.hasIntervalEnd ? text.replace(INTERVAL_END_PATTERN, '$1') : text;
}

/** Returns the indexes of the columns in which at least half of `sample` satisfies `predicate`. */
function findColumnIndexes(sample: readonly Row[], predicate: (cell: string) => boolean): number[] {
  const isMatch = (index: number) =>
    sample.filter((row) => predicate(row[index] ?? '')).length * 2 >= sample.length;
  return [...(sample[0] ?? []).keys()].filter(isMatch);
}

/** `7`, `07.00` and `07-08` could be amounts, so they are times only under a label that says so. */
function findTimeIndexes(
  dataRows: readonly Row[],
  sample: readonly Row[],
  header: Row | null,
): number[] {
  const hourIndexes = findColumnIndexes(sample, (cell) =>
    /^\d\d?(\.\d\d)?(\s?[-–]\s?[\d.]{1,5})?$/.test(cell),
  ).filter((index) => TIME_LABEL_PATTERN.test(header?.[index] ?? ''));
  if (hourIndexes.some((index) => dataRows.some((row) => row[index] === '24'))) {
    throw new AppError(
      'ambiguous-columns',
      'hours are numbered to 24, so they are not start times',
    );
  }
  return [...findColumnIndexes(sample, startsWithTime), ...hourIndexes];
}

/** A negative UTC offset looks like an interval's end, but takes at most two values in a file. */
function hasIntervalEnds(sample: readonly Row[], columns: TimeColumns): boolean {
  const suffixes = sample.map(
    (row) => INTERVAL_END_PATTERN.exec(getTimestampText(row, columns))?.[2],
  );
  return new Set(suffixes).size > 2;
}

/** A spreadsheet may write a plain date with the time 00:00. */
function hasTimeAfterMidnight(cell: string): boolean {
  return /[1-9]\d?:|:\d?[1-9]/.test(cell);
}

function readMinutes(row: Row, columns: TimeColumns): number {
  const text = getTimestampText(row, columns);
  const dateText = findDatePrefix(text) ?? '';
  const time = parseTimeOfDay(text.slice(dateText.length));
  return parseDate(dateText, columns.slashOrder) * MINUTES_PER_DAY + (time?.minutes ?? NaN);
}

/** Of the candidates whose time changes from row to row, the interval's start is the earliest. */
function selectIntervalStart(candidates: TimeColumns[], sample: readonly Row[]) {
  if (candidates.length === 1) return candidates[0];
  const sampled = candidates.map((columns) => {
    const times = sample.map((row) => readMinutes(row, columns));
    return { columns, times, distinctCount: new Set(times).size };
  });
  const maxDistinctCount = Math.max(...sampled.map(({ distinctCount }) => distinctCount));
  const changing = sampled.filter(({ distinctCount }) => distinctCount * 2 > maxDistinctCount);
  const countLaterRows = (times: number[]) =>
    times.filter((time, index) => changing.some((other) => (other.times[index] ?? NaN) < time))
      .length;
  return findMinBy(changing, ({ times }) => countLaterRows(times))?.columns;
}

/** `sample` holds the first of `dataRows` that have a date and a number. */
export function findTimeColumns(
  dataRows: readonly Row[],
  sample: readonly Row[],
  header: Row | null,
): TimeColumns | undefined {
  const dateIndexes = findColumnIndexes(sample, (cell) => findDatePrefix(cell) !== undefined);
  const timeIndexes = findTimeIndexes(dataRows, sample, header);

  const candidates = dateIndexes.flatMap((dateIndex) => {
    const slashOrder = sample.some((row) => row[dateIndex]?.includes('/'))
      ? detectSlashOrder(dataRows.map((row) => row[dateIndex] ?? ''))
      : 'day-first';
    const hasOwnTime =
      timeIndexes.length === 0 || sample.some((row) => hasTimeAfterMidnight(row[dateIndex] ?? ''));
    return (hasOwnTime ? [null] : timeIndexes).map((timeIndex) => {
      const columns = { dateIndex, timeIndex, slashOrder, hasIntervalEnd: false };
      return { ...columns, hasIntervalEnd: hasIntervalEnds(sample, columns) };
    });
  });
  return selectIntervalStart(candidates, sample);
}
