import type { Offer } from '@/types/package';
import type { HourlySeries, TimeRange } from '@/types/time';

import { findMaxBy } from '../numbers';
import {
  backtestOffer,
  findCheapestWithFees,
  rankOffers,
  type BacktestResult,
} from '../pricing/backtest';
import { isFixedRate } from '../pricing/tariff';
import { summarizeConsumption, summarizeUsage } from '../pricing/usage';
import type { Settings } from '../settings';
import { combineSeries, hasMinCoverage, sliceSeries } from '../time/hourly-series';
import { intersectRanges, WEEK_MS } from '../time/range';
import { getCalendarYear, getDayRange } from '../time/tallinn-calendar';

const FIRST_RISK_YEAR = 2022;

/** Both costs include monthly fees and cover the same hours. */
export interface RiskYear {
  year: number;
  spotEur: number;
  fixedEur: number;
}

export interface RiskReport {
  range: TimeRange;
  spotOffer: Offer;
  fixed: BacktestResult;
  years: RiskYear[];
  worstYear: RiskYear;
  /** The number of years in which spot is cheaper than the fixed-rate offer. */
  spotWinCount: number;
  /** Years left out because too few of their prices are known. */
  missingYears: number[];
}

function getYearRange(year: number): TimeRange {
  return getDayRange(`${year}-01-01`, `${year}-12-31`);
}

function listYears(firstYear: number, lastYear: number): number[] {
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

function listEarlierYears(period: TimeRange): number[] {
  return listYears(FIRST_RISK_YEAR, getCalendarYear(period.to - 1) - 1);
}

/** Returns the range for which `buildRiskReport` needs prices. A shift may overrun a year by days. */
export function getRiskPriceRange(period: TimeRange): TimeRange {
  const { from } = getYearRange(FIRST_RISK_YEAR);
  const lastYear = listEarlierYears(period).at(-1);
  return { from, to: lastYear === undefined ? from : getYearRange(lastYear).to + WEEK_MS };
}

/** Gives each hour of `period` the price of the same weekday and time of year in `targetYear`. */
function alignPrices(prices: HourlySeries, period: TimeRange, targetYear: number): HourlySeries {
  const periodYears = listYears(getCalendarYear(period.from), getCalendarYear(period.to - 1));
  const parts = periodYears.map((year) => {
    const part = intersectRanges(period, getYearRange(year));
    const nearestWeekCount = Math.round(
      (getYearRange(year).from - getYearRange(targetYear).from) / WEEK_MS,
    );
    const maxWeekCount = Math.floor((part.from - prices.from) / WEEK_MS);
    const shiftMs = Math.min(nearestWeekCount, maxWeekCount) * WEEK_MS;
    const { values } = sliceSeries(prices, { from: part.from - shiftMs, to: part.to - shiftMs });
    return { ...part, values };
  });
  return combineSeries(period, parts);
}

/**
 * Replays `consumption` against each earlier year's prices, on the best spot and the best fixed-rate
 * offer. Returns null without an offer of each kind or without a year whose prices are known.
 */
export function buildRiskReport(
  consumption: HourlySeries,
  prices: HourlySeries,
  offers: readonly Offer[],
  settings: Settings,
): RiskReport | null {
  // Within each kind of offer the order does not depend on spot prices.
  const baseUsage = summarizeConsumption(consumption, settings);
  const results = rankOffers(offers, baseUsage, settings.vatPct);
  const spot = findCheapestWithFees(results.filter(({ offer }) => offer.tariff.type === 'spot'));
  const fixed = findCheapestWithFees(results.filter(({ offer }) => isFixedRate(offer.tariff)));
  if (!spot || !fixed) return null;

  const years: RiskYear[] = [];
  const missingYears: number[] = [];
  for (const year of listEarlierYears(consumption)) {
    const usage = summarizeUsage(consumption, alignPrices(prices, consumption, year), settings);
    const getCostEur = (offer: Offer) =>
      backtestOffer(offer, usage, settings.vatPct).totalWithFeesEur;
    if (hasMinCoverage(usage.pricedHourCount, baseUsage.pricedHourCount)) {
      years.push({ year, spotEur: getCostEur(spot.offer), fixedEur: getCostEur(fixed.offer) });
    } else {
      missingYears.push(year);
    }
  }

  const worstYear = findMaxBy(years, ({ spotEur }) => spotEur);
  if (!worstYear) return null;
  const spotWinCount = years.filter(({ spotEur, fixedEur }) => spotEur < fixedEur).length;
  return {
    range: baseUsage.range,
    spotOffer: spot.offer,
    fixed,
    years,
    worstYear,
    spotWinCount,
    missingYears,
  };
}
