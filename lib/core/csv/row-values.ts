import { AppError } from '../errors';
import type { Row } from './split-rows';
import type { Table } from './table';
import { parseValue } from './value-text';

function isInteger(cell = ''): boolean {
  return /^\s*-?\d+$/.test(cell);
}

/** In a comma-separated file, an unquoted decimal comma splits a number and lengthens its row. */
function rejoinDecimal(row: Row, valueIndex: number): string {
  const [whole = '', fraction, following] = row.slice(valueIndex);
  if (!isInteger(whole) || !isInteger(fraction)) return whole;
  if (isInteger(row[valueIndex - 1]) || isInteger(following)) {
    throw new AppError(
      'ambiguous-columns',
      'unquoted decimal commas split adjacent number columns',
    );
  }
  return `${whole},${fraction}`;
}

/** Returns a function that gives a row's kWh: null for an empty cell, `NaN` for an unreadable one. */
export function createValueReader({
  delimiter,
  header,
  valueIndex,
  unitFactor,
}: Table): (row: Row) => number | null {
  const maxCellCount =
    header && delimiter === ','
      ? header.findLastIndex((label) => label.trim() !== '') + 1
      : Infinity;
  // Readings have about three decimals, so most cells repeat an earlier one.
  const kWhByText = new Map<string, number>();

  return (row) => {
    const text =
      row.length > maxCellCount && row[maxCellCount]
        ? rejoinDecimal(row, valueIndex)
        : (row[valueIndex] ?? '');
    const cachedKWh = kWhByText.get(text);
    if (cachedKWh !== undefined) return cachedKWh;
    const value = parseValue(text);
    if (value === null) return null;
    const kWh = value * unitFactor;
    kWhByText.set(text, kWh);
    return kWh;
  };
}
