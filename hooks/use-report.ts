import { useEffect, useState } from 'react';

import { getErrorCode, type ErrorCode } from '@/lib/core/errors';
import type { AppThunk } from '@/lib/store/create-thunk';
import type { DownloadObserver } from '@/lib/store/thunks/price-history-thunks';

import { useAppDispatch } from './use-store';

interface LoadedReport<Report> {
  report: Report | null;
  errorCode: ErrorCode | null;
}

/** Loads a report when the screen opens, and stops its price download when the screen closes. */
export function useReport<Report>(
  loadReport: (observer: DownloadObserver) => AppThunk<LoadedReport<Report>>,
) {
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<LoadedReport<Report> | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const isLoading = loaded === null;

  useEffect(() => {
    if (!isLoading) return;
    let isClosed = false;
    dispatch(loadReport({ onProgress: setProgress, isAbandoned: () => isClosed })).then(
      setLoaded,
      (error: unknown) => setLoaded({ report: null, errorCode: getErrorCode(error) }),
    );
    return () => {
      isClosed = true;
    };
  }, [dispatch, isLoading, loadReport]);

  return {
    report: loaded?.report ?? null,
    errorCode: loaded?.errorCode ?? null,
    isLoading,
    progress,
    reloadReport: () => setLoaded(null),
  };
}
