import { LanguagePicker } from '@/components/ui/LanguagePicker';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { useLocalizer } from '@/hooks/use-localizer';

export function LanguageScreen() {
  const { t } = useLocalizer();
  return (
    <StackScreen title={t('settings.language')}>
      <ScrollBody>
        <LanguagePicker />
      </ScrollBody>
    </StackScreen>
  );
}
