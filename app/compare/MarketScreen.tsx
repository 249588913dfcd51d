import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';

import { Banner, Footnote, SectionTitle, Stack } from '@/components/design';
import { MarketFilters } from '@/components/ui/compare/MarketFilters';
import { ResultCard } from '@/components/ui/compare/ResultCard';
import { RunSummary } from '@/components/ui/compare/RunSummary';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { RefreshStatus } from '@/components/ui/RefreshStatus';
import { useCatalogue } from '@/hooks/use-catalogue';
import { useContentStyle } from '@/hooks/use-content-style';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { matchesFilter, NO_FILTER } from '@/lib/core/catalogue';
import { selectMarketReport } from '@/lib/store/selectors/comparison-selectors';
import { runComparison, runMarketComparison } from '@/lib/store/thunks/comparison-thunks';

export function MarketScreen() {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const { runTask } = useTask();
  const contentStyle = useContentStyle();
  const [filter, setFilter] = useState(NO_FILTER);
  const { status } = useCatalogue();
  const report = useAppSelector(selectMarketReport);
  const results = report?.results.filter(({ offer }) => matchesFilter(offer, filter));

  useEffect(() => void Promise.allSettled([dispatch(runMarketComparison())]), [dispatch]);

  return (
    <StackScreen title={t('features.market.title')}>
      <FlatList
        data={results}
        initialNumToRender={3}
        contentContainerStyle={contentStyle}
        keyExtractor={({ offer }) => offer.id}
        renderItem={({ item }) => <ResultCard result={item} source="market" />}
        ListHeaderComponent={
          <Stack>
            <RefreshStatus {...status} />
            <RunSummary report={report} onRetry={() => runTask(() => dispatch(runComparison()))} />
            {report && (
              <>
                <SectionTitle>{t('results.ranking')}</SectionTitle>
                <MarketFilters filter={filter} onChange={setFilter} />
              </>
            )}
          </Stack>
        }
        ListEmptyComponent={report && <Banner message={t('market.noMatch')} />}
        ListFooterComponent={report && <Footnote>{t('results.footnote')}</Footnote>}
      />
    </StackScreen>
  );
}
