import type { ComparisonReport } from '@/lib/core/comparison/report';
import type { Verdict } from '@/lib/core/comparison/verdict';

import type { Localizer } from './localizer';
import { formatOfferTitle } from './offer-descriptions';

export function describeVerdict(
  localizer: Localizer,
  { outcome, best, savingEur }: Verdict,
): string {
  return localizer.t(`verdict.outcome.${outcome}`, {
    name: formatOfferTitle(localizer, best.offer),
    amount: localizer.formatEur(savingEur),
  });
}

/** What qualifies the leading verdict: the contract's end, the season, the fee and the break-even. */
export function listVerdictNotes(localizer: Localizer, report: ComparisonReport): string[] {
  const { t, formatCents, formatDay } = localizer;
  const { verdict, seasonVerdict, breakEvenCents, contractEnd } = report;
  const { outcome, bestAlternative, energyWinner } = seasonVerdict ?? verdict;
  const notes: string[] = [];
  if (outcome === 'keep' && contractEnd && bestAlternative) {
    const name = formatOfferTitle(localizer, bestAlternative.offer);
    notes.push(t('verdict.afterContract', { date: formatDay(contractEnd), name }));
  }
  if (energyWinner) {
    notes.push(t('verdict.feeNote', { name: formatOfferTitle(localizer, energyWinner.offer) }));
  }
  if (seasonVerdict) {
    notes.push(t('verdict.seasonNote', { actual: describeVerdict(localizer, verdict) }));
  }
  // No fixed price is below zero, so a non-positive break-even says nothing useful.
  if (breakEvenCents !== null && breakEvenCents > 0) {
    notes.push(t('verdict.breakEven', { price: formatCents(breakEvenCents) }));
  }
  return notes;
}
