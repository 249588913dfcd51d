import type { SkippedRow, SkipReason } from '@/types/consumption';
import type { Instant } from '@/types/time';

import { AppError } from '../errors';
import { MAX_READING_KWH } from '../limits';
import { INVALID_TIME, NONEXISTENT_TIME, readRowTimes } from './row-times';
import { createValueReader } from './row-values';
import type { Row } from './split-rows';
import { startsOtherTable, type Table } from './table';
import { TOTAL_PATTERN } from './vocabulary';
import { MINUTE_MS, MINUTES_PER_HOUR, MINUTES_PER_QUARTER } from '../time/range';

/** Times are in minutes since the epoch. */
export interface Reading {
  startMinutes: number;
  kWh: number;
  lineNumber: number;
}

export interface TableReadings {
  /** In chronological order, one for each time. */
  readings: Reading[];
  skippedRows: SkippedRow[];
  /** The earliest time that is not on the hour, whether or not its row has a value. */
  firstOffHourMinutes: number;
}

/** Blank rows, rules, totals and repeated headers are layout, not failed readings. */
function isLayoutRow(row: Row, table: Table, isBelowData: boolean): boolean {
  const text = row.join('');
  const isUnlabelledTotal = isBelowData && !row[table.timeColumns.dateIndex]?.trim();
  return (
    !/[\da-zа-я]/i.test(text) ||
    TOTAL_PATTERN.test(text) ||
    isUnlabelledTotal ||
    text === table.header?.join('')
  );
}

function findSkipReason(startMinutes: number, kWh: number, nowMinutes: number): SkipReason | null {
  if (startMinutes === NONEXISTENT_TIME) return 'nonexistent-time';
  if (startMinutes % MINUTES_PER_QUARTER !== 0) return 'unaligned-time';
  if (startMinutes > nowMinutes) return 'future-time';
  if (kWh < 0) return 'negative-value';
  return kWh <= MAX_READING_KWH ? null : 'invalid-value';
}

/** A dated total has no clock time, or runs from one midnight to another. */
function spansWholeDays(row: Row = []): boolean {
  const clockTimes = row.join(' ').match(/\d+(:\d\d)+/g) ?? [];
  return clockTimes.length !== 1 && !/[1-9]/.test(clockTimes.join());
}

/** Sorts `readings` and keeps the last row of each repeated time, unless that row is a dated total. */
function removeDuplicates(table: Table, readings: Reading[], skippedRows: SkippedRow[]): Reading[] {
  const isTotal = ({ lineNumber }: Reading) =>
    spansWholeDays(table.dataRows[lineNumber - table.firstLineNumber]);
  const getPrecedence = (reading: Reading) => (isTotal(reading) ? 0 : reading.lineNumber);
  readings.sort(
    (first, second) =>
      first.startMinutes - second.startMinutes || getPrecedence(first) - getPrecedence(second),
  );
  return readings.filter((reading, index) => {
    const isSuperseded = readings[index + 1]?.startMinutes === reading.startMinutes;
    if (isSuperseded && !isTotal(reading)) {
      skippedRows.push({ lineNumber: reading.lineNumber, reason: 'duplicate-time' });
    }
    return !isSuperseded;
  });
}

export function collectReadings(table: Table, now: Instant): TableReadings {
  const times = readRowTimes(table);
  const lastTimedIndex = times.findLastIndex((time) => time !== INVALID_TIME);
  const readValue = createValueReader(table);
  const nowMinutes = now / MINUTE_MS;
  const readings: Reading[] = [];
  const skippedRows: SkippedRow[] = [];
  let firstOffHourMinutes = Infinity;
  let previousMinutes = 0;
  let isAscending = true;

  table.dataRows.forEach((row, rowIndex) => {
    const startMinutes = times[rowIndex] ?? INVALID_TIME;
    const lineNumber = table.firstLineNumber + rowIndex;
    if (startMinutes === INVALID_TIME) {
      if (rowIndex < lastTimedIndex && startsOtherTable(row, table)) {
        throw new AppError('ambiguous-columns', `line ${lineNumber} starts another table`);
      }
      const isLayout = isLayoutRow(row, table, rowIndex > lastTimedIndex);
      if (!isLayout) skippedRows.push({ lineNumber, reason: 'invalid-time' });
      return;
    }
    if (startMinutes % MINUTES_PER_HOUR > 0 && startMinutes % MINUTES_PER_QUARTER === 0) {
      firstOffHourMinutes = Math.min(firstOffHourMinutes, startMinutes);
    }

    const kWh = readValue(row);
    if (kWh === null) return;
    const reason = findSkipReason(startMinutes, kWh, nowMinutes);
    if (reason) {
      skippedRows.push({ lineNumber, reason });
      return;
    }
    readings.push({ startMinutes, kWh, lineNumber });
    if (startMinutes <= previousMinutes) isAscending = false;
    previousMinutes = startMinutes;
  });

  const distinctReadings = isAscending ? readings : removeDuplicates(table, readings, skippedRows);
  skippedRows.sort((first, second) => first.lineNumber - second.lineNumber);
  return { readings: distinctReadings, skippedRows, firstOffHourMinutes };
}
