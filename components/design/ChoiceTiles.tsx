import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/design';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Just under 100, so that rounding never pushes a row's last tile onto the next row. */
const ROW_WIDTH_PCT = 99.5;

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
  maxColumnCount = 2,
  isOnCard,
  onSelect,
}: ChoiceTilesProps<Value>) {
  const { tones, card, inset } = useTheme();
  const idleColor = isOnCard ? inset : card;
  const minWidth = `${ROW_WIDTH_PCT / maxColumnCount}%` as const;

  return (
    <Stack role="radiogroup" aria-label={label} direction="wrap" gap="none" style={styles.grid}>
      {choices.map((choice) => {
        const isSelected = choice.value === selected;
        const colors = isSelected
          ? { backgroundColor: tones.accent.wash, borderColor: tones.accent.graphic }
          : { backgroundColor: idleColor, borderColor: idleColor };
        return (
          <View key={choice.value} style={[styles.cell, { minWidth }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={choice.spokenLabel}
              style={[styles.tile, choice.icon && styles.iconTile, colors]}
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
          </View>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  iconTile: { flexDirection: 'column' },
});
