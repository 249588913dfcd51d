import { Card, Stack, Text } from '@/components/design';
import { PORTAL_URL } from '@/constants/endpoints';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLocalizer } from '@/hooks/use-localizer';

import { LinkButton } from '../LinkButton';
import { StepNumber } from '../StepNumber';

export function PortalSteps({ route }: { route: 'file' | 'key' }) {
  const { t } = useLocalizer();
  const isCompact = useIsCompact();
  const steps = [t('portal.signIn'), t(`portal.${route}.find`), t(`portal.${route}.finish`)];
  return (
    <Card>
      {steps.map((step, index) => (
        <Stack key={step} direction={isCompact ? 'column' : 'row'}>
          <StepNumber index={index} />
          <Text variant="explanation">{step}</Text>
        </Stack>
      ))}
      {/* The secret is shown once, so its page must survive while the client ID is pasted. */}
      <LinkButton browser="external" label={t('portal.open')} url={PORTAL_URL} />
    </Card>
  );
}
