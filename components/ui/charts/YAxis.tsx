import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/design';
import { SPACING, TYPOGRAPHY } from '@/constants/design';
import { useLocalizer } from '@/hooks/use-localizer';

import { PLOT_HEIGHT } from './chart-model';

const LABEL_HEIGHT = TYPOGRAPHY.micro.lineHeight;

export function YAxis({ ticks }: { ticks: readonly number[] }) {
  const { formatNumber } = useLocalizer();
  return (
    <View style={styles.axis}>
      {ticks.map((tick) => (
        <Text key={tick} variant="micro" tone="muted" isFigure>
          {formatNumber(tick, 0, 2)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    paddingRight: SPACING.sm,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
