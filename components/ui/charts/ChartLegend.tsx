import { StyleSheet, View } from 'react-native';

import { Footnote, Icon, Stack } from '@/components/design';
import type { Tone } from '@/constants/design';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';

interface LegendItem {
  label: string;
  /** Without a tone the item stands for the reference line. */
  tone?: Tone;
  icon?: IconName;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }) {
  const { tones, text } = useTheme();
  return (
    <Stack direction="wrap">
      {items.map(({ label, tone, icon }) => (
        <Stack key={tone ?? 'reference'} direction="row" gap="xs">
          <View
            style={
              tone
                ? [styles.swatch, { backgroundColor: tones[tone].graphic }]
                : [styles.line, { backgroundColor: text }]
            }
          />
          {icon && <Icon name={icon} size={12} tone={tone} />}
          <Footnote>{label}</Footnote>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  line: { width: 10, height: 2 },
});
