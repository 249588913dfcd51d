import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export function GridLines({ ticks }: { ticks: readonly number[] }) {
  const { divider, tones } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.grid]}>
      {ticks.map((tick) => (
        <View
          key={tick}
          style={[styles.line, { backgroundColor: tick === 0 ? tones.muted.graphic : divider }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'space-between' },
  line: { height: 1 },
});
