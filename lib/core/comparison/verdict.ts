import { findCheapestWithFees, type BacktestResult } from '../pricing/backtest';

/** A difference that rounds to €0.00 is a tie. */
const MIN_SAVING_EUR = 0.005;

export interface Verdict {
  /** The cheapest result with monthly fees counted. The current package wins a tie. */
  best: BacktestResult;
  current: BacktestResult | null;
  /** The cheapest with fees among the results other than the current package. */
  bestAlternative: BacktestResult | null;
  outcome: 'switch' | 'keep' | 'no-current' | 'single';
  /** What `best` saves against the current package, fees counted. */
  savingEur: number;
  /** The result that is cheapest on energy alone, when fees make another one the best. */
  energyWinner: BacktestResult | null;
}

export function classifyDifference(differenceEur: number): 'cheaper' | 'equal' | 'costlier' {
  if (Math.abs(differenceEur) < MIN_SAVING_EUR) return 'equal';
  return differenceEur < 0 ? 'cheaper' : 'costlier';
}

/** `results` must be ranked by energy cost. Returns null when there are none. */
export function buildVerdict(
  results: readonly BacktestResult[],
  currentId: string | null,
): Verdict | null {
  const [energyWinner] = results;
  const cheapest = findCheapestWithFees(results);
  if (!energyWinner || !cheapest) return null;

  const current = results.find((result) => result.offer.id === currentId);
  const savingEur = current ? current.totalWithFeesEur - cheapest.totalWithFeesEur : 0;
  const best = current && savingEur < MIN_SAVING_EUR ? current : cheapest;
  const getOutcome = (): Verdict['outcome'] => {
    if (results.length === 1) return 'single';
    if (!current) return 'no-current';
    return best === current ? 'keep' : 'switch';
  };
  return {
    best,
    current: current ?? null,
    bestAlternative: findCheapestWithFees(results.filter((result) => result !== current)) ?? null,
    outcome: getOutcome(),
    savingEur,
    energyWinner: best.totalEur - energyWinner.totalEur >= MIN_SAVING_EUR ? energyWinner : null,
  };
}

/** Returns the whole months of saving that repay `exitFeeEur`, or null when nothing is saved. */
export function getPaybackMonths(
  exitFeeEur: number,
  savingEur: number,
  coveredMonths: number,
): number | null {
  if (savingEur < MIN_SAVING_EUR) return null;
  // The tolerance keeps floating-point noise from adding a month to an exact quotient.
  return Math.ceil((exitFeeEur - MIN_SAVING_EUR) / (savingEur / coveredMonths));
}
