import { Banner, Button, Card, RowContent } from '@/components/design';
import { DiscHeading } from '@/components/onboarding/DiscHeading';
import { ScreenFooter } from '@/components/ui/layout/ScreenFooter';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { useGatedAction } from '@/hooks/use-gated-action';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { playHaptic } from '@/lib/haptics';
import type { AppThunk } from '@/lib/store/create-thunk';
import { selectIsPro } from '@/lib/store/selectors/app-selectors';
import { purchasePro, restorePurchase } from '@/lib/store/thunks/billing-thunks';
import type { ScreenProps } from '@/types/navigation';

const FEATURES = [
  { name: 'packages', icon: 'compare' },
  { name: 'periods', icon: 'calendar' },
  { name: 'market', icon: 'market' },
  { name: 'risk', icon: 'risk' },
  { name: 'alerts', icon: 'bell' },
] as const;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const { runTask, isPending, errorCode } = useTask();
  const { performAction } = useGatedAction();
  const isPro = useAppSelector(selectIsPro);
  const { action } = route.params;

  async function unlockPro(thunk: AppThunk<boolean>): Promise<void> {
    const isUnlocked = await dispatch(thunk);
    if (!isUnlocked || !navigation.isFocused()) return;
    playHaptic('success');
    navigation.goBack();
    if (action) await performAction(action);
  }

  return (
    <StackScreen isModal title={t('common.pro')} errorCode={errorCode}>
      <ScrollBody>
        <DiscHeading isSmall icon="pro" title={t('paywall.title')} message={t('paywall.message')} />
        <Card>
          {FEATURES.map(({ name, icon }) => (
            <RowContent
              key={name}
              icon={icon}
              title={t(`features.${name}.title`)}
              subtitle={t(`features.${name}.subtitle`)}
            />
          ))}
        </Card>
      </ScrollBody>
      <ScreenFooter>
        {isPro ? (
          <Banner tone="success" message={t('paywall.active')} />
        ) : (
          <Button
            label={t('paywall.buy')}
            isBusy={isPending}
            onPress={() => runTask(() => unlockPro(purchasePro()))}
          />
        )}
        <Button
          variant="outlined"
          label={t('paywall.restore')}
          onPress={() => runTask(() => unlockPro(restorePurchase()))}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
