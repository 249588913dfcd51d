import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/design';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  filled: 'onFill',
  outlined: 'accent',
  plain: 'accent',
  muted: 'muted',
  danger: 'danger',
} as const;

interface ButtonProps {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isBusy?: boolean;
  onPress(): void;
}

export function Button({ label, variant = 'filled', icon, isBusy = false, onPress }: ButtonProps) {
  const theme = useTheme();
  const tone = LABEL_TONES[variant];
  const accent = theme.tones.accent.text;
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'filled' && [styles.boxed, { backgroundColor: theme.filledButton }],
        variant === 'outlined' && [styles.boxed, styles.outlined, { borderColor: accent }],
      ]}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden color={variant === 'filled' ? theme.onFill : accent} />
      )}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="button" tone={tone} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  boxed: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  outlined: { borderWidth: 1.5 },
});
