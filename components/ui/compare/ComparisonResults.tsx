import { Footnote, SectionTitle } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { getChartedResults } from '@/lib/core/comparison/report';
import { selectReport } from '@/lib/store/selectors/comparison-selectors';

import { MonthlyCostChart } from './MonthlyCostChart';
import { ResultCard } from './ResultCard';
import { RunSummary } from './RunSummary';

export function ComparisonResults({ onRetry }: { onRetry(): void }) {
  const { t } = useLocalizer();
  const report = useAppSelector(selectReport);
  return (
    <>
      <RunSummary report={report} onRetry={onRetry} />
      {report && (
        <>
          <SectionTitle>{t('results.ranking')}</SectionTitle>
          {report.results.map((result) => (
            <ResultCard key={result.offer.id} result={result} source="saved" />
          ))}
          <MonthlyCostChart results={getChartedResults(report)} />
          <Footnote>{t('results.footnote')}</Footnote>
        </>
      )}
    </>
  );
}
