import { UsageDetails } from '@/components/ui/compare/UsageDetails';
import { ReportScreen } from '@/components/ui/layout/ReportScreen';
import { useLocalizer } from '@/hooks/use-localizer';
import { loadUsageReport } from '@/lib/store/thunks/insight-thunks';

export function UsageScreen() {
  const { t } = useLocalizer();
  return (
    <ReportScreen title={t('usage.title')} loadReport={loadUsageReport} Details={UsageDetails} />
  );
}
