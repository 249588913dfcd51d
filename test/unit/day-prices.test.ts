import { getAxisScale } from '@/lib/charts/axis-scale';
import { findCheapestWindow } from '@/lib/core/prices/cheapest-window';
import { buildDayPrices } from '@/lib/core/prices/day-prices';
import { HOUR_MS, QUARTER_MS } from '@/lib/core/time/range';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { generatePrices } from '@/test/fakes/generated-data';
import { buildFixedTariff, buildSpotTariff } from '@/test/support/builders';

function buildDay({ day = '2027-01-13', pricesByHour = {}, ...display } = {}) {
  const range = getDayRange(day);
  const prices = generatePrices(
    range,
    (instant) => pricesByHour[Math.floor((instant - range.from) / HOUR_MS)] ?? 100,
  );
  return buildDayPrices(prices, day, { tariff: null, vatPct: 24, resolution: 'hour', ...display });
}

describe("a day's prices", () => {
  test.each([
    ['no package', null, 12.4],
    ['a fixed package', buildFixedTariff(20), 12.4],
    ['a 1 c margin without VAT', buildSpotTariff(1), 13.64],
    ['a 1 c margin with VAT', buildSpotTariff(1, true), 13.4],
  ])('€100/MWh with %s', (_name, tariff, expectedCents) => {
    expect(buildDay({ tariff }).slots[0].cents).toBeCloseTo(expectedCents, 10);
  });

  test.each([
    ['2026-03-29', 'hour', 23],
    ['2026-10-25', 'hour', 25],
    ['2026-10-25', 'quarter', 100],
    ['2024-06-01', 'quarter', 96],
  ])('%s by %s has %i slots', (day, resolution, slotCount) => {
    expect(buildDay({ day, resolution })).toMatchObject({
      isComplete: true,
      slots: { length: slotCount },
    });
  });

  test('a missing hour stays out of the minimum and the average', () => {
    const day = buildDay({ vatPct: 0, pricesByHour: { 3: NaN, 4: -130 } });
    expect(day).toMatchObject({ isComplete: false, minCents: -13, averageCents: 9, maxCents: 10 });
  });

  test('a spike does not make the ordinary hours cheap', () => {
    const levels = buildDay({ pricesByHour: { 0: 20, 1: 4000 } }).slots.map((slot) => slot.level);
    expect(levels).toEqual(['cheap', 'expensive', ...new Array(22).fill('normal')]);
  });
});

describe('the cheapest window', () => {
  const start = Date.parse('2027-01-13T21:00+02:00');
  const buildSlots = (centValues, stepMs = HOUR_MS) =>
    centValues.map((cents, index) => ({
      from: start + index * stepMs,
      to: start + (index + 1) * stepMs,
      cents,
    }));

  test('crosses midnight and states the saving against starting now', () => {
    expect(findCheapestWindow(buildSlots([10, 8, 2, 4, 9]), 2, start + 1)).toEqual({
      from: Date.parse('2027-01-13T23:00+02:00'),
      to: Date.parse('2027-01-14T01:00+02:00'),
      averageCents: 3,
      savingCents: 6,
      startsNow: false,
    });
  });

  test('ignores hours that have passed', () => {
    expect(findCheapestWindow(buildSlots([1, 5, 7]), 1, start + HOUR_MS)).toMatchObject({
      averageCents: 5,
      startsNow: true,
    });
  });

  test('never includes an hour without a price', () => {
    expect(findCheapestWindow(buildSlots([1, NaN, 6, 8]), 2, start)).toMatchObject({
      averageCents: 7,
      savingCents: null,
    });
  });

  test('can start on a quarter', () => {
    expect(findCheapestWindow(buildSlots([9, 1, 1, 1, 1, 9], QUARTER_MS), 1, start).from).toBe(
      start + QUARTER_MS,
    );
  });

  test('is absent when too few hours remain', () => {
    expect(findCheapestWindow(buildSlots([1, 2]), 3, start)).toBeNull();
  });
});

test.each([
  [
    [6, 21],
    [30, 20, 10, 0],
  ],
  [
    [-3, 496],
    [600, 400, 200, 0, -200],
  ],
  [
    [-4, -1],
    [1, 0, -1, -2, -3, -4],
  ],
  [
    [0, NaN],
    [1, 0],
  ],
])('the chart axis for %j is %j', (values, expectedTicks) => {
  expect(getAxisScale(values).ticks).toEqual(expectedTicks);
});
