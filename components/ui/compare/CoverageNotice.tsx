import { Banner, Footnote } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import type { PeriodAnalysis } from '@/lib/core/comparison/analysis';
import { MIN_COVERAGE_PCT } from '@/lib/core/time/hourly-series';

/** Names the largest gaps: as a warning when coverage is low, and as a footnote otherwise. */
export function CoverageNotice({ analysis: { usage, largestGaps } }: { analysis: PeriodAnalysis }) {
  const { t, formatDayRange, formatPercent } = useLocalizer();
  if (largestGaps.length === 0) return null;
  const gapLines = largestGaps.map((gap) =>
    t(`results.gap.${gap.cause}`, {
      dates: formatDayRange(gap),
      hours: t('units.hours', { count: gap.hourCount }),
    }),
  );
  if (usage.coveragePct >= MIN_COVERAGE_PCT) return <Footnote>{gapLines.join('\n')}</Footnote>;

  const hasPricedHour = usage.pricedHourCount > 0;
  return (
    <Banner
      tone="warning"
      title={
        hasPricedHour
          ? t('results.lowCoverage', { coverage: formatPercent(usage.coveragePct) })
          : t('results.nothingPriced')
      }
      message={[
        t(hasPricedHour ? 'results.lowCoverageHint' : 'results.nothingPricedHint'),
        ...gapLines,
      ].join('\n')}
    />
  );
}
