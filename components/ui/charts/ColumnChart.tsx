import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Stack, Text } from '@/components/design';
import { SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { getAxisScale, getFractionFromTop } from '@/lib/charts/axis-scale';

import { BarPlot } from './BarPlot';
import { PLOT_HEIGHT, type ChartColumn } from './chart-model';
import { ChartReadout } from './ChartReadout';
import { GridLines } from './GridLines';
import { MarkerStrip } from './MarkerStrip';
import { NowMarker } from './NowMarker';
import { XAxis } from './XAxis';
import { YAxis } from './YAxis';

/** A drag must be this clearly horizontal before the chart takes it from the scroll view. */
const DRAG_THRESHOLD = 8;

interface ColumnChartProps {
  columns: readonly ChartColumn[];
  unit: string;
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** The column to mark as the present. */
  nowIndex?: number;
  initialIndex?: number;
  /** Drawn as a horizontal line. */
  referenceValue?: number;
}

export function ColumnChart({
  columns,
  unit,
  summary,
  nowIndex,
  initialIndex = 0,
  referenceValue,
}: ColumnChartProps) {
  const { text, divider } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const scale = getAxisScale([
    referenceValue ?? 0,
    ...columns.flatMap(({ bars }) => bars.map(({ value }) => value)),
  ]);
  const columnWidth = width / columns.length;
  const clampIndex = (index: number) => Math.max(0, Math.min(columns.length - 1, index));
  const selectedIndex = clampIndex(touchedIndex ?? nowIndex ?? initialIndex);
  const readout = columns[selectedIndex]?.getReadout();
  useAnnouncement(
    readout && touchedIndex !== null ? `${readout.label}, ${readout.value}` : undefined,
  );

  const selectAtPosition = ({ x }: { x: number }) =>
    setTouchedIndex(clampIndex(Math.floor(x / columnWidth)));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(selectAtPosition)
    .onUpdate(selectAtPosition);

  return (
    <Stack gap="none">
      {readout && (
        <ChartReadout
          {...readout}
          onStep={(offset) => setTouchedIndex(clampIndex(selectedIndex + offset))}
        />
      )}
      <Stack accessible role="img" aria-label={summary} gap="lg">
        <Text variant="micro" tone="muted">
          {unit}
        </Text>
        <View style={styles.axes}>
          <YAxis ticks={scale.ticks} />
          <Stack gap="none" isFlexible>
            <GestureDetector gesture={dragGesture} touchAction="pan-y">
              <View
                collapsable={false}
                style={styles.plot}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
              >
                <View
                  style={[
                    styles.selection,
                    {
                      left: selectedIndex * columnWidth,
                      width: columnWidth,
                      backgroundColor: divider,
                    },
                  ]}
                />
                <GridLines ticks={scale.ticks} />
                {width > 0 && <BarPlot columns={columns} scale={scale} width={width} />}
                {referenceValue !== undefined && (
                  <View
                    style={[
                      styles.reference,
                      {
                        top: getFractionFromTop(scale, referenceValue) * PLOT_HEIGHT,
                        backgroundColor: text,
                      },
                    ]}
                  />
                )}
                {nowIndex !== undefined && <NowMarker centerX={(nowIndex + 0.5) * columnWidth} />}
              </View>
            </GestureDetector>
            <MarkerStrip columns={columns} width={width} />
            <XAxis columns={columns} width={width} />
          </Stack>
        </View>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  axes: { flexDirection: 'row' },
  plot: { height: PLOT_HEIGHT },
  selection: { position: 'absolute', height: PLOT_HEIGHT, borderRadius: SPACING.xs, opacity: 0.7 },
  reference: { position: 'absolute', left: 0, right: 0, height: 2 },
});
