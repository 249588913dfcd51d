import { AppError } from '@/lib/core/errors';
import { getFullDownloadRange, getUpdateRange, type ImportPreview } from '@/lib/core/imports';
import { combineSeries, summarizeSeries, trimSeries } from '@/lib/core/time/hourly-series';
import type { ImportDraft, Meter } from '@/types/consumption';
import type { HourlySeries } from '@/types/time';

import { createThunk } from '../create-thunk';
import { loadImportPreview, writeImport } from './import-thunks';
import { selectLatestApiImport } from '../selectors/import-selectors';

export interface DownloadRequest {
  /** `update` continues the latest download; `full` covers the last 12 months. */
  mode: 'full' | 'update';
  meterEic?: string;
}

interface DownloadOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export type DownloadOutcome =
  | { kind: 'meter-choice'; meters: Meter[] }
  | { kind: 'stored' | 'meter-conflict'; preview: ImportPreview };

/** Stores the readings at once, unless they are another meter's: then the user decides. */
const importReadings = createThunk(
  async (context, downloaded: HourlySeries, meterEic: string): Promise<DownloadOutcome> => {
    const series = trimSeries(downloaded);
    if (!series) throw new AppError('no-meter-readings', 'no hour of the range has a value');
    const rowCount = summarizeSeries(series).knownHourCount;
    const draft: ImportDraft = {
      source: 'api',
      fileName: null,
      meterEic,
      series,
      rowCount,
      skippedRows: [],
    };
    const preview = await loadImportPreview(context, draft);
    if (preview.conflictingMeterEics.length > 0) {
      context.scope.importDraft = draft;
      return { kind: 'meter-conflict', preview };
    }
    // The held draft is left alone: it may be a file whose preview is open.
    await context.runWrite(() => writeImport(context, draft, 'merge'));
    return { kind: 'stored', preview };
  },
);

/** Repeating a request that failed or was cancelled resumes after its last completed window. */
export const downloadConsumption = createThunk(
  async (
    { dispatch, getState, services, documents, scope },
    request: DownloadRequest,
    { onProgress, signal }: DownloadOptions = {},
  ): Promise<DownloadOutcome> => {
    const { value: key } = await documents.apiKey.load();
    if (!key) throw new AppError('key-rejected', 'no key is stored');
    const now = services.clock.getTime();
    const previous = request.mode === 'update' ? selectLatestApiImport(getState()) : undefined;
    const range = previous ? getUpdateRange(previous, now) : getFullDownloadRange(now);
    const meterEic = previous?.meterEic ?? request.meterEic;

    const checkpointKey = JSON.stringify([meterEic, range]);
    const windows = scope.downloadCheckpoints.get(checkpointKey) ?? [];
    scope.downloadCheckpoints.set(checkpointKey, windows);
    const result = await services.gridOperator.getConsumption(
      windows.at(-1)?.to ?? range.from,
      range.to,
      key,
      {
        meterEic,
        signal,
        onProgress(window) {
          windows.push(window);
          onProgress?.((window.to - range.from) / (range.to - range.from));
        },
      },
    );
    scope.downloadCheckpoints.delete(checkpointKey);

    if (result.kind === 'meter-choice') return result;
    return dispatch(
      importReadings(combineSeries(range, [...windows, result.series]), result.meterEic),
    );
  },
);
