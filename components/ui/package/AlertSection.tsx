import { Row, SectionTitle } from '@/components/design';
import { useGatedAction } from '@/hooks/use-gated-action';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import type { RunTask } from '@/hooks/use-task';
import { isAlertEnabled } from '@/lib/core/notifications/alert';

import { ProBadge } from '../ProBadge';
import { AlertCheckCard } from './AlertCheckCard';

export function AlertSection({ runTask }: { runTask: RunTask }) {
  const { t } = useLocalizer();
  const { isLocked, requestAction } = useGatedAction();
  const isEnabled = useAppSelector((state) => isAlertEnabled(state.settings));
  const alert = useAppSelector((state) => state.notifications.alert);

  return (
    <>
      <SectionTitle>{t('features.alerts.title')}</SectionTitle>
      {!isEnabled && (
        <Row
          icon="bell"
          title={t('alert.turnOn')}
          subtitle={t('features.alerts.subtitle')}
          badge={isLocked({ feature: 'alerts' }) && <ProBadge />}
          onPress={() => runTask(() => requestAction({ feature: 'alerts' }))}
        />
      )}
      {isEnabled &&
        (alert ? (
          <AlertCheckCard alert={alert} />
        ) : (
          <Row icon="bell" title={t('alert.notChecked')} subtitle={t('alert.schedule')} />
        ))}
    </>
  );
}
