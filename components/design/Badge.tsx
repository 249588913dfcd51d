import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/design';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <Stack direction="row" gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
