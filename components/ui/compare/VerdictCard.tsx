import { Banner } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { ComparisonReport } from '@/lib/core/comparison/report';
import type { PeriodUsage } from '@/lib/core/pricing/usage';
import { describeVerdict, listVerdictNotes } from '@/lib/i18n/verdict-messages';

import { SummaryCard } from '../cards/SummaryCard';

export function VerdictCard({ report, usage }: { report: ComparisonReport; usage: PeriodUsage }) {
  const localizer = useLocalizer();
  const { t, formatDayRange, formatEur, formatKWh, formatPercent } = localizer;
  const verdict = report.seasonVerdict ?? report.verdict;
  const { best, outcome, current } = verdict;
  const caption =
    outcome === 'switch' && current
      ? t('verdict.insteadOf', { amount: formatEur(current.totalWithFeesEur) })
      : t('verdict.costCaption');
  const notes = listVerdictNotes(localizer, report);

  return (
    <>
      <SummaryCard
        label={t(report.seasonVerdict ? 'verdict.estimateLabel' : 'verdict.label')}
        sentence={describeVerdict(localizer, verdict)}
        figure={formatEur(best.totalWithFeesEur)}
        caption={`${caption}\n${formatDayRange(usage.range)}`}
        details={[
          { label: t('results.energy'), value: formatEur(best.totalEur) },
          { label: t('results.fees'), value: formatEur(best.feesEur) },
          { label: t('results.consumption'), value: formatKWh(usage.kWh, 0) },
          { label: t('results.coverage'), value: formatPercent(usage.coveragePct) },
        ]}
      />
      {notes.length > 0 && <Banner message={notes.join('\n\n')} />}
    </>
  );
}
