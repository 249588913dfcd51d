import Constants from 'expo-constants';

import { SectionTitle, Text } from '@/components/design';
import { ContactedHosts } from '@/components/onboarding/ContactedHosts';
import { DiscHeading } from '@/components/onboarding/DiscHeading';
import { TitledCard } from '@/components/ui/cards/TitledCard';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { useLocalizer } from '@/hooks/use-localizer';

export function AboutScreen() {
  const { t } = useLocalizer();
  const version = Constants.expoConfig?.version ?? t('common.notAvailable');
  return (
    <StackScreen title={t('about.title')}>
      <ScrollBody>
        <DiscHeading
          isSmall
          icon="prices"
          title="Vooluvaht"
          message={t('about.version', { version })}
        />
        <TitledCard title={t('about.independenceTitle')}>
          <Text variant="explanation">{t('about.independence')}</Text>
        </TitledCard>
        <TitledCard title={t('about.sourcesTitle')}>
          <Text variant="explanation">{t('about.sources')}</Text>
        </TitledCard>
        <SectionTitle>{t('onboarding.privacy.title')}</SectionTitle>
        <Text variant="explanation">{t('onboarding.privacy.message')}</Text>
        <ContactedHosts />
      </ScrollBody>
    </StackScreen>
  );
}
