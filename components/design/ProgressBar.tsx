import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** Decorative: the text next to it states the figure. */
export function ProgressBar({ fraction, tone = 'accent' }: ProgressBarProps) {
  const { divider, tones } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: divider }]}>
      <View
        style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: tones[tone].graphic }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.round } });
