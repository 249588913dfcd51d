import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import type { ComparisonReport } from '@/lib/core/comparison/report';

import { CalculationProgress } from '../cards/CalculationProgress';
import { ErrorBanner } from '../ErrorBanner';
import { CoverageNotice } from './CoverageNotice';
import { VerdictCard } from './VerdictCard';

interface RunSummaryProps {
  report: ComparisonReport | null;
  onRetry(): void;
}

/** What heads a ranking: the run's progress, then its verdict and whatever limits it. */
export function RunSummary({ report, onRetry }: RunSummaryProps) {
  const { t } = useLocalizer();
  const run = useAppSelector((state) => state.comparison.run);
  if (!run) return null;
  if (run.isRunning) return <CalculationProgress progress={run.progress} />;
  const { analysis, errorCode } = run;
  return (
    <>
      {analysis && report && <VerdictCard report={report} usage={analysis.usage} />}
      {analysis && <CoverageNotice analysis={analysis} />}
      <ErrorBanner
        title={analysis ? t('results.pricesMissing') : undefined}
        errorCode={errorCode}
        onRetry={onRetry}
      />
    </>
  );
}
