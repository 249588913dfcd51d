import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';

import { IconButton } from '@/components/design';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { PriceOverview } from '@/components/ui/prices/PriceOverview';
import { RefreshStatus } from '@/components/ui/RefreshStatus';
import { SettingsNotice } from '@/components/ui/SettingsNotice';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import type { PriceResolution } from '@/lib/core/prices/day-prices';
import { selectLivePrices } from '@/lib/store/selectors/price-selectors';
import { refreshPrices } from '@/lib/store/thunks/refresh-thunks';
import type { TabParamList } from '@/types/navigation';

const PRELOAD_DELAY_MS = 500;

export function PricesScreen({ navigation }: BottomTabScreenProps<TabParamList, 'Prices'>) {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const { runTask, isPending } = useTask();
  const [resolution, setResolution] = useState<PriceResolution>('hour');
  const { data: cache, isRefreshing, errorCode } = useAppSelector((state) => state.prices);
  const { today, tomorrow } = useAppSelector((state) => selectLivePrices(state, resolution));
  const startRefresh = () => runTask(() => dispatch(refreshPrices()));

  // Compare has the most code to load, so it is mounted while the user reads the price.
  useEffect(() => {
    const timer = setTimeout(
      () => navigation.isFocused() && navigation.preload('Compare'),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <TabScreen
      title={t('tabs.prices')}
      action={
        <IconButton
          icon="refresh"
          tone="accent"
          label={t('common.refresh')}
          onPress={startRefresh}
        />
      }
    >
      <ScrollBody pullToRefresh={{ refreshing: isPending, onRefresh: startRefresh }}>
        <SettingsNotice />
        <RefreshStatus
          fetchedAt={today ? cache?.fetchedAt : undefined}
          isRefreshing={isRefreshing}
          errorCode={errorCode}
          onRefresh={startRefresh}
        />
        {today && (
          <PriceOverview
            today={today}
            tomorrow={tomorrow}
            resolution={resolution}
            onChangeResolution={setResolution}
          />
        )}
      </ScrollBody>
    </TabScreen>
  );
}
