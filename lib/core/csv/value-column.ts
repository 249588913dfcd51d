import { AppError } from '../errors';
import type { Row } from './split-rows';
import { isNumericCell, parseValue } from './value-text';
import {
  CONSUMPTION_PATTERN,
  OTHER_MEASURE_PATTERN,
  PRODUCTION_PATTERN,
  QUANTITY_PATTERN,
} from './vocabulary';

type ColumnKind = 'consumption' | 'quantity' | 'unrecognized' | 'excluded';

interface TableHead {
  /** The rows above the header. */
  preamble: readonly Row[];
  header: Row | null;
  sample: readonly Row[];
}

/** Cyrillic saved in a Windows code page. Such a label could as well mean production. */
const UNDECODABLE_PATTERN = /[\uFFFD?]{4}/;

export function classifyDirection(label: string): 'consumption' | 'excluded' | null {
  const consumptionAt = label.search(CONSUMPTION_PATTERN);
  const productionAt = label.search(PRODUCTION_PATTERN);
  if (consumptionAt < 0) return productionAt < 0 ? null : 'excluded';
  // In "Consumption export" and "Production for own consumption" the first term is the subject.
  return productionAt >= 0 && productionAt < consumptionAt ? 'excluded' : 'consumption';
}

/** Resolves a neutral header such as `Kogus (kWh)` from the labels above the table. */
function classifyByPreamble(preamble: readonly Row[], columnIndex: number): ColumnKind {
  // A cell with a digit is an address, a code or a date, never a data type.
  const listDirections = (cells: readonly string[]) =>
    cells.filter((cell) => !/\d/.test(cell)).flatMap((cell) => classifyDirection(cell) ?? []);
  const columnDirection = listDirections(preamble.map((row) => row[columnIndex] ?? '')).at(-1);
  if (columnDirection) return columnDirection;
  // In a title, "export" and "generated" describe the file, not the direction of the energy.
  const fileDirections = listDirections(
    preamble.flat().filter((cell) => !/export|generated|генерир/i.test(cell)),
  );
  return fileDirections.length > 0 && !fileDirections.includes('consumption')
    ? 'excluded'
    : 'quantity';
}

function classifyColumn({ preamble, header, sample }: TableHead, columnIndex: number): ColumnKind {
  const cells = sample
    .map((row) => row[columnIndex] ?? '')
    .filter((cell) => parseValue(cell) !== null);
  const label = header?.[columnIndex]?.trim() ?? '';
  const isNumeric = cells.filter(isNumericCell).length * 2 >= cells.length;
  if (!isNumeric || (cells.length === 0 && label === '')) return 'excluded';
  if (OTHER_MEASURE_PATTERN.test(label)) return 'excluded';

  // An anonymised export has `N/A` for its label, which says as little as having no header.
  if (/^n\/a$/i.test(label)) return classifyByPreamble(preamble, columnIndex);

  const direction = classifyDirection(label);
  if (direction) return direction;
  if (header && (!QUANTITY_PATTERN.test(label) || UNDECODABLE_PATTERN.test(label))) {
    return 'unrecognized';
  }
  return classifyByPreamble(preamble, columnIndex);
}

/** Returns the index of the one consumption column, and throws rather than guess between several. */
export function findValueIndex(head: TableHead): number {
  const columnCount = Math.max(...head.sample.map((row) => row.length));
  const kinds = Array.from({ length: columnCount }, (_, index) => classifyColumn(head, index));
  const bestKind = kinds.includes('consumption') ? 'consumption' : 'quantity';
  const valueIndex = kinds.indexOf(bestKind);
  if (valueIndex >= 0 && valueIndex === kinds.lastIndexOf(bestKind)) return valueIndex;

  const isAmbiguous = valueIndex >= 0 || UNDECODABLE_PATTERN.test(head.header?.join() ?? '');
  throw new AppError(
    isAmbiguous ? 'ambiguous-columns' : 'not-consumption',
    `column kinds are [${kinds.join(', ')}]`,
  );
}
