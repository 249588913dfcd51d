import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/design';
import { SPACING } from '@/constants/design';

import type { ChartColumn } from './chart-model';

const LABEL_WIDTH = 42;

interface XAxisProps {
  columns: readonly ChartColumn[];
  width: number;
}

/** Shows evenly spaced labels, as many as fit without touching. */
export function XAxis({ columns, width }: XAxisProps) {
  const columnWidth = width / columns.length;
  const labels = columns.flatMap(({ axisLabel }, index) =>
    axisLabel === undefined
      ? []
      : { text: axisLabel, left: (index + 0.5) * columnWidth - LABEL_WIDTH / 2 },
  );
  const stride = Math.ceil((labels.length * LABEL_WIDTH) / width);
  return (
    <View style={styles.axis}>
      {labels
        .filter((_, index) => index % stride === 0)
        .map(({ text, left }) => (
          <Text key={left} variant="micro" tone="muted" isCentered style={[styles.label, { left }]}>
            {text}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: SPACING.xl },
  label: { position: 'absolute', top: SPACING.xs, width: LABEL_WIDTH },
});
