import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { Button } from '@/components/design';
import { DiscHeading } from '@/components/onboarding/DiscHeading';
import { ScreenFrame } from '@/components/ui/layout/ScreenFrame';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { useLocalizer } from '@/hooks/use-localizer';
import type { ErrorCode } from '@/lib/core/errors';

interface FailureScreenProps {
  errorCode: ErrorCode;
  onRetry(): void;
}

/** Shown after a failed start or a render error. Either can happen behind the splash screen. */
export function FailureScreen({ errorCode, onRetry }: FailureScreenProps) {
  const { t } = useLocalizer();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScreenFrame>
      <ScrollBody isCentered>
        <DiscHeading
          icon="warning"
          tone="warning"
          title={t('startup.failed')}
          message={t(`errors.${errorCode}`)}
        />
        <Button label={t('common.retry')} onPress={onRetry} />
      </ScrollBody>
    </ScreenFrame>
  );
}
