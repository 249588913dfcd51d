import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useTheme } from '@/hooks/use-theme';
import type { AxisScale } from '@/lib/charts/axis-scale';

import { PLOT_HEIGHT, type ChartColumn } from './chart-model';

const BAR_SHARE_OF_COLUMN = 0.72;
const MAX_BAR_WIDTH = 40;
const TOP_PADDING = 10;

interface BarPlotProps {
  columns: readonly ChartColumn[];
  scale: AxisScale;
  width: number;
}

/** Only the bars. The axes and the selection are drawn around them, so dragging redraws no bar. */
export function BarPlot({ columns, scale, width }: BarPlotProps) {
  const { tones } = useTheme();
  const columnWidth = width / columns.length;
  const barCount = columns[0]?.bars.length ?? 1;
  const barWidth = Math.min(MAX_BAR_WIDTH, (columnWidth * BAR_SHARE_OF_COLUMN) / barCount);
  const columnGap = columnWidth - barWidth * barCount;
  const stepHeight = PLOT_HEIGHT / (scale.sectionsAbove + scale.sectionsBelow);
  const data = columns.flatMap(({ bars }) =>
    bars.map(({ value, tone }, index) => ({
      value: Number.isNaN(value) ? 0 : value,
      frontColor: Number.isNaN(value) ? 'transparent' : tones[tone].graphic,
      spacing: index === barCount - 1 ? columnGap : 0,
    })),
  );

  return (
    <View aria-hidden style={[styles.plot, { left: columnGap / 2 }]}>
      <BarChart
        data={data}
        width={width - columnGap / 2}
        height={stepHeight * scale.sectionsAbove}
        stepHeight={stepHeight}
        stepValue={scale.step}
        maxValue={scale.step * scale.sectionsAbove}
        noOfSections={scale.sectionsAbove}
        noOfSectionsBelowXAxis={scale.sectionsBelow}
        barWidth={barWidth}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        minHeight={2}
        initialSpacing={0}
        endSpacing={0}
        yAxisExtraHeight={TOP_PADDING}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: -TOP_PADDING,
    right: 0,
    pointerEvents: 'none',
  },
});
