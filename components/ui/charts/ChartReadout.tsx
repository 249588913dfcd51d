import { IconButton, Stack, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';

import type { Readout } from './chart-model';

interface ChartReadoutProps extends Readout {
  onStep(offset: -1 | 1): void;
}

/** The selected column in words. Its arrows do what dragging does. */
export function ChartReadout({ label, value, onStep }: ChartReadoutProps) {
  const { t } = useLocalizer();
  return (
    <Stack direction="row" gap="none">
      <IconButton icon="chevronLeft" label={t('chart.previous')} onPress={() => onStep(-1)} />
      <Stack accessible role="status" aria-live="polite" gap="none" isFlexible>
        <Text variant="caption" tone="muted" isCentered isFigure>
          {label}
        </Text>
        <Text variant="headerTitle" isCentered isFigure>
          {value}
        </Text>
      </Stack>
      <IconButton icon="chevronRight" label={t('chart.next')} onPress={() => onStep(1)} />
    </Stack>
  );
}
