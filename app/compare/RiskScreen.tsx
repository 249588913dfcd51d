import { EmptyState } from '@/components/design';
import { RiskDetails } from '@/components/ui/compare/RiskDetails';
import { ReportScreen } from '@/components/ui/layout/ReportScreen';
import { useLocalizer } from '@/hooks/use-localizer';
import { loadRiskReport } from '@/lib/store/thunks/insight-thunks';

export function RiskScreen() {
  const { t } = useLocalizer();
  return (
    <ReportScreen
      title={t('features.risk.title')}
      loadReport={loadRiskReport}
      Details={RiskDetails}
      emptyState={
        <EmptyState icon="risk" title={t('risk.emptyTitle')} message={t('risk.emptyMessage')} />
      }
    />
  );
}
