const TARGET_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];
const MIN_STEP = 0.01;

export interface AxisScale {
  step: number;
  sectionsAbove: number;
  sectionsBelow: number;
  /** From the top of the axis to its bottom. */
  ticks: number[];
}

/** Returns a scale of round steps that includes zero and every finite value. */
export function getAxisScale(values: readonly number[]): AxisScale {
  const finiteValues = values.filter(Number.isFinite);
  const [min, max] = [Math.min(0, ...finiteValues), Math.max(0, ...finiteValues)];
  const rawStep = Math.max(MIN_STEP, (max - min) / TARGET_SECTION_COUNT || 1);
  const magnitude = 10 ** Math.floor(Math.log10(rawStep));
  const step =
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= rawStep) ?? 10);
  const sectionsAbove = Math.max(1, Math.ceil(max / step));
  const sectionsBelow = Math.ceil(Math.abs(min) / step);
  const ticks = Array.from(
    { length: sectionsAbove + sectionsBelow + 1 },
    (_, index) => (sectionsAbove - index) * step,
  );
  return { step, sectionsAbove, sectionsBelow, ticks };
}

/** Returns 0 for a value at the top of the axis and 1 for a value at its bottom. */
export function getFractionFromTop(
  { step, sectionsAbove, sectionsBelow }: AxisScale,
  value: number,
): number {
  return (sectionsAbove - value / step) / (sectionsAbove + sectionsBelow);
}
