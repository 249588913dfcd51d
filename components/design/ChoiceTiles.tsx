import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/design';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const GAP_ALLOWANCE_PCT = 3;

interface Choice<Value> {
  value: Value;
  label: string;
  /** Read out in place of a label that is abbreviated. */
  spokenLabel?: string;
  icon?: IconName;
  badge?: ReactNode;
}

interface ChoiceTilesProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  selected: Value;
  /** Tiles still wrap earlier when their labels need the room. */
  maxColumnCount?: number;
  isOnCard?: boolean;
  onSelect(value: NoInfer<Value>): void;
}

export function ChoiceTiles<Value extends string | number>({
  label,
  choices,
  selected,
  maxColumnCount = 4,
  isOnCard,
  onSelect,
}: ChoiceTilesProps<Value>) {
  const { tones, card, inset } = useTheme();
  const idleColor = isOnCard ? inset : card;
  const minWidth = `${100 / maxColumnCount - GAP_ALLOWANCE_PCT}%` as const;

  return (
    <Stack role="radiogroup" aria-label={label} direction="wrap" gap="sm">
      {choices.map((choice) => {
        const isSelected = choice.value === selected;
        const colors = isSelected
          ? { backgroundColor: tones.accent.wash, borderColor: tones.accent.graphic }
          : { backgroundColor: idleColor, borderColor: idleColor };
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.spokenLabel}
            style={[styles.tile, choice.icon && styles.iconTile, colors, { minWidth }]}
            onPress={() => {
              playHaptic('choose');
              onSelect(choice.value);
            }}
          >
            {choice.icon && <Icon name={choice.icon} tone={isSelected ? 'accent' : 'muted'} />}
            <Text variant="label" tone={isSelected ? 'accent' : undefined} isCentered>
              {choice.label}
            </Text>
            {choice.badge}
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  iconTile: { flexDirection: 'column', gap: SPACING.xs },
});
