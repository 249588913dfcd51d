import { ActivityIndicator } from 'react-native';

import { Button, Card, ProgressBar, RowContent, Stack, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useTheme } from '@/hooks/use-theme';

interface ProgressCardProps {
  title: string;
  subtitle?: string;
  /** From 0 to 1, or null when it is not known. */
  fraction?: number | null;
  onCancel?(): void;
}

export function ProgressCard({ title, subtitle, fraction = null, onCancel }: ProgressCardProps) {
  const { t, formatPercent } = useLocalizer();
  const { tones } = useTheme();
  const pct = fraction === null ? undefined : Math.round(fraction * 100);
  return (
    <Card>
      <Stack
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={pct}
      >
        <RowContent
          leading={<ActivityIndicator aria-hidden color={tones.accent.graphic} />}
          title={title}
          subtitle={subtitle}
          trailing={
            pct !== undefined && (
              <Text variant="label" isFigure>
                {formatPercent(pct)}
              </Text>
            )
          }
        />
        {fraction !== null && <ProgressBar fraction={fraction} />}
      </Stack>
      {onCancel && <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />}
    </Card>
  );
}
