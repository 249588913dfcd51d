import type { ParsedConsumption } from '@/types/consumption';
import type { HourlySeries, Instant } from '@/types/time';

import { AppError } from '../errors';
import { assertPlausibleReadings } from './plausibility';
import { collectReadings, type TableReadings } from './readings';
import { splitRows } from './split-rows';
import { findTable } from './table';
import { createSeries, trimSeries } from '../time/hourly-series';
import { HOUR_MS, MINUTES_PER_HOUR } from '../time/range';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const QUARTERS_PER_HOUR = 4;

export interface ReadableFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Rows are hourly until the first hour with an off-hour time, and quarters from that hour on. */
function sumIntoHours({ readings, firstOffHourMinutes }: TableReadings): HourlySeries | null {
  const toEpochHour = (minutes = 0) => Math.floor(minutes / MINUTES_PER_HOUR);
  const firstHour = toEpochHour(readings[0]?.startMinutes);
  const endHour = toEpochHour(readings.at(-1)?.startMinutes) + 1;
  const quartersFromMinutes = toEpochHour(firstOffHourMinutes) * MINUTES_PER_HOUR;
  const series = createSeries({ from: firstHour * HOUR_MS, to: endHour * HOUR_MS });
  let currentHour = NaN;
  let quarterCount = 0;
  let hourKWh = 0;

  readings.forEach(({ startMinutes, kWh }) => {
    if (startMinutes < quartersFromMinutes) {
      series.values[startMinutes / MINUTES_PER_HOUR - firstHour] = kWh;
      return;
    }
    const hour = toEpochHour(startMinutes);
    quarterCount = hour === currentHour ? quarterCount + 1 : 1;
    hourKWh = hour === currentHour ? hourKWh + kWh : kWh;
    currentHour = hour;
    if (quarterCount === QUARTERS_PER_HOUR) series.values[hour - firstHour] = hourKWh;
  });
  return trimSeries(series);
}

/** Throws an `AppError` with a `FileErrorCode` when `text` is refused. Rows after `now` are skipped. */
export function parseConsumptionCsv(text: string, now: Instant = Infinity): ParsedConsumption {
  const table = findTable(splitRows(text));
  const tableReadings = collectReadings(table, now);
  const { readings, skippedRows } = tableReadings;
  assertPlausibleReadings(table, tableReadings);
  const series = sumIntoHours(tableReadings);
  if (!series) {
    throw new AppError('no-readings', `${readings.length} readings form no complete hour`);
  }
  return { series, meterEic: table.meterEic, rowCount: readings.length, skippedRows };
}

export async function readConsumptionFile(
  file: ReadableFile,
  now?: Instant,
): Promise<ParsedConsumption> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new AppError('too-large', `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }
  return parseConsumptionCsv(new TextDecoder().decode(await file.readBytes()), now);
}
