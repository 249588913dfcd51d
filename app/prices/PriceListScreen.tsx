import { SectionList } from 'react-native';

import { Footnote, SectionTitle } from '@/components/design';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { PriceSlotRow } from '@/components/ui/prices/PriceSlotRow';
import { useContentStyle } from '@/hooks/use-content-style';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { containsInstant } from '@/lib/core/time/range';
import { selectNow } from '@/lib/store/selectors/app-selectors';
import { selectLivePrices } from '@/lib/store/selectors/price-selectors';
import type { ScreenProps } from '@/types/navigation';

export function PriceListScreen({ route }: ScreenProps<'PriceList'>) {
  const { t } = useLocalizer();
  const contentStyle = useContentStyle();
  const now = useAppSelector(selectNow);
  const { today, tomorrow } = useAppSelector((state) =>
    selectLivePrices(state, route.params.resolution),
  );
  const sections = [
    { title: t('prices.today'), data: today?.slots ?? [] },
    { title: t('prices.tomorrow'), data: tomorrow?.slots ?? [] },
  ].filter(({ data }) => data.length > 0);

  return (
    <StackScreen title={t('prices.list')}>
      <SectionList
        tabIndex={0}
        sections={sections}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        keyExtractor={(slot) => String(slot.from)}
        renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
        renderItem={({ item }) => <PriceSlotRow slot={item} isNow={containsInstant(item, now)} />}
        ListEmptyComponent={<Footnote>{t('common.noData')}</Footnote>}
      />
    </StackScreen>
  );
}
