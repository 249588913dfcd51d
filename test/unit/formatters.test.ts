import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { getLocalizer } from '@/lib/i18n/localizer';
import { formatOfferTitle } from '@/lib/i18n/offer-descriptions';
import { buildCurrentPackage, buildSeries, normalizeSpaces } from '@/test/support/builders';

const english = getLocalizer('en');

test.each([
  ['en', '−€12,345.60'],
  ['et', '−12 345,60 €'],
  ['ru', '−12 345,60 €'],
])('%s writes an amount as %s', (language, expected) => {
  expect(normalizeSpaces(getLocalizer(language).formatEur(-12345.6))).toBe(expected);
});

test.each([-0.004, -0])('%d has no minus sign', (value) => {
  expect([english.formatEur(value), normalizeSpaces(english.formatCents(value))]).toEqual([
    '€0.00',
    '0.00 c/kWh',
  ]);
});

test('a missing price is not shown as zero', () => {
  expect(english.formatCents(NaN)).toBe('Not available');
});

test.each([
  [1, '1 день'],
  [3, '3 дня'],
  [11, '11 дней'],
  [21, '21 день'],
  [0, '0 дней'],
])('Russian counts %i days as %s', (count, expected) => {
  expect(normalizeSpaces(getLocalizer('ru').t('units.days', { count }))).toBe(expected);
});

test.each([
  ['en', '1 Oct 2026 – 31 Dec 2026'],
  ['et', '01.10.2026 – 31.12.2026'],
  ['ru', '01.10.2026 – 31.12.2026'],
])('%s writes a range by its first and last day', (language, expected) => {
  expect(
    normalizeSpaces(getLocalizer(language).formatDayRange(getDayRange('2026-10-01', '2026-12-31'))),
  ).toBe(expected);
});

test("both of autumn's repeated hours read 03:00–04:00", () => {
  const hours = ['2026-10-25T00:00Z', '2026-10-25T01:00Z'].map((start) => buildSeries(start, [0]));
  expect(hours.map(english.formatTimeRange)).toEqual(['03:00–04:00', '03:00–04:00']);
});

test("a placeholder in the user's own text stays text", () => {
  expect(
    formatOfferTitle(english, buildCurrentPackage({ supplier: '%{name} $&', name: '<b>x</b>' })),
  ).toBe('%{name} $& “<b>x</b>”');
});
