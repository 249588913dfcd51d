import { Pressable, StyleSheet, Switch } from 'react-native';

import { useIsCompact } from '@/hooks/use-is-compact';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';

import { Card } from './Card';
import { RowContent, type RowContentProps } from './RowContent';
import { Stack } from './Stack';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const isCompact = useIsCompact();
  const { tones, onFill } = useTheme();

  function toggleValue(): void {
    playHaptic('choose');
    onChange(!value);
  }

  return (
    <Card style={isCompact ? styles.stacked : styles.inline}>
      <Stack isFlexible={!isCompact} style={styles.content}>
        <RowContent {...content} />
      </Stack>
      {/* Extends the switch's touch target over the card. Screen readers use the switch itself. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={toggleValue}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={toggleValue}
        thumbColor={onFill}
        trackColor={{ true: tones.accent.graphic, false: tones.muted.graphic }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  content: { alignSelf: 'stretch', justifyContent: 'center' },
});
