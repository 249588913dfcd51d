import { EmptyState, IconDisc, Row } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { selectAlternatives, selectCurrentPackage } from '@/lib/store/selectors/package-selectors';

import { StepNumber } from '../StepNumber';

/** Compare's empty state: the import that it needs first, then the steps that follow. */
export function SetupSteps() {
  const navigation = useAppNavigation();
  const { t } = useLocalizer();
  const hasCurrent = useAppSelector(selectCurrentPackage) !== null;
  const hasAlternative = useAppSelector(selectAlternatives).length > 0;
  const steps = [
    { name: 'import', isDone: false, onPress: () => navigation.navigate('Import') },
    {
      name: 'current',
      isDone: hasCurrent,
      onPress: () => navigation.navigate('PackageForm', { isCurrent: true }),
    },
    {
      name: 'alternative',
      isDone: hasAlternative,
      onPress: () => navigation.navigate('Catalogue', { purpose: 'add-alternative' }),
    },
  ] as const;

  return (
    <>
      <EmptyState
        icon="compare"
        title={t('compare.emptyTitle')}
        message={t('compare.emptyMessage')}
      />
      {steps.map(({ name, isDone, onPress }, index) => (
        <Row
          key={name}
          leading={
            isDone ? (
              <IconDisc icon="check" tone="success" size={32} />
            ) : (
              <StepNumber index={index} />
            )
          }
          title={t(`compare.steps.${name}.title`)}
          subtitle={t(isDone ? 'compare.stepDone' : `compare.steps.${name}.hint`)}
          onPress={isDone ? undefined : onPress}
        />
      ))}
    </>
  );
}
