import { Card, Icon, IconDisc, RowContent, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import type { Language } from '@/lib/core/settings';
import { playHaptic } from '@/lib/haptics';
import { getLocalizer } from '@/lib/i18n/localizer';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';

import { ErrorBanner } from './ErrorBanner';

export function LanguageRow({ language }: { language: Language }) {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const { runTask, errorCode } = useTask();
  const isSelected = useAppSelector((state) => state.settings.language === language);

  function selectLanguage(): void {
    playHaptic('choose');
    runTask(() => dispatch(updateSettings({ language })));
  }

  return (
    <>
      <Card role="radio" aria-checked={isSelected} onPress={selectLanguage}>
        <RowContent
          leading={
            <IconDisc>
              <Text variant="headerTitle" tone="accent">
                {language.toUpperCase()}
              </Text>
            </IconDisc>
          }
          title={getLocalizer(language).t(`languages.${language}`)}
          subtitle={t(`languages.${language}`)}
          trailing={isSelected && <Icon name="check" />}
        />
      </Card>
      <ErrorBanner errorCode={errorCode} />
    </>
  );
}
