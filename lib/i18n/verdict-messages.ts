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

/** What qualifies the leading verdict: the season, the monthly fee and the break-even price. */
export function listVerdictNotes(
  localizer: Localizer,
  { verdict, seasonVerdict, breakEvenCents }: ComparisonReport,
): string[] {
  const { t, formatCents } = localizer;
  const notes: string[] = [];
  if (seasonVerdict)
    notes.push(t('verdict.seasonNote', { actual: describeVerdict(localizer, verdict) }));
  if (verdict.energyWinner)
    notes.push(
      t('verdict.feeNote', { name: formatOfferTitle(localizer, verdict.energyWinner.offer) }),
    );
  // No fixed price is below zero, so a non-positive break-even says nothing useful.
  if (breakEvenCents !== null && breakEvenCents > 0)
    notes.push(t('verdict.breakEven', { price: formatCents(breakEvenCents) }));
  return notes;
}
