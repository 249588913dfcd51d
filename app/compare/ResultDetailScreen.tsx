import { EmptyState } from '@/components/design';
import { ResultDetails } from '@/components/ui/compare/ResultDetails';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import {
  selectAnalysis,
  selectMarketReport,
  selectReport,
} from '@/lib/store/selectors/comparison-selectors';
import type { ScreenProps } from '@/types/navigation';

export function ResultDetailScreen({ route }: ScreenProps<'ResultDetail'>) {
  const { t } = useLocalizer();
  const { offerId, source } = route.params;
  const analysis = useAppSelector(selectAnalysis);
  const report = useAppSelector(source === 'market' ? selectMarketReport : selectReport);
  const result = report?.results.find(({ offer }) => offer.id === offerId);

  return (
    <StackScreen title={t('detail.title')}>
      <ScrollBody>
        {analysis && result ? (
          <ResultDetails result={result} range={analysis.usage.range} />
        ) : (
          <EmptyState
            icon="compare"
            title={t('detail.goneTitle')}
            message={t('detail.goneMessage')}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
