import { Stack } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { LANGUAGES } from '@/lib/core/settings';

import { LanguageRow } from './LanguageRow';

export function LanguagePicker() {
  const { t } = useLocalizer();
  return (
    <Stack role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <LanguageRow key={language} language={language} />
      ))}
    </Stack>
  );
}
