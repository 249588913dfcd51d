import type { Offer, Package } from '@/types/package';
import type { CalendarDay } from '@/types/time';

import type { PeriodAnalysis } from './analysis';
import { scaleSpotPrices } from './season';
import { buildVerdict, getPaybackMonths, type Verdict } from './verdict';
import { findCheapestSpot, rankOffers, type BacktestResult } from '../pricing/backtest';

export interface RankedResult extends BacktestResult {
  /** 1 for the lowest energy cost. */
  rank: number;
  isCurrent: boolean;
  /** The best of several results once fees are counted, unless the season disputes it. */
  isBest: boolean;
  /** Energy cost minus the current package's. Null for the current package or without one. */
  differenceEur: number | null;
  /** Energy cost as a fraction of the highest one, from 0 to 1. */
  costFraction: number;
  /** Energy cost with spot prices scaled to the year's level. */
  atYearPricesEur: number | null;
  /** Null without an exit fee. `months` is null when the switch never pays for itself. */
  payback: { exitFeeEur: number; months: number | null } | null;
}

export interface ComparisonReport {
  results: RankedResult[];
  /** At the period's actual prices. */
  verdict: Verdict;
  /** At the year's price level. Present only when its best package differs from `verdict`'s. */
  seasonVerdict: Verdict | null;
  /** A fixed price below this, with VAT, would have beaten spot. */
  breakEvenCents: number | null;
  /** The current package's, after which keeping it is no longer a choice. */
  contractEnd: CalendarDay | null;
}

interface ReportInput {
  analysis: PeriodAnalysis;
  current: Package | null;
  alternatives: readonly Offer[];
  /** Supplies the break-even price when no spot package is compared. */
  catalogueOffers: readonly Offer[];
  vatPct: number;
}

/** Returns null when there is no offer or no priced hour. */
export function buildReport(input: ReportInput): ComparisonReport | null {
  const { current, alternatives, catalogueOffers, vatPct } = input;
  const { usage, seasonFactor } = input.analysis;
  const offers = current ? [current, ...alternatives] : alternatives;
  const currentId = current?.id ?? null;

  const results = rankOffers(offers, usage, vatPct);
  const verdict = buildVerdict(results, currentId);
  if (!verdict) return null;
  const seasonResults =
    seasonFactor === null ? [] : rankOffers(offers, scaleSpotPrices(usage, seasonFactor), vatPct);
  const yearLevelVerdict = buildVerdict(seasonResults, currentId);
  const seasonVerdict =
    yearLevelVerdict?.best.offer === verdict.best.offer ? null : yearLevelVerdict;
  const cheapestSpot =
    findCheapestSpot(offers, usage, vatPct) ?? findCheapestSpot(catalogueOffers, usage, vatPct);

  const currentResult = verdict.current;
  const maxTotalEur = Math.max(...results.map((result) => result.totalEur));
  const compareWithCurrent = (result: BacktestResult) => {
    if (!currentResult || result === currentResult) return { differenceEur: null, payback: null };
    const exitFeeEur = current?.exitFeeEur;
    const savingEur = currentResult.totalWithFeesEur - result.totalWithFeesEur;
    return {
      differenceEur: result.totalEur - currentResult.totalEur,
      payback: exitFeeEur
        ? { exitFeeEur, months: getPaybackMonths(exitFeeEur, savingEur, usage.coveredMonths) }
        : null,
    };
  };

  return {
    results: results.map((result, index) => ({
      ...result,
      ...compareWithCurrent(result),
      rank: index + 1,
      isCurrent: result === currentResult,
      isBest: result === verdict.best && results.length > 1 && !seasonVerdict,
      costFraction: result.totalEur > 0 ? result.totalEur / maxTotalEur : 0,
      atYearPricesEur: seasonResults.find(({ offer }) => offer === result.offer)?.totalEur ?? null,
    })),
    verdict,
    seasonVerdict,
    breakEvenCents: cheapestSpot?.effectiveCents ?? null,
    contractEnd: current?.contractEnd ?? null,
  };
}

/** Returns the current package and the best alternative, as far as they exist. */
export function getChartedResults({ results, verdict }: ComparisonReport): RankedResult[] {
  return [verdict.current, verdict.bestAlternative].flatMap((charted) =>
    results.filter(({ offer }) => offer === charted?.offer),
  );
}
