import { AppError } from '../errors';
import { findDatePrefix, parseDate, type SlashOrder } from './date-text';
import type { Table } from './table';
import { getTimestampText } from './time-columns';
import { parseTimeOfDay, type TimeOfDay } from './time-text';
import { MINUTE_MS, MINUTES_PER_DAY } from '../time/range';
import { findInstants, getUniformOffsetMs } from '../time/tallinn-zone';

/** Sentinels in the result of `readRowTimes`. Valid times are positive. */
export const INVALID_TIME = 0;
export const NONEXISTENT_TIME = -1;
/** The number of rows on each side of a clock change that decide the file's order. */
const ORDER_SAMPLE_RADIUS = 50;

interface RowDate {
  text: string;
  /** Midnight's wall time in epoch minutes. */
  wallMinutes: number;
  /** Null on a day with a clock change. */
  offsetMinutes: number | null;
}

/** A row in the hour that the autumn clock change repeats. */
interface RepeatedTimeRow {
  rowIndex: number;
  winterMinutes: number;
}

function readDate(timestampText: string, slashOrder: SlashOrder): RowDate | null {
  const text = findDatePrefix(timestampText);
  if (text === undefined) return null;
  const epochDay = parseDate(text, slashOrder);
  if (Number.isNaN(epochDay)) return null;
  const offsetMs = getUniformOffsetMs(epochDay);
  return {
    text,
    wallMinutes: epochDay * MINUTES_PER_DAY,
    offsetMinutes: offsetMs === null ? null : offsetMs / MINUTE_MS,
  };
}

function isNewestFirst(times: Int32Array): boolean {
  let descendingBalance = 0;
  let previous = INVALID_TIME;
  times.forEach((time) => {
    if (time <= INVALID_TIME) return;
    if (previous !== INVALID_TIME && time !== previous) {
      descendingBalance += time < previous ? 1 : -1;
    }
    previous = time;
  });
  return descendingBalance > 0;
}

/** The chronologically first row of a repeated time stays in summer time; the others move to winter. */
function moveRepeatsToWinter(times: Int32Array, repeatedRows: RepeatedTimeRow[]): void {
  const firstRow = repeatedRows[0];
  if (!firstRow) return;
  const nearbyTimes = times.subarray(
    Math.max(0, firstRow.rowIndex - ORDER_SAMPLE_RADIUS),
    firstRow.rowIndex + ORDER_SAMPLE_RADIUS,
  );
  const chronologicalRows = isNewestFirst(nearbyTimes) ? [...repeatedRows].reverse() : repeatedRows;
  const seenTimes = new Set<number>();
  for (const { rowIndex, winterMinutes } of chronologicalRows) {
    if (seenTimes.has(winterMinutes)) times[rowIndex] = winterMinutes;
    seenTimes.add(winterMinutes);
  }
}

/** Returns the start of each data row's interval in minutes since the epoch, or a sentinel. */
export function readRowTimes({ dataRows, timeColumns }: Table): Int32Array {
  const times = new Int32Array(dataRows.length).fill(INVALID_TIME);
  const repeatedRows: RepeatedTimeRow[] = [];
  // Consecutive rows share a date and a file has few distinct times, so each is parsed once.
  const timesByText = new Map<string, TimeOfDay>();
  let date: RowDate | null = null;

  dataRows.forEach((row, rowIndex) => {
    const text = getTimestampText(row, timeColumns);
    let time =
      date && text.startsWith(date.text) ? timesByText.get(text.slice(date.text.length)) : null;
    if (!date || !time) {
      date = readDate(text, timeColumns.slashOrder);
      if (!date) return;
      const timeText = text.slice(date.text.length);
      time = timesByText.get(timeText) ?? parseTimeOfDay(timeText);
      if (!time) return;
      if (time.isEndOfDay) {
        throw new AppError('ambiguous-columns', 'times run to 24:00, so they are not start times');
      }
      timesByText.set(timeText, time);
    }

    const minutes = date.wallMinutes + time.minutes;
    if (time.hasOffset) {
      times[rowIndex] = minutes;
    } else if (date.offsetMinutes !== null) {
      times[rowIndex] = minutes - date.offsetMinutes;
    } else {
      const [first, second] = findInstants(minutes * MINUTE_MS);
      times[rowIndex] = first === undefined ? NONEXISTENT_TIME : first / MINUTE_MS;
      if (second !== undefined) repeatedRows.push({ rowIndex, winterMinutes: second / MINUTE_MS });
    }
  });

  moveRepeatsToWinter(times, repeatedRows);
  return times;
}
