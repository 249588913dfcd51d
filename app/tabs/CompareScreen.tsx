import { Button, IconButton, Stack } from '@/components/design';
import { ComparisonResults } from '@/components/ui/compare/ComparisonResults';
import { InsightRows } from '@/components/ui/compare/InsightRows';
import { PackageList } from '@/components/ui/compare/PackageList';
import { PeriodSelector } from '@/components/ui/compare/PeriodSelector';
import { SetupSteps } from '@/components/ui/compare/SetupSteps';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocalizer } from '@/hooks/use-localizer';
import { useScrollToSection } from '@/hooks/use-scroll-to-section';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { playHaptic } from '@/lib/haptics';
import { selectRunStage } from '@/lib/store/selectors/comparison-selectors';
import { selectDataRange } from '@/lib/store/selectors/import-selectors';
import { runComparison } from '@/lib/store/thunks/comparison-thunks';

export function CompareScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useLocalizer();
  const { runTask, errorCode } = useTask();
  const dataRange = useAppSelector(selectDataRange);
  const hasPackages = useAppSelector((state) => state.packages.length > 0);
  const runStage = useAppSelector(selectRunStage);
  const { scrollRef, onSectionLayout } = useScrollToSection(runStage);

  function startRun(): void {
    playHaptic('add');
    // Not a task: the period and the packages stay usable while prices download.
    void Promise.allSettled([dispatch(runComparison())]);
  }

  const importButton = (
    <IconButton
      icon="download"
      tone="accent"
      label={t('import.title')}
      onPress={() => navigation.navigate('Import')}
    />
  );
  return (
    <TabScreen title={t('tabs.compare')} action={importButton} errorCode={errorCode}>
      <ScrollBody ref={scrollRef}>
        {dataRange ? (
          <>
            <PeriodSelector dataRange={dataRange} runTask={runTask} />
            <PackageList runTask={runTask} />
            {hasPackages && <Button label={t('compare.run')} onPress={startRun} />}
            <Stack onLayout={onSectionLayout}>
              <ComparisonResults onRetry={startRun} />
            </Stack>
            <InsightRows runTask={runTask} />
          </>
        ) : (
          <SetupSteps />
        )}
      </ScrollBody>
    </TabScreen>
  );
}
