import { AppError } from '../errors';
import { DAY_MS } from '../time/range';

/** How to read `01/02/2026`. Dates with other separators are never month-first. */
export type SlashOrder = 'day-first' | 'month-first';

const MONTH_NAME = '[a-zäа-я\\uFFFD]{3,9}';
const YEAR = '(?:\\d{4}|\\d\\d)';
const DATE_PREFIX_PATTERN = new RegExp(
  `^\\s*(?:\\d{4}[-./]\\d\\d?[-./]\\d\\d?` +
    `|\\d\\d?[-./] ?\\d\\d?[-./] ?${YEAR}` +
    `|\\d\\d?[-. ]{1,2}${MONTH_NAME}[-. ]{1,2}${YEAR}` +
    `|${MONTH_NAME}\\.? \\d\\d?,? \\d{4})(?!\\d)`,
  'i',
);
/** English, Estonian and Russian, January first. */
const MONTH_PATTERNS = [
  /^(jaa?n|янв)/i,
  /^(feb|veebr|фев)/i,
  /^(m.r|мар)/i,
  /^(apr|апр)/i,
  /^(ma[iy]|ма[йя])/i,
  /^(juu?n|июн)/i,
  /^(juu?l|июл)/i,
  /^(aug|авг)/i,
  /^(sep|сен)/i,
  /^(o[ck]t|окт)/i,
  /^(nov|ноя)/i,
  /^(de[ct]|дек)/i,
];
const YEAR_LIMITS = { min: 1990, max: 2199 };

/** Returns the date that `text` starts with, as written. */
export function findDatePrefix(text: string): string | undefined {
  return DATE_PREFIX_PATTERN.exec(text)?.[0];
}

function orderDateParts(dateText: string, slashOrder: SlashOrder) {
  const [first = '', second = '', third = ''] = dateText.trim().split(/[-./, ]+/);
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third };
  const isMonthFirst =
    /^\D/.test(first) || (slashOrder === 'month-first' && dateText.includes('/'));
  return isMonthFirst
    ? { year: third, month: first, day: second }
    : { year: third, month: second, day: first };
}

/** Returns the epoch day of a result of `findDatePrefix`, or `NaN` when no such date exists. */
export function parseDate(dateText: string, slashOrder: SlashOrder): number {
  const parts = orderDateParts(dateText, slashOrder);
  const year = Number(parts.year.padStart(4, '20'));
  const monthIndex = /^\d/.test(parts.month)
    ? Number(parts.month) - 1
    : MONTH_PATTERNS.findIndex((pattern) => pattern.test(parts.month));
  const date = new Date(Date.UTC(year, monthIndex, Number(parts.day)));
  const isValid =
    date.getUTCMonth() === monthIndex && year >= YEAR_LIMITS.min && year <= YEAR_LIMITS.max;
  return isValid ? date.getTime() / DAY_MS : NaN;
}

/** Scores an order by the dates that it makes valid and the days that it makes consecutive. */
function scoreSlashOrder(dateTexts: readonly string[], slashOrder: SlashOrder): number {
  const days = dateTexts.map((text) => parseDate(text, slashOrder)).filter(Number.isFinite);
  const daySet = new Set(days);
  return days.length + days.filter((day) => daySet.has(day + 1)).length;
}

/** Decides the order from all of a file's timestamps, and throws when they fit both equally. */
export function detectSlashOrder(timestampTexts: readonly string[]): SlashOrder {
  const dateTexts = [...new Set(timestampTexts.flatMap((text) => findDatePrefix(text) ?? []))];
  const dayFirstScore = scoreSlashOrder(dateTexts, 'day-first');
  const monthFirstScore = scoreSlashOrder(dateTexts, 'month-first');
  if (monthFirstScore > dayFirstScore) return 'month-first';

  const dependsOnOrder = (text: string) =>
    !Object.is(parseDate(text, 'day-first'), parseDate(text, 'month-first'));
  if (monthFirstScore === dayFirstScore && dateTexts.some(dependsOnOrder)) {
    throw new AppError('ambiguous-dates', 'dates fit both day/month and month/day order');
  }
  return 'day-first';
}
