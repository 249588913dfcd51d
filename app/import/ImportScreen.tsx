import { ApiKeySection } from '@/components/ui/import/ApiKeySection';
import { FileImportSection } from '@/components/ui/import/FileImportSection';
import { ImportList } from '@/components/ui/import/ImportList';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { useLocalizer } from '@/hooks/use-localizer';
import { useTask } from '@/hooks/use-task';

export function ImportScreen() {
  const { t } = useLocalizer();
  const { runTask, errorCode } = useTask();
  return (
    <StackScreen title={t('import.title')} errorCode={errorCode}>
      <ScrollBody>
        <FileImportSection />
        <ApiKeySection runTask={runTask} />
        <ImportList runTask={runTask} />
      </ScrollBody>
    </StackScreen>
  );
}
