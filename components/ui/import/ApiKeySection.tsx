import { useEffect } from 'react';

import { Row, SectionTitle } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConfirmedDelete } from '@/hooks/use-confirmed-delete';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { RunTask } from '@/hooks/use-task';
import { loadApiKeyStatus, replaceApiKey } from '@/lib/store/thunks/api-key-thunks';

import { DownloadControls } from './DownloadControls';

export function ApiKeySection({ runTask }: { runTask: RunTask }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useLocalizer();
  const confirmDelete = useConfirmedDelete();
  const hasApiKey = useAppSelector((state) => state.imports.hasApiKey);
  const openKeyForm = () => navigation.navigate('ApiKey');
  const forgetKey = () =>
    confirmDelete({
      title: t('apiKey.forgetQuestion'),
      message: t('apiKey.forgetMessage'),
      thunk: replaceApiKey(null),
    });

  // A key that cannot be read counts as absent, and the user can enter it again.
  useEffect(() => void Promise.allSettled([dispatch(loadApiKeyStatus())]), [dispatch]);

  return (
    <>
      <SectionTitle>{t('import.fromElering')}</SectionTitle>
      {hasApiKey ? (
        <>
          <DownloadControls />
          <Row icon="key" title={t('apiKey.replace')} onPress={openKeyForm} />
          <Row
            icon="delete"
            tone="danger"
            title={t('apiKey.forget')}
            onPress={() => runTask(forgetKey)}
          />
        </>
      ) : (
        <Row
          icon="key"
          title={t('apiKey.enter')}
          subtitle={t('apiKey.enterHint')}
          onPress={openKeyForm}
        />
      )}
    </>
  );
}
