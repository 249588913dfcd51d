const PLAIN_DECIMAL_PATTERN = /^\d{1,9}([.,]\d+)?$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const MAX_DECIMAL_LENGTH = 40;
/** Digit groups are recognised only next to a different decimal mark: `1,234` is 1.234. */
const GROUPED_PATTERN = /^[+-]?\d{1,3}((\.\d{3})+,|(,\d{3})+\.)\d+$/;

/** Parses a number written with a decimal comma or point. Returns `NaN` for any other text. */
export function parseDecimal(text: string): number {
  // Nearly every cell of a file takes this path, which is several times cheaper than the rest.
  if (PLAIN_DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const compact = text
    .trim()
    .replace('−', '-')
    .replace(/\s(?=\d{3}\b)/g, '');
  if (compact.length > MAX_DECIMAL_LENGTH) return NaN;
  const ungrouped = GROUPED_PATTERN.test(compact)
    ? compact.replace(/[.,](?=.*[.,])/g, '')
    : compact;
  const normalized = ungrouped.replace(',', '.');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : NaN;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function averageBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return sumBy(items, getValue) / items.length;
}

/** Returns the first item with the smallest value, or undefined when `items` is empty. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  return findMinBy(items, (item) => -getValue(item));
}
