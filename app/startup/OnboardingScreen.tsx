import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button, Stack } from '@/components/design';
import { ContactedHosts } from '@/components/onboarding/ContactedHosts';
import { DiscHeading } from '@/components/onboarding/DiscHeading';
import { PageDots } from '@/components/onboarding/PageDots';
import { LanguagePicker } from '@/components/ui/LanguagePicker';
import { ScreenFooter } from '@/components/ui/layout/ScreenFooter';
import { ScreenFrame } from '@/components/ui/layout/ScreenFrame';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { SettingsNotice } from '@/components/ui/SettingsNotice';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLocalizer } from '@/hooks/use-localizer';
import { useTask } from '@/hooks/use-task';

const PAGES = [
  { name: 'language', icon: 'prices', tone: 'accent' },
  { name: 'privacy', icon: 'privacy', tone: 'success' },
  { name: 'package', icon: 'package', tone: 'accent' },
] as const;

export type OnboardingExit = 'package-form' | 'prices';

export function OnboardingScreen({ onFinish }: { onFinish(exit: OnboardingExit): Promise<void> }) {
  const { t } = useLocalizer();
  const { runTask, errorCode } = useTask();
  const isCompact = useIsCompact();
  const [pageIndex, setPageIndex] = useState(0);
  const { name, icon, tone } = PAGES[pageIndex] ?? PAGES[0];

  useEffect(() => {
    if (Platform.OS !== 'android' || pageIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setPageIndex(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [pageIndex]);

  return (
    <ScreenFrame errorCode={errorCode}>
      <ScrollBody key={name} isCentered>
        <SettingsNotice />
        <DiscHeading
          icon={icon}
          tone={tone}
          title={t(`onboarding.${name}.title`)}
          message={t(`onboarding.${name}.message`)}
        />
        {name === 'language' && <LanguagePicker />}
        {name === 'privacy' && <ContactedHosts />}
      </ScrollBody>
      <ScreenFooter>
        <PageDots pageCount={PAGES.length} pageIndex={pageIndex} />
        <Stack direction={isCompact ? 'column' : 'row'} gap={isCompact ? 'none' : 'lg'}>
          {name === 'privacy' && (
            <Button
              variant="muted"
              label={t('common.back')}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          )}
          {name === 'package' && (
            <Button
              variant="muted"
              label={t('onboarding.skip')}
              onPress={() => runTask(() => onFinish('prices'))}
            />
          )}
          <Stack isFlexible={!isCompact}>
            {name === 'package' ? (
              <Button
                label={t('myPackage.setUp')}
                onPress={() => runTask(() => onFinish('package-form'))}
              />
            ) : (
              <Button
                label={t('onboarding.continue')}
                onPress={() => setPageIndex(pageIndex + 1)}
              />
            )}
          </Stack>
        </Stack>
      </ScreenFooter>
    </ScreenFrame>
  );
}
