import { Button, Disclosure, SectionTitle } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { selectImports } from '@/lib/store/selectors/import-selectors';
import { previewFileImport } from '@/lib/store/thunks/import-thunks';

import { ErrorBanner } from '../ErrorBanner';
import { PortalSteps } from './PortalSteps';

export function FileImportSection() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useLocalizer();
  const { runTask, isPending, errorCode } = useTask();
  const isFirstImport = useAppSelector(selectImports).length === 0;

  async function chooseFile(): Promise<void> {
    const preview = await dispatch(previewFileImport());
    if (preview) navigation.navigate('ImportPreview', { preview });
  }

  return (
    <>
      <SectionTitle>{t('import.fromFile')}</SectionTitle>
      <Button
        icon="file"
        label={t('import.chooseFile')}
        isBusy={isPending}
        onPress={() => runTask(chooseFile)}
      />
      <ErrorBanner errorCode={errorCode} />
      <Disclosure icon="help" title={t('import.fileHelp')} isInitiallyOpen={isFirstImport}>
        <PortalSteps route="file" />
      </Disclosure>
    </>
  );
}
