import { MINUTES_PER_DAY } from '../time/range';

export interface TimeOfDay {
  /** From the date's midnight: on Tallinn's clock, or in UTC when `hasOffset` is true. */
  minutes: number;
  hasOffset: boolean;
  /** Written as 24:00, which can only end an interval. */
  isEndOfDay: boolean;
}

const CLOCK = '(\\d\\d?)(?:[:.]([0-5]?\\d))?(?:[:.]([0-5]\\d(?:\\.\\d+)?))?';
const MERIDIEM = '(?:([ap])\\.?m\\.?)?';
const ZONE = '(z|utc|gmt)?(?:([+-])(\\d\\d?):?(\\d\\d)?)?';
const TIME_PATTERN = new RegExp(`^[t,]? ?${CLOCK} ?${MERIDIEM} ?${ZONE}$`);

export function startsWithTime(text: string): boolean {
  return /^\s*\d\d?:\d\d/.test(text);
}

/** Parses what follows the date in a timestamp. Spreadsheets write midnight as no time at all. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const normalized = text.replace(/\s+/g, ' ').trim().replace(/,$/, '').toLowerCase();
  if (normalized === '') return { minutes: 0, hasOffset: false, isEndOfDay: false };
  const match = TIME_PATTERN.exec(normalized);
  if (!match) return null;

  const [
    ,
    hours,
    minutes = 0,
    seconds = 0,
    meridiem,
    zoneName,
    sign,
    offsetHours = 0,
    offsetMinutes = 0,
  ] = match;
  const hourOfDay = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  // Rounding restores times that a spreadsheet's floating-point dates turned into 00:59:59.
  const clockMinutes = hourOfDay * 60 + Number(minutes) + Math.round(Number(seconds) / 60);
  if (clockMinutes > MINUTES_PER_DAY) return null;

  const offset = (Number(offsetHours) * 60 + Number(offsetMinutes)) * (sign === '-' ? -1 : 1);
  return {
    minutes: clockMinutes - offset,
    hasOffset: Boolean(zoneName ?? sign),
    isEndOfDay: hourOfDay === 24,
  };
}
