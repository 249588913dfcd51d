import type { CalendarDay } from '@/types/time';

import { addDays } from './calendar-day';

const FIXED_HOLIDAYS = [
  '01-01',
  '02-24',
  '05-01',
  '06-23',
  '06-24',
  '08-20',
  '12-24',
  '12-25',
  '12-26',
];
const DAYS_FROM_EASTER = { goodFriday: -2, easterSunday: 0, pentecost: 49 };

/** Gregorian computus: the first Sunday after the ecclesiastical full moon of spring. */
function getEasterSunday(year: number): CalendarDay {
  const metonicYear = year % 19;
  const century = Math.floor(year / 100);
  const centuryShift = century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const moonDays = (19 * metonicYear + 15 + centuryShift) % 30;
  const isShortened = moonDays === 29 || (moonDays === 28 && metonicYear > 10);
  const fullMoon = addDays(`${year}-03-21`, isShortened ? moonDays - 1 : moonDays);
  return addDays(fullMoon, 7 - new Date(fullMoon).getUTCDay());
}

export function listPublicHolidays(year: number): CalendarDay[] {
  const easterSunday = getEasterSunday(year);
  return [
    ...FIXED_HOLIDAYS.map((monthAndDay) => `${year}-${monthAndDay}`),
    ...Object.values(DAYS_FROM_EASTER).map((dayCount) => addDays(easterSunday, dayCount)),
  ];
}
