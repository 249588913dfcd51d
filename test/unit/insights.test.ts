import { buildRiskReport, getRiskPriceRange } from '@/lib/core/comparison/risk';
import { buildUsageReport } from '@/lib/core/comparison/usage-report';
import { DEFAULT_SETTINGS } from '@/lib/core/settings';
import { getCalendarYear, getDayRange } from '@/lib/core/time/tallinn-calendar';
import { generateSeries } from '@/test/fakes/generated-data';
import {
  buildConstantSeries,
  buildFixedTariff,
  buildPackage,
  buildSeries,
  buildSpotTariff,
} from '@/test/support/builders';

describe('the risk report', () => {
  const offers = [
    buildPackage('spot', buildSpotTariff(0)),
    buildPackage('fixed', buildFixedTariff(10), { monthlyFeeEur: 1 }),
    buildPackage('high-fee', buildFixedTariff(9.9), { monthlyFeeEur: 5 }),
  ];
  const june = buildConstantSeries('2025-06-01', '2025-06-30', 1);

  function buildRisk(consumption, getPrice, riskOffers = offers) {
    const prices = generateSeries(getRiskPriceRange(consumption), getPrice);
    return buildRiskReport(consumption, prices, riskOffers, { ...DEFAULT_SETTINGS, vatPct: 0 });
  }

  test("720 kWh is priced at each earlier year's level, against the best fixed offer with fees", () => {
    const report = buildRisk(
      june,
      (instant) => ({ 2022: 200, 2023: 100, 2024: 50 })[getCalendarYear(instant)] ?? NaN,
    );
    expect(report).toMatchObject({
      worstYear: { year: 2022 },
      spotWinCount: 2,
      fixed: { offer: { id: 'fixed' } },
    });
    expect(report.years).toEqual([
      { year: 2022, spotEur: 144, fixedEur: 73 },
      { year: 2023, spotEur: 72, fixedEur: 73 },
      { year: 2024, spotEur: 36, fixedEur: 73 },
    ]);
  });

  test('weekdays match in every year, for a period that crosses New Year', () => {
    const isSunday = (instant) => new Date(instant).getUTCDay() === 0;
    const sundays = generateSeries(getDayRange('2025-03-04', '2026-03-03'), (instant) =>
      Number(isSunday(instant)),
    );
    const report = buildRisk(sundays, (instant) => (isSunday(instant) ? 1000 : 0));
    expect(report.years.map(({ spotEur }) => spotEur)).toEqual(new Array(4).fill(52 * 24));
  });

  test('a year without prices is named and left out', () => {
    const report = buildRisk(june, (instant) => (getCalendarYear(instant) === 2023 ? NaN : 50));
    expect(report).toMatchObject({ years: [{ year: 2022 }, { year: 2024 }], missingYears: [2023] });
  });

  test('there is none without a fixed offer', () => {
    expect(buildRisk(june, () => 50, offers.slice(0, 1))).toBeNull();
  });

  test('there is none for readings from 2022', () => {
    expect(buildRisk(buildConstantSeries('2022-06-01', '2022-06-30', 1), () => 50)).toBeNull();
  });
});

describe('the usage report for 3 kWh at 06:00 and 1 kWh at 07:00 on a Monday', () => {
  const buildUsage = (prices) =>
    buildUsageReport(
      buildSeries('2026-06-15T06:00+03:00', [3, 1]),
      buildSeries('2026-06-15T06:00+03:00', prices),
      DEFAULT_SETTINGS,
    );

  test('a quarter is used by day', () => {
    expect(buildUsage([50, 150])).toMatchObject({
      months: [{ month: '2026-06', kWh: 4 }],
      daySharePct: 25,
      nightSharePct: 75,
    });
  });

  test('the average day is indexed by the Tallinn hour', () => {
    expect(buildUsage([50, 150]).averageDay.slice(5, 9)).toEqual([NaN, 3, 1, NaN]);
  });

  test.each([
    [[50, 150], 'cheaper', 25],
    [[150, 50], 'costlier', 25],
    [[80, 80], 'equal', 0],
  ])('at prices %j the timing is %s by %i%%', (prices, direction, differencePct) => {
    expect(buildUsage(prices).timing).toEqual({
      direction,
      differencePct: expect.closeTo(differencePct, 8),
    });
  });

  test('without prices it has consumption but no timing', () => {
    expect(buildUsage([NaN, NaN])).toMatchObject({ kWh: 4, timing: null });
  });
});
