import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useTheme } from '@/hooks/use-theme';
import type { AxisScale } from '@/lib/charts/axis-scale';

import { PLOT_HEIGHT, type ChartColumn } from './chart-model';

const BAR_SHARE_OF_COLUMN = 0.72;
const MAX_BAR_WIDTH = 40;
/** The library leaves this much space above its top rule. */
const LIBRARY_TOP_PADDING = 10;

interface BarPlotProps {
  columns: readonly ChartColumn[];
  scale: AxisScale;
  width: number;
}

/** Only the bars and rules. Labels and the selection are drawn around it, so dragging never redraws it. */
export function BarPlot({ columns, scale, width }: BarPlotProps) {
  const { tones, divider } = useTheme();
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
    <View aria-hidden style={styles.plot}>
      <BarChart
        data={data}
        width={width}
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
        initialSpacing={columnGap / 2}
        endSpacing={0}
        rulesType="solid"
        rulesColor={divider}
        xAxisColor={tones.muted.graphic}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideYAxisText
        disablePress
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: -LIBRARY_TOP_PADDING,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
