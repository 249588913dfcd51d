import { Row, SectionTitle } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGatedAction } from '@/hooks/use-gated-action';
import { useLocalizer } from '@/hooks/use-localizer';
import type { RunTask } from '@/hooks/use-task';

import { ProBadge } from '../ProBadge';

const PRO_INSIGHTS = ['market', 'risk'] as const;

export function InsightRows({ runTask }: { runTask: RunTask }) {
  const navigation = useAppNavigation();
  const { t } = useLocalizer();
  const { isLocked, requestAction } = useGatedAction();
  return (
    <>
      <SectionTitle>{t('compare.more')}</SectionTitle>
      <Row
        icon="usage"
        title={t('usage.title')}
        subtitle={t('usage.subtitle')}
        onPress={() => navigation.navigate('Usage')}
      />
      {PRO_INSIGHTS.map((feature) => (
        <Row
          key={feature}
          icon={feature}
          title={t(`features.${feature}.title`)}
          subtitle={t(`features.${feature}.subtitle`)}
          badge={isLocked({ feature }) && <ProBadge />}
          onPress={() => runTask(() => requestAction({ feature }))}
        />
      ))}
    </>
  );
}
