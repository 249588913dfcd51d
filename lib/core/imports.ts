import type { ImportDraft, ImportRecord, ImportSource, SkippedRow } from '@/types/consumption';
import type { HourlySeries, Instant, TimeRange } from '@/types/time';

import { addDays, countDaysBetween } from './time/calendar-day';
import { isKnown, summarizeSeries } from './time/hourly-series';
import {
  getCalendarDay,
  getDayRange,
  getLastDay,
  getMonthRange,
  getStartOfDay,
  getTrailingMonths,
} from './time/tallinn-calendar';

const PREVIEW_SKIPPED_ROW_COUNT = 5;
/** Elering may revise a month's readings until this day of the next month. */
const LAST_REVISION_DAY = 5;
const MAX_FRESH_READING_AGE_DAYS = 30;

export interface ImportPreview extends TimeRange {
  source: ImportSource;
  fileName: string | null;
  meterEic: string | null;
  kWh: number;
  rowCount: number;
  coveragePct: number;
  skippedRowCount: number;
  firstSkippedRows: SkippedRow[];
  replacedHourCount: number;
  /** The stored data's meters when the draft's meter is not one of them; otherwise empty. */
  conflictingMeterEics: string[];
}

function findConflictingMeters(
  meterEic: string | null,
  imports: readonly ImportRecord[],
): string[] {
  const storedEics = new Set(imports.flatMap((record) => record.meterEic ?? []));
  return meterEic === null || storedEics.has(meterEic) ? [] : [...storedEics];
}

/** `stored` is the consumption already stored for the draft's range. */
export function buildImportPreview(
  { series, skippedRows, ...draft }: ImportDraft,
  stored: HourlySeries,
  imports: readonly ImportRecord[],
): ImportPreview {
  const { sum, coveragePct } = summarizeSeries(series);
  const replacedValues = stored.values.filter(
    (value, index) => isKnown(value) && isKnown(series.values[index]),
  );
  return {
    ...draft,
    from: series.from,
    to: series.to,
    kWh: sum,
    coveragePct,
    skippedRowCount: skippedRows.length,
    firstSkippedRows: skippedRows.slice(0, PREVIEW_SKIPPED_ROW_COUNT),
    replacedHourCount: replacedValues.length,
    conflictingMeterEics: findConflictingMeters(draft.meterEic, imports),
  };
}

/** Ends at the last midnight, because readings arrive about a day late. */
export function getFullDownloadRange(now: Instant): TimeRange {
  return getTrailingMonths(getStartOfDay(now), 12);
}

/** Covers the hours after `previous` and those that could still be revised when it was fetched. */
export function getUpdateRange(previous: ImportRecord, now: Instant): TimeRange {
  const revisableDay = addDays(getCalendarDay(previous.importedAt), -LAST_REVISION_DAY);
  const revisableFrom = getMonthRange(getDayRange(revisableDay).from).from;
  return { from: Math.min(previous.to, revisableFrom), to: getFullDownloadRange(now).to };
}

export function isConsumptionOutdated(dataRange: TimeRange, now: Instant): boolean {
  return countDaysBetween(getLastDay(dataRange), getCalendarDay(now)) > MAX_FRESH_READING_AGE_DAYS;
}
