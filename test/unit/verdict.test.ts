import { analyzePeriod } from '@/lib/core/comparison/analysis';
import { buildReport } from '@/lib/core/comparison/report';
import { DEFAULT_SETTINGS } from '@/lib/core/settings';
import { containsInstant } from '@/lib/core/time/range';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { getLocalizer } from '@/lib/i18n/localizer';
import { listVerdictNotes } from '@/lib/i18n/verdict-messages';
import { generateSeries } from '@/test/fakes/generated-data';
import {
  buildConstantSeries,
  buildCurrentPackage,
  buildFixedTariff,
  buildPackage,
  buildSpotTariff,
} from '@/test/support/builders';

// Every case is June at 1 kWh an hour (720 kWh) without VAT, so one c/kWh is €7.20.
const JUNE = buildConstantSeries('2026-06-01', '2026-06-30', 1);
const YEAR = getDayRange('2025-07-01', '2026-06-30');
const SPOT = buildPackage('spot', buildSpotTariff(1));

function analyzeJune(junePrice = 50, getOtherPrice = (_instant) => NaN) {
  const prices = generateSeries(YEAR, (instant) =>
    containsInstant(JUNE, instant) ? junePrice : getOtherPrice(instant),
  );
  return analyzePeriod(JUNE, prices, DEFAULT_SETTINGS);
}

function buildJuneReport(overrides) {
  return buildReport({
    analysis: analyzeJune(),
    current: buildCurrentPackage(),
    alternatives: [],
    catalogueOffers: [],
    vatPct: 0,
    ...overrides,
  });
}

describe('the verdict', () => {
  test('spot at 6 c saves €43.20 against a fixed 12 c', () => {
    const { verdict } = buildJuneReport({ alternatives: [SPOT] });
    expect(verdict).toMatchObject({
      outcome: 'switch',
      best: { offer: SPOT },
      savingEur: expect.closeTo(43.2, 8),
      energyWinner: null,
    });
  });

  test('the current package wins a tie', () => {
    const { verdict } = buildJuneReport({
      alternatives: [buildPackage('same', buildFixedTariff(11.9999))],
    });
    expect(verdict).toMatchObject({
      outcome: 'keep',
      best: { offer: { id: 'current' } },
      energyWinner: null,
    });
  });

  test('an €8 fee outweighs a saving of €7.20, while the ranking stays by energy', () => {
    const lowRate = buildPackage('low-rate', buildFixedTariff(11), { monthlyFeeEur: 8 });
    const { verdict, results } = buildJuneReport({ alternatives: [lowRate] });
    expect(verdict).toMatchObject({ outcome: 'keep', energyWinner: { offer: lowRate } });
    expect(results[0]).toMatchObject({
      offer: lowRate,
      rank: 1,
      isBest: false,
      differenceEur: expect.closeTo(-7.2, 8),
    });
  });

  test('without a current package it only names the cheapest', () => {
    const { verdict } = buildJuneReport({
      current: null,
      alternatives: [SPOT, buildPackage('fixed', buildFixedTariff(9))],
    });
    expect(verdict).toMatchObject({ outcome: 'no-current', best: { offer: SPOT } });
  });

  test('a current package that is best but has an end date gets a named successor', () => {
    const current = buildCurrentPackage({ tariff: buildFixedTariff(5), contractEnd: '2027-02-10' });
    const [note] = listVerdictNotes(
      getLocalizer('en'),
      buildJuneReport({ current, alternatives: [SPOT] }),
    );
    expect(note).toMatch(/10.Feb.2027\. Of the other packages, Proovi Elekter “spot”/);
  });

  test('a single package is not called the best', () => {
    expect(buildJuneReport({})).toMatchObject({
      verdict: { outcome: 'single' },
      results: [{ isBest: false }],
    });
  });
});

describe('the break-even price', () => {
  const catalogueOffers = [
    buildPackage('high', buildSpotTariff(2)),
    buildPackage('low', buildSpotTariff(0.5)),
  ];

  test("is the compared spot package's effective price", () => {
    expect(buildJuneReport({ alternatives: [SPOT], catalogueOffers }).breakEvenCents).toBeCloseTo(
      6,
      8,
    );
  });

  test("falls back to the catalogue's cheapest spot package", () => {
    expect(buildJuneReport({ catalogueOffers }).breakEvenCents).toBeCloseTo(5.5, 8);
  });

  test('is absent without any spot package', () => {
    expect(buildJuneReport({}).breakEvenCents).toBeNull();
  });
});

describe('the season', () => {
  // (720 × 50 + 8040 × 196) ÷ 8760 = 184, which is 3.68 times June's mean.
  const analysis = analyzeJune(50, () => 196);

  test('scales the spot price but not the margin', () => {
    const { results } = buildJuneReport({ analysis, alternatives: [SPOT] });
    expect(results.map((result) => result.atYearPricesEur)).toEqual([
      expect.closeTo(7.2 * (18.4 + 1), 8),
      expect.closeTo(86.4, 8),
    ]);
  });

  test('gives a second verdict when it changes the winner', () => {
    const report = buildJuneReport({ analysis, alternatives: [SPOT] });
    expect(report).toMatchObject({
      verdict: { outcome: 'switch' },
      seasonVerdict: { outcome: 'keep' },
    });
  });

  test('marks no result as the best when it changes the winner', () => {
    expect(buildJuneReport({ analysis, alternatives: [SPOT] }).results).toMatchObject([
      { isBest: false },
      { isBest: false },
    ]);
  });

  test('gives no second verdict when the winner stays', () => {
    expect(
      buildJuneReport({ analysis: analyzeJune(50, () => 60), alternatives: [SPOT] }).seasonVerdict,
    ).toBeNull();
  });

  test.each([
    [
      'under 95% of the year is known',
      50,
      (instant) => (instant < Date.parse('2025-07-20') ? NaN : 60),
    ],
    ["the period's mean is not positive", 0, () => 60],
    ["the year's mean is not positive", 50, () => -60],
  ])('is left out when %s', (_name, junePrice, getOtherPrice) => {
    expect(analyzeJune(junePrice, getOtherPrice).seasonFactor).toBeNull();
  });

  test('is left out for a period of 12 months', () => {
    const year = generateSeries(YEAR, () => 1);
    expect(analyzePeriod(year, year, DEFAULT_SETTINGS).seasonFactor).toBeNull();
  });
});

test.each([
  [21.6, 11, 3],
  [22, 11, 4],
  [22, 13, null],
])(
  'an exit fee of €%d and a switch from 12 c to %d c pays back in %s months',
  (exitFeeEur, fixedCents, months) => {
    const { results } = buildJuneReport({
      current: buildCurrentPackage({ exitFeeEur }),
      alternatives: [buildPackage('other', buildFixedTariff(fixedCents))],
    });
    expect(results.find((result) => !result.isCurrent).payback).toEqual({ exitFeeEur, months });
  },
);
