import type { ComponentType, ReactNode } from 'react';

import { useLocalizer } from '@/hooks/use-localizer';
import { useReport } from '@/hooks/use-report';

import { CalculationProgress } from '../cards/CalculationProgress';
import { ErrorBanner } from '../ErrorBanner';
import { ScrollBody } from './ScrollBody';
import { StackScreen } from './StackScreen';

interface ReportScreenProps<Report> {
  title: string;
  loadReport: Parameters<typeof useReport<Report>>[0];
  Details: ComponentType<{ report: Report }>;
  emptyState?: ReactNode;
}

/** A sub-page that loads a report, downloading the prices that it lacks first. */
export function ReportScreen<Report>({
  title,
  loadReport,
  Details,
  emptyState,
}: ReportScreenProps<Report>) {
  const { t } = useLocalizer();
  const { report, errorCode, isLoading, progress, reloadReport } = useReport(loadReport);
  return (
    <StackScreen title={title}>
      <ScrollBody>
        <ErrorBanner
          title={report ? t('results.pricesMissing') : undefined}
          errorCode={errorCode}
          onRetry={reloadReport}
        />
        {isLoading && <CalculationProgress progress={progress} />}
        {!isLoading && (report ? <Details report={report} /> : emptyState)}
      </ScrollBody>
    </StackScreen>
  );
}
