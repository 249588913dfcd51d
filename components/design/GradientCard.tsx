import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { GRADIENTS, RADIUS, SPACING } from '@/constants/design';
import type { TariffType } from '@/types/package';

interface GradientCardProps extends ViewProps {
  type: TariffType;
}

export function GradientCard({ type, style, ...props }: GradientCardProps) {
  return (
    <LinearGradient
      colors={GRADIENTS[type]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.gradient, padding: SPACING.xl, gap: SPACING.md },
});
