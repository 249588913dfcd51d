import { StyleSheet, View } from 'react-native';

import { IconButton, Stack, Text } from '@/components/design';
import { MIN_TOUCH_TARGET } from '@/constants/design';
import { useLocalizer } from '@/hooks/use-localizer';

import type { Readout } from './chart-model';

interface ChartReadoutProps extends Readout {
  onStep(offset: -1 | 1): void;
}

/** The selected column in words. Its arrows do what dragging does. */
export function ChartReadout({ label, value, onStep }: ChartReadoutProps) {
  const { t } = useLocalizer();
  return (
    <View style={styles.readout}>
      <View accessible role="status" aria-live="polite">
        <Text variant="caption" tone="muted" isCentered isFigure style={styles.label}>
          {label}
        </Text>
        <Text variant="headerTitle" isCentered isFigure>
          {value}
        </Text>
      </View>
      <Stack direction="spread" style={styles.arrows}>
        <IconButton icon="chevronLeft" label={t('chart.previous')} onPress={() => onStep(-1)} />
        <IconButton icon="chevronRight" label={t('chart.next')} onPress={() => onStep(1)} />
      </Stack>
    </View>
  );
}

// The arrows flank only the label, so that a value in large text has the full width.
const styles = StyleSheet.create({
  readout: { minHeight: MIN_TOUCH_TARGET },
  label: { paddingHorizontal: MIN_TOUCH_TARGET },
  arrows: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
