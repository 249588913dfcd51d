import { Card, Icon, IconDisc, RowContent, Stack, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { LANGUAGES, type Language } from '@/lib/core/settings';
import { playHaptic } from '@/lib/haptics';
import { getLocalizer } from '@/lib/i18n/localizer';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';

import { ErrorBanner } from './ErrorBanner';

export function LanguagePicker() {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const selected = useAppSelector((state) => state.settings.language);
  const { runTask, errorCode } = useTask();

  function selectLanguage(language: Language): void {
    playHaptic('choose');
    runTask(() => dispatch(updateSettings({ language })));
  }

  return (
    <Stack role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <Card
          key={language}
          role="radio"
          aria-checked={language === selected}
          onPress={() => selectLanguage(language)}
        >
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
            trailing={language === selected && <Icon name="check" />}
          />
        </Card>
      ))}
      <ErrorBanner errorCode={errorCode} />
    </Stack>
  );
}
