/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A Tallinn calendar day, `yyyy-MM-dd`. */
export type CalendarDay = string;

/** A Tallinn calendar month, `yyyy-MM`. */
export type CalendarMonth = string;

/** The half-open interval `[from, to)`. */
export interface TimeRange {
  from: Instant;
  to: Instant;
}

/** One value for each hour of the range. `NaN` marks a missing value, so it cannot pass for zero. */
export interface HourlySeries extends TimeRange {
  values: number[];
}
