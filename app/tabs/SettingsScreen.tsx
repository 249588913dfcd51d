import { Row, SectionTitle, SwitchRow } from '@/components/design';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { ProBadge } from '@/components/ui/ProBadge';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConfirmedDelete } from '@/hooks/use-confirmed-delete';
import { useGatedAction } from '@/hooks/use-gated-action';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { isAlertEnabled } from '@/lib/core/notifications/alert';
import { deleteAllData } from '@/lib/store/thunks/lifecycle-thunks';
import { manageNotificationPermission } from '@/lib/store/thunks/reminder-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const { navigate } = useAppNavigation();
  const { t, formatCents, formatHourOfDay, formatPercent } = useLocalizer();
  const { runTask, errorCode } = useTask();
  const { isLocked, requestAction } = useGatedAction();
  const confirmDelete = useConfirmedDelete();
  const settings = useAppSelector((state) => state.settings);
  const permission = useAppSelector((state) => state.notifications.permission);

  const dayHours = {
    start: formatHourOfDay(settings.dayStart),
    end: formatHourOfDay(settings.dayEnd),
  };
  const threshold = {
    percent: formatPercent(settings.alertThresholdPct),
    price: formatCents(settings.alertMinDiffCents),
  };
  const toggleAlert = (isOn: boolean) =>
    isOn
      ? requestAction({ feature: 'alerts' })
      : dispatch(updateSettings({ alertsEnabled: false }));
  const deleteData = () =>
    confirmDelete({
      title: t('settings.deleteQuestion'),
      message: t('settings.deleteMessage'),
      thunk: deleteAllData(),
    });

  return (
    <TabScreen title={t('tabs.settings')} errorCode={errorCode}>
      <ScrollBody>
        <Row
          icon="language"
          title={t('settings.language')}
          subtitle={t(`languages.${settings.language}`)}
          onPress={() => navigate('Language')}
        />
        <Row
          icon="pro"
          title={t('paywall.title')}
          subtitle={t(settings.proUnlocked ? 'paywall.active' : 'paywall.message')}
          onPress={() => navigate('Paywall', {})}
        />

        <SectionTitle>{t('settings.calculation')}</SectionTitle>
        <Row
          icon="percent"
          title={t('settings.vat')}
          subtitle={formatPercent(settings.vatPct)}
          onPress={() => navigate('Vat')}
        />
        <Row
          icon="daynight"
          title={t('dayNight.title')}
          subtitle={t(
            settings.dayWeekdaysOnly ? 'dayNight.weekdaySummary' : 'dayNight.dailySummary',
            dayHours,
          )}
          onPress={() => navigate('DayNight')}
        />

        <SectionTitle>{t('settings.notifications')}</SectionTitle>
        <Row
          icon={permission === 'denied' ? 'bellOff' : 'bell'}
          title={t('settings.permission')}
          subtitle={t(`settings.permissionStatus.${permission}`)}
          onPress={() => runTask(() => dispatch(manageNotificationPermission()))}
        />
        <SwitchRow
          icon="risk"
          title={t('features.alerts.title')}
          subtitle={t('features.alerts.subtitle')}
          badge={isLocked({ feature: 'alerts' }) && <ProBadge />}
          value={isAlertEnabled(settings)}
          onChange={(isOn) => runTask(() => toggleAlert(isOn))}
        />
        <Row
          icon="sliders"
          title={t('threshold.title')}
          subtitle={t('threshold.summary', threshold)}
          onPress={() => navigate('AlertThreshold')}
        />

        <SectionTitle>{t('settings.dataAndApp')}</SectionTitle>
        <Row icon="download" title={t('import.title')} onPress={() => navigate('Import')} />
        <Row icon="info" title={t('about.title')} onPress={() => navigate('About')} />
        <Row
          icon="delete"
          tone="danger"
          title={t('settings.deleteAll')}
          onPress={() => runTask(deleteData)}
        />
      </ScrollBody>
    </TabScreen>
  );
}
