import * as fc from 'fast-check';

import { listPublicHolidays } from '@/lib/core/time/holidays';
import { countHours, HOUR_MS } from '@/lib/core/time/range';
import {
  getCalendarDay,
  getDayRange,
  getTrailingMonths,
  listMonths,
  listWallHours,
} from '@/lib/core/time/tallinn-calendar';
import { findInstants, toWallTime } from '@/lib/core/time/tallinn-zone';
import { getTallinnParts } from '@/test/support/consumption-csv';

test('the tests run in a zone other than Tallinn', () => {
  expect(new Date('2027-01-01T00:00:00Z').getTimezoneOffset()).not.toBe(-120);
});

test('wall time agrees with the time zone database', () => {
  const epochHours = fc.integer({
    min: Date.UTC(2000, 0) / HOUR_MS,
    max: Date.UTC(2040, 0) / HOUR_MS,
  });
  const property = fc.property(epochHours, (epochHour) => {
    const { year, month, day, hour } = getTallinnParts(epochHour * HOUR_MS);
    expect(new Date(toWallTime(epochHour * HOUR_MS)).toISOString()).toContain(
      `${year}-${month}-${day}T${hour}`,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('every hour of a year gets its clock hour, across both clock changes', () => {
  const range = getDayRange('2026-01-01', '2026-12-31');
  const actual = listWallHours(range).map((wallHour) => wallHour % 24);
  expect(actual).toEqual(
    actual.map((_, index) => Number(getTallinnParts(range.from + index * HOUR_MS).hour)),
  );
});

test.each([
  ['2026-03-29', 23],
  ['2026-06-15', 24],
  ['2026-10-25', 25],
])('%s has %i hours', (day, hourCount) => {
  expect(countHours(getDayRange(day))).toBe(hourCount);
});

test("spring's 03:00 does not exist", () => {
  expect(findInstants(Date.UTC(2026, 2, 29, 3))).toEqual([]);
});

test("autumn's 03:00 occurs twice, summer time first", () => {
  expect(findInstants(Date.UTC(2026, 9, 25, 3))).toEqual([
    Date.UTC(2026, 9, 25, 0),
    Date.UTC(2026, 9, 25, 1),
  ]);
});

test("the day changes at Tallinn's midnight", () => {
  expect(getCalendarDay(Date.parse('2026-12-31T21:59:59Z'))).toBe('2026-12-31');
  expect(getCalendarDay(Date.parse('2026-12-31T22:00:00Z'))).toBe('2027-01-01');
});

test.each([
  ['2027-01-01T00:00+02:00', 3, '2026-10-01T00:00+03:00'],
  ['2026-05-31T06:00+03:00', 3, '2026-02-28T06:00+02:00'],
  ['2026-06-29T03:00+03:00', 3, '2026-03-29T04:00+03:00'],
])('from %s, %i months back is %s', (end, monthCount, expectedStart) => {
  expect(getTrailingMonths(Date.parse(end), monthCount).from).toBe(Date.parse(expectedStart));
});

test('October is 31 days and an hour long', () => {
  expect(listMonths(getDayRange('2026-10-15', '2026-11-15')).map(countHours)).toEqual([745, 720]);
});

test.each([
  [2024, ['2024-03-29', '2024-03-31', '2024-05-19']],
  [2025, ['2025-04-18', '2025-04-20', '2025-06-08']],
  [2027, ['2027-03-26', '2027-03-28', '2027-05-16']],
  [2049, ['2049-04-16', '2049-04-18', '2049-06-06']],
])('the movable holidays of %i follow Easter', (year, expectedDays) => {
  expect(listPublicHolidays(year)).toEqual(expect.arrayContaining(expectedDays));
});
