import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  onPress?(): void;
}

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const theme = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: tone ? theme.tones[tone].wash : theme.card },
    style,
  ];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
});
