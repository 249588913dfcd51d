import { Badge, Row, SectionTitle } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGatedAction } from '@/hooks/use-gated-action';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import type { RunTask } from '@/hooks/use-task';
import { describeTariff, formatOfferTitle } from '@/lib/i18n/offer-descriptions';
import { selectVatPct } from '@/lib/store/selectors/app-selectors';
import { selectAlternatives, selectCurrentPackage } from '@/lib/store/selectors/package-selectors';

import { ProBadge } from '../ProBadge';
import { AlternativeRow } from './AlternativeRow';

const ADD_SOURCES = [
  { source: 'catalogue', icon: 'catalogue' },
  { source: 'manual', icon: 'add' },
] as const;

export function PackageList({ runTask }: { runTask: RunTask }) {
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isLocked, requestAction } = useGatedAction();
  const vatPct = useAppSelector(selectVatPct);
  const current = useAppSelector(selectCurrentPackage);
  const alternatives = useAppSelector(selectAlternatives);
  const addRequest = { feature: 'alternatives', count: alternatives.length + 1 } as const;
  const editCurrent = () => navigation.navigate('PackageForm', { isCurrent: true });

  return (
    <>
      <SectionTitle>{t('compare.packages')}</SectionTitle>
      {current ? (
        <Row
          icon={current.tariff.type}
          title={formatOfferTitle(localizer, current)}
          subtitle={describeTariff(localizer, current.tariff, vatPct)}
          badge={<Badge label={t('results.yours')} />}
          onPress={editCurrent}
        />
      ) : (
        <Row
          icon="package"
          title={t('compare.steps.current.title')}
          subtitle={t('compare.steps.current.hint')}
          onPress={editCurrent}
        />
      )}
      {alternatives.map((alternative) => (
        <AlternativeRow key={alternative.saved.id} {...alternative} runTask={runTask} />
      ))}
      {ADD_SOURCES.map(({ source, icon }) => (
        <Row
          key={source}
          icon={icon}
          title={t(`compare.add.${source}`)}
          badge={isLocked(addRequest) && <ProBadge />}
          onPress={() => runTask(() => requestAction({ ...addRequest, source }))}
        />
      ))}
    </>
  );
}
