import type { Offer } from '@/types/package';
import type { CalendarMonth } from '@/types/time';

import { findMaxBy, findMinBy, sumBy } from '../numbers';
import { getEffectiveCents, getEnergyCostEur, toGrossAmount } from './tariff';
import type { PeriodUsage } from './usage';

export interface MonthCost {
  month: CalendarMonth;
  kWh: number;
  eur: number;
  effectiveCents: number | null;
  /** Some of the month's hours are outside the period or not priced. */
  isPartial: boolean;
}

/** All amounts include VAT and are unrounded. */
export interface BacktestResult {
  offer: Offer;
  /** Energy only. */
  totalEur: number;
  feesEur: number;
  totalWithFeesEur: number;
  eurPerMonth: number;
  effectiveCents: number | null;
  monthly: MonthCost[];
}

export function backtestOffer(offer: Offer, usage: PeriodUsage, vatPct: number): BacktestResult {
  const monthly = usage.months.map((monthUsage) => {
    const { month, kWh, coveredMonths } = monthUsage;
    const eur = getEnergyCostEur(offer.tariff, monthUsage, vatPct);
    return {
      month,
      kWh,
      eur,
      effectiveCents: getEffectiveCents(eur, kWh),
      isPartial: coveredMonths < 1,
    };
  });
  // The total is built from the months so that the chart and the total always agree.
  const totalEur = sumBy(monthly, (month) => month.eur);
  const feesEur = toGrossAmount(offer.monthlyFeeEur, offer.tariff, vatPct) * usage.coveredMonths;

  return {
    offer,
    totalEur,
    feesEur,
    totalWithFeesEur: totalEur + feesEur,
    eurPerMonth: totalEur / usage.coveredMonths,
    effectiveCents: getEffectiveCents(totalEur, usage.kWh),
    monthly,
  };
}

/** Ranks by energy cost, cheapest first. Returns no results when no hour is priced. */
export function rankOffers(
  offers: readonly Offer[],
  usage: PeriodUsage,
  vatPct: number,
): BacktestResult[] {
  if (usage.pricedHourCount === 0) return [];
  return offers
    .map((offer) => backtestOffer(offer, usage, vatPct))
    .sort((first, second) => first.totalEur - second.totalEur);
}

/** Returns the spot offer with the lowest energy cost, which is the one with the lowest margin. */
export function findCheapestSpot(
  offers: readonly Offer[],
  usage: PeriodUsage,
  vatPct: number,
): BacktestResult | undefined {
  const spotOffers = offers.filter((offer) => offer.tariff.type === 'spot');
  return rankOffers(spotOffers, usage, vatPct)[0];
}

export function findCheapestWithFees(
  results: readonly BacktestResult[],
): BacktestResult | undefined {
  return findMinBy(results, (result) => result.totalWithFeesEur);
}

export function findMostExpensiveMonth(result: BacktestResult): MonthCost | undefined {
  return findMaxBy(result.monthly, (month) => month.eur);
}
