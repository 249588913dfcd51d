import * as fc from 'fast-check';

import { toHourlyPrices } from '@/lib/core/prices/hourly-prices';
import { backtestOffer, findMostExpensiveMonth, rankOffers } from '@/lib/core/pricing/backtest';
import { summarizeConsumption, summarizeUsage } from '@/lib/core/pricing/usage';
import { DEFAULT_SETTINGS } from '@/lib/core/settings';
import { HOUR_MS, QUARTER_MS } from '@/lib/core/time/range';
import {
  buildConstantSeries,
  buildFixedTariff,
  buildPackage,
  buildSeries,
  buildSpotTariff,
} from '@/test/support/builders';
import { getTallinnParts } from '@/test/support/consumption-csv';

/** A Monday. The first hour is night and the following ones are day. */
const MONDAY_06 = '2026-06-15T06:00+03:00';

function summarizeHours(kWhValues, priceValues) {
  return summarizeUsage(
    buildSeries(MONDAY_06, kWhValues),
    buildSeries(MONDAY_06, priceValues),
    DEFAULT_SETTINGS,
  );
}

describe('10 kWh at night at €50/MWh and 20 kWh by day at €100/MWh, with 24% VAT', () => {
  const usage = summarizeHours([10, 20], [50, 100]);

  test.each([
    ['spot, margin without VAT', buildSpotTariff(1), (2.5 + 0.3) * 1.24],
    ['spot, margin with VAT', buildSpotTariff(1, true), 2.5 * 1.24 + 0.3],
    ['fixed without VAT', buildFixedTariff(10, false), 3 * 1.24],
    ['fixed with VAT', buildFixedTariff(10), 3],
    [
      'day/night',
      { type: 'daynight', dayCents: 12, nightCents: 8, pricesIncludeVat: true },
      2.4 + 0.8,
    ],
    [
      'a quarter fixed',
      { type: 'mixed', fixedCents: 10, marginCents: 1, fixedShare: 0.25, pricesIncludeVat: false },
      (0.25 * 3 + 0.75 * 2.8) * 1.24,
    ],
  ])('%s', (_name, tariff, expectedEur) => {
    expect(backtestOffer(buildPackage('offer', tariff), usage, 24).totalEur).toBeCloseTo(
      expectedEur,
      10,
    );
  });

  test('the effective price is the total divided by the kWh', () => {
    expect(
      backtestOffer(buildPackage('spot', buildSpotTariff(0)), usage, 20).effectiveCents,
    ).toBeCloseTo(10, 10);
  });
});

test('a negative spot price gives a negative cost', () => {
  const result = backtestOffer(
    buildPackage('spot', buildSpotTariff(0)),
    summarizeHours([10], [-50]),
    24,
  );
  expect(result.totalEur).toBeCloseTo(-0.62, 10);
});

test('an hour without a reading or a price is left out for a fixed package too', () => {
  const usage = summarizeHours([1, NaN, 4], [50, 50, NaN]);
  expect(usage.coveragePct).toBe(33.3);
  expect(
    backtestOffer(buildPackage('fixed', buildFixedTariff(10)), usage, 24).totalEur,
  ).toBeCloseTo(0.1, 10);
});

test('there is no ranking without a priced hour', () => {
  expect(
    rankOffers([buildPackage('fixed', buildFixedTariff(10))], summarizeHours([1], [NaN]), 24),
  ).toEqual([]);
});

describe('1 kWh an hour for all of May and half of June, at 10 c/kWh and €2 a month without VAT', () => {
  const usage = summarizeConsumption(
    buildConstantSeries('2026-05-01', '2026-06-15', 1),
    DEFAULT_SETTINGS,
  );
  const result = backtestOffer(
    buildPackage('fixed', buildFixedTariff(10, false), { monthlyFeeEur: 2 }),
    usage,
    25,
  );

  test('fees cover 1.5 months and stay out of the total', () => {
    expect(result).toMatchObject({ totalEur: 138, feesEur: 3.75, totalWithFeesEur: 141.75 });
  });

  test('the monthly average divides by the covered months', () => {
    expect(result.eurPerMonth).toBe(92);
  });

  test('each month has its kWh, cost and price', () => {
    expect(result.monthly).toEqual([
      { month: '2026-05', kWh: 744, eur: 93, effectiveCents: 12.5, isPartial: false },
      { month: '2026-06', kWh: 360, eur: 45, effectiveCents: 12.5, isPartial: true },
    ]);
  });

  test('May is the most expensive month', () => {
    expect(findMostExpensiveMonth(result).month).toBe('2026-05');
  });
});

test.each([
  ['the default schedule', {}, 5 * 15],
  ['all seven days', { dayWeekdaysOnly: false }, 7 * 15],
  ['08:00 to 24:00', { dayStart: 8, dayEnd: 24 }, 5 * 16],
  ['23 and 24 June as night', { holidaysAreNight: true }, 3 * 15],
])('midsummer week under %s', (_name, schedule, dayHourCount) => {
  const usage = summarizeConsumption(buildConstantSeries('2026-06-22', '2026-06-28', 1), {
    ...DEFAULT_SETTINGS,
    ...schedule,
  });
  expect(usage.dayKWh).toBe(dayHourCount);
});

test('the day share equals an hour-by-hour count on the Tallinn clock', () => {
  const schedule = { ...DEFAULT_SETTINGS, dayWeekdaysOnly: false };
  const property = fc.property(
    fc.constantFrom('2026-03-28T00:00Z', '2026-10-24T00:00Z'),
    fc.array(fc.nat(9), { minLength: 72 }),
    (start, values) => {
      const series = buildSeries(start, values);
      const dayValues = values.filter((_, index) => {
        const hour = Number(getTallinnParts(series.from + index * HOUR_MS).hour);
        return hour >= 7 && hour < 22;
      });
      expect(summarizeConsumption(series, schedule).dayKWh).toBe(
        dayValues.reduce((sum, kWh) => sum + kWh, 0),
      );
    },
  );
  fc.assert(property, { seed: 4, numRuns: 50 });
});

describe('hourly prices', () => {
  const hour = buildSeries(MONDAY_06, [NaN]);
  const quarters = [10, 20, 30, 60].map((eurPerMWh, index) => ({
    periodStart: hour.from + index * QUARTER_MS,
    eurPerMWh,
    resolutionMin: 15,
  }));

  test('an hour is the mean of its four quarters', () => {
    expect(toHourlyPrices(quarters, hour).values).toEqual([30]);
  });

  test('an hour with three quarters has no price', () => {
    expect(toHourlyPrices(quarters.slice(1), hour).values).toEqual([NaN]);
  });
});
