import { AppError } from '../errors';
import { findDatePrefix } from './date-text';
import type { Row, SplitText } from './split-rows';
import { findTimeColumns, type TimeColumns } from './time-columns';
import { classifyDirection, findValueIndex } from './value-column';
import { isNumericCell, parseValue } from './value-text';
import {
  CONSUMPTION_PATTERN,
  EIC_PATTERN,
  getUnitFactor,
  INTERVAL_END_LABEL_PATTERN,
  OTHER_MEASURE_PATTERN,
  PRODUCTION_PATTERN,
  QUANTITY_PATTERN,
} from './vocabulary';

export interface Table {
  delimiter: string;
  header: Row | null;
  dataRows: readonly Row[];
  firstLineNumber: number;
  timeColumns: TimeColumns;
  valueIndex: number;
  /** Converts the value column to kWh. */
  unitFactor: number;
  meterEic: string | null;
}

const SAMPLE_ROW_COUNT = 12;
const MAX_COLUMN_COUNT = 64;
const MONTH_PATTERN =
  /^\s*((\d\d?|\D{3,12})[-./ ]?(19|20)\d\d|(19|20)\d\d([-./ ](\d\d?|\D{3,12}))?)\s*$/;
const LABEL_PATTERNS = [
  CONSUMPTION_PATTERN,
  PRODUCTION_PATTERN,
  OTHER_MEASURE_PATTERN,
  QUANTITY_PATTERN,
];

function findDateIndex(row: Row): number {
  return row.findIndex((cell) => findDatePrefix(cell) !== undefined);
}

function hasDate(row: Row): boolean {
  return findDateIndex(row) >= 0;
}

/** Returns the first rows that have a date and a number. */
function collectSample(rows: readonly Row[]): Row[] {
  const sample: Row[] = [];
  for (const row of rows) {
    if (row.length <= MAX_COLUMN_COUNT && hasDate(row) && row.some(isNumericCell)) sample.push(row);
    if (sample.length === SAMPLE_ROW_COUNT) break;
  }
  return sample;
}

function hasMeasureLabel(row: Row): boolean {
  const isLabelRow =
    row.length > 1 && !hasDate(row) && !row.some(isNumericCell) && !EIC_PATTERN.test(row.join());
  return isLabelRow && row.some((cell) => LABEL_PATTERNS.some((pattern) => pattern.test(cell)));
}

function hasOnlyWords(row: Row): boolean {
  return !/\d/.test(row.join()) && row.filter((cell) => parseValue(cell) !== null).length > 1;
}

/** Returns -1 for a table without a header. */
function findHeaderIndex(rows: readonly Row[], firstCandidate: Row, middleCandidate: Row): number {
  const findAbove = (row: Row, predicate: (row: Row) => boolean) =>
    rows.slice(0, rows.indexOf(row)).findLastIndex(predicate);
  const indexesByPreference = [
    findAbove(firstCandidate, hasMeasureLabel),
    // The first candidate may be a dated total above the header.
    findAbove(middleCandidate, hasMeasureLabel),
    findAbove(firstCandidate, hasOnlyWords),
  ];
  return indexesByPreference.find((index) => index >= 0) ?? -1;
}

function findEic(text: string): string | undefined {
  return EIC_PATTERN.exec(text)?.[0].toUpperCase();
}

/** The EIC code is the only datum taken from above the table, which also names the customer. */
function findMeterEic(
  preamble: readonly Row[],
  dataRows: readonly Row[],
  sampleRow: Row,
): string | null {
  const eicIndex = sampleRow.findIndex((cell) => EIC_PATTERN.test(cell));
  if (eicIndex < 0) return findEic(preamble.flat().join(' ')) ?? null;
  const eics = [...new Set(dataRows.flatMap((row) => findEic(row[eicIndex] ?? '') ?? []))];
  if (eics.length > 1) throw new AppError('ambiguous-columns', `table holds ${eics.length} meters`);
  return eics[0] ?? null;
}

function createMissingTableError(rows: readonly Row[]): AppError {
  const isMonthlyRow = (row: Row) => {
    const monthIndex = row.findIndex((cell) => MONTH_PATTERN.test(cell));
    return (
      monthIndex >= 0 && row.some((cell, index) => index !== monthIndex && isNumericCell(cell))
    );
  };
  return rows.some(isMonthlyRow)
    ? new AppError('too-coarse', 'rows are months or years')
    : new AppError('no-readings', 'no row has both a date and a number');
}

/** True for a row without a time that introduces another meter's table or a production table. */
export function startsOtherTable(row: Row, { meterEic, valueIndex }: Table): boolean {
  const eic = findEic(row.join(' '));
  const isOtherMeter = meterEic !== null && eic !== undefined && eic !== meterEic;
  return isOtherMeter || classifyDirection(row[valueIndex] ?? '') === 'excluded';
}

/** Locates the table and its columns by content, whichever portal or spreadsheet wrote `rows`. */
export function findTable({ rows, delimiter }: SplitText): Table {
  const candidateRows = collectSample(rows);
  // A line above the header may have a date and a number too; the middle candidate is table data.
  const middleRow = candidateRows[Math.floor(candidateRows.length / 2)];
  if (!middleRow) throw createMissingTableError(rows);

  const firstReadingRow =
    candidateRows.find((row) => findDateIndex(row) === findDateIndex(middleRow)) ?? middleRow;
  const headerIndex = findHeaderIndex(rows, firstReadingRow, middleRow);
  const header = rows[headerIndex] ?? null;
  const firstDataIndex = header ? headerIndex + 1 : rows.findIndex(hasDate);
  const preamble = rows.slice(0, header ? headerIndex : firstDataIndex);
  const dataRows = rows.slice(firstDataIndex);
  const sample = collectSample(dataRows);

  const timeColumns = findTimeColumns(dataRows, sample, header);
  if (!timeColumns) throw createMissingTableError(rows);
  if (
    INTERVAL_END_LABEL_PATTERN.test(header?.[timeColumns.timeIndex ?? timeColumns.dateIndex] ?? '')
  ) {
    throw new AppError('ambiguous-columns', "table has each interval's end but not its start");
  }
  const valueIndex = findValueIndex({ preamble, header, sample });
  return {
    delimiter,
    header,
    dataRows,
    firstLineNumber: firstDataIndex + 1,
    timeColumns,
    valueIndex,
    unitFactor: getUnitFactor(header?.[valueIndex] ?? ''),
    meterEic: findMeterEic(rows.slice(0, firstDataIndex), dataRows, middleRow),
  };
}
