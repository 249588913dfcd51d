import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/design';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

import type { ChartColumn } from './chart-model';

const ICON_SIZE = 12;

type MarkerRun = NonNullable<ChartColumn['marker']> & { startIndex: number; length: number };

function groupMarkerRuns(columns: readonly ChartColumn[]): MarkerRun[] {
  const runs: MarkerRun[] = [];
  columns.forEach(({ marker }, index) => {
    if (!marker) return;
    const previousRun = runs.at(-1);
    if (previousRun && columns[index - 1]?.marker?.icon === marker.icon) previousRun.length++;
    else runs.push({ ...marker, startIndex: index, length: 1 });
  });
  return runs;
}

interface MarkerStripProps {
  columns: readonly ChartColumn[];
  width: number;
}

export function MarkerStrip({ columns, width }: MarkerStripProps) {
  const { tones } = useTheme();
  const columnWidth = width / columns.length;
  const runs = groupMarkerRuns(columns);
  if (runs.length === 0) return null;
  return (
    <View style={styles.strip}>
      {runs.map(({ icon, tone, startIndex, length }) => (
        <View
          key={startIndex}
          style={[
            styles.run,
            {
              left: startIndex * columnWidth,
              width: length * columnWidth,
              borderColor: tones[tone].text,
            },
          ]}
        >
          <Icon name={icon} size={ICON_SIZE} tone={tone} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: SPACING.xl },
  run: {
    position: 'absolute',
    top: SPACING.xs,
    paddingTop: 1,
    alignItems: 'center',
    borderTopWidth: 2,
  },
});
