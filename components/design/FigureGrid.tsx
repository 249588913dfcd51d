import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { Text } from './Text';

interface Figure {
  label: string;
  value: string;
}

interface FigureGridProps {
  figures: readonly Figure[];
  columnCount: number;
}

/** Equal columns of a value over its label. A cell that needs more room wraps to its own line. */
export function FigureGrid({ figures, columnCount }: FigureGridProps) {
  const minWidth = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, { minWidth }]}
        >
          <Text variant="cardTitle" isFigure isCentered>
            {value}
          </Text>
          <Text variant="caption" tone="muted" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  cell: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
