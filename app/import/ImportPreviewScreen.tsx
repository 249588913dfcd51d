import { Banner, Button, IconButton } from '@/components/design';
import { PreviewSummary } from '@/components/ui/import/PreviewSummary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { playHaptic } from '@/lib/haptics';
import { selectImports } from '@/lib/store/selectors/import-selectors';
import { confirmImport } from '@/lib/store/thunks/import-thunks';
import type { ImportMode } from '@/types/consumption';
import type { ScreenProps } from '@/types/navigation';

export function ImportPreviewScreen({ navigation, route }: ScreenProps<'ImportPreview'>) {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const { runTask, isPending, errorCode } = useTask();
  const isFirstImport = useAppSelector(selectImports).length === 0;
  const { preview } = route.params;
  const hasConflict = preview.conflictingMeterEics.length > 0;

  function storeImport(mode: ImportMode): void {
    runTask(async () => {
      await dispatch(confirmImport(mode));
      playHaptic('success');
      // The first import is what Compare was waiting for; a later one returns to the list.
      if (isFirstImport) navigation.popTo('Tabs', { screen: 'Compare' });
      else navigation.goBack();
    });
  }

  const confirmButton = !hasConflict && (
    <IconButton
      icon="check"
      tone="success"
      label={t('common.save')}
      onPress={() => storeImport('merge')}
    />
  );
  return (
    <StackScreen isModal title={t('preview.title')} errorCode={errorCode} action={confirmButton}>
      <ScrollBody>
        <PreviewSummary preview={preview} />
        {hasConflict ? (
          <>
            <Banner
              tone="warning"
              title={t('preview.otherMeter')}
              message={t('preview.otherMeterHint', {
                meter: preview.meterEic ?? '',
                storedMeters: preview.conflictingMeterEics.join(', '),
              })}
            />
            <Button
              label={t('preview.merge')}
              isBusy={isPending}
              onPress={() => storeImport('merge')}
            />
            <Button
              variant="danger"
              label={t('preview.replace')}
              onPress={() => storeImport('replace')}
            />
            <Button
              variant="muted"
              label={t('common.cancel')}
              onPress={() => navigation.goBack()}
            />
          </>
        ) : (
          <Button
            label={t('preview.confirm')}
            isBusy={isPending}
            onPress={() => storeImport('merge')}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
