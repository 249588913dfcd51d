import { parseDecimal } from '../numbers';

/** A re-save with another delimiter pads cells with commas. */
const SUFFIX_PATTERN = /(kwh|квт.?ч)?,{0,20}$/i;

/** Returns null for an empty cell and `NaN` for an unreadable one. */
export function parseValue(cell: string): number | null {
  const value = parseDecimal(cell);
  if (!Number.isNaN(value)) return value;
  const text = cell.trim().replace(SUFFIX_PATTERN, '');
  return text === '' ? null : parseDecimal(text);
}

export function isNumericCell(cell: string): boolean {
  return Number.isFinite(parseValue(cell));
}
