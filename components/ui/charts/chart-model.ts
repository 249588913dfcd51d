import type { Tone } from '@/constants/design';
import type { IconName } from '@/constants/icons';

export const PLOT_HEIGHT = 150;

export interface Readout {
  label: string;
  value: string;
}

/** One position on the x axis, with one bar or several side by side. */
export interface ChartColumn {
  /** A `NaN` value draws no bar. */
  bars: { value: number; tone: Tone }[];
  getReadout(): Readout;
  /** Shown under the column when there is room for it. */
  axisLabel?: string;
  /** Repeats a bar's colour as a shape under it. Adjacent equal markers are drawn as one. */
  marker?: { icon: IconName; tone: Tone };
}
