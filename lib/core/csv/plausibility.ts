import { AppError } from '../errors';
import type { Reading, TableReadings } from './readings';
import type { Table } from './table';
import { getTimestampText } from './time-columns';
import { MINUTES_PER_HOUR } from '../time/range';

const SHORTEST_DAY_MINUTES = 23 * MINUTES_PER_HOUR;
/** Of this many intact fractions, about ten would start with a zero. */
const MIN_FRACTION_SAMPLE_COUNT = 100;

function isCoarserThanHours(
  { dataRows, timeColumns }: Table,
  readings: readonly Reading[],
): boolean {
  const hasClockTime =
    timeColumns.timeIndex !== null ||
    dataRows.some((row) => /[\sT]\d\d?[:.]\d/i.test(getTimestampText(row, timeColumns).trim()));
  const isDayAfterPrevious = ({ startMinutes }: Reading, index: number) =>
    startMinutes - (readings[index - 1]?.startMinutes ?? 0) >= SHORTEST_DAY_MINUTES;
  return !hasClockTime || (readings.length > 1 && readings.every(isDayAfterPrevious));
}

/**
 * A spreadsheet that splits on commas takes the `064` of `0,064` for a number and saves `0,64`.
 * Such a file has a comma-padded header and no fraction that starts with a zero.
 */
function hasLostLeadingZeros({ delimiter, header, dataRows, valueIndex }: Table): boolean {
  if (delimiter === ',' || !header?.at(-1)?.endsWith(',')) return false;
  const fractions = dataRows.flatMap((row) => /,(\d+)/.exec(row[valueIndex] ?? '')?.[1] ?? []);
  return (
    fractions.length >= MIN_FRACTION_SAMPLE_COUNT &&
    !fractions.some((fraction) => /^0\d/.test(fraction))
  );
}

/** Refuses a table whose rows can be read but would give wrong hourly amounts. */
export function assertPlausibleReadings(
  table: Table,
  { readings, skippedRows }: TableReadings,
): void {
  if (isCoarserThanHours(table, readings)) {
    throw new AppError('too-coarse', 'rows are at least a day apart');
  }
  // In five-minute data, the rows that fall on quarters would pass for a third of the consumption.
  if (skippedRows.filter(({ reason }) => reason === 'unaligned-time').length > readings.length) {
    throw new AppError('no-readings', 'most rows start neither on an hour nor on a quarter');
  }
  if (hasLostLeadingZeros(table)) {
    throw new AppError('corrupted-decimals', 'no fraction in a re-saved file starts with a zero');
  }
}
