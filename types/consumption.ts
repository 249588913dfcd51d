import type { HourlySeries, Instant, TimeRange } from './time';

export type ImportSource = 'csv' | 'api';

/** `replace` deletes all stored imports first. */
export type ImportMode = 'merge' | 'replace';

export interface ImportRecord extends TimeRange {
  id: number;
  source: ImportSource;
  fileName: string | null;
  meterEic: string | null;
  rowCount: number;
  importedAt: Instant;
}

export type SkipReason =
  | 'invalid-time'
  | 'unaligned-time'
  | 'nonexistent-time'
  | 'future-time'
  | 'duplicate-time'
  | 'invalid-value'
  | 'negative-value';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
}

export interface ParsedConsumption {
  /** kWh per hour, from the first complete hour to the last. */
  series: HourlySeries;
  meterEic: string | null;
  rowCount: number;
  skippedRows: SkippedRow[];
}

/** An import that has been read but not stored. */
export interface ImportDraft extends ParsedConsumption {
  source: ImportSource;
  fileName: string | null;
}

export interface ApiKey {
  clientId: string;
  clientSecret: string;
}

export interface Meter {
  eic: string;
  accessFrom: Instant;
  /** Null while the key still has access to the meter. */
  accessTo: Instant | null;
}
