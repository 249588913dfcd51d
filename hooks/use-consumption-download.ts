import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';

import { playHaptic } from '@/lib/haptics';
import {
  downloadConsumption,
  type DownloadOutcome,
  type DownloadRequest,
} from '@/lib/store/thunks/download-thunks';

import { useAppNavigation } from './use-app-navigation';
import { useAppDispatch } from './use-store';
import { useTask } from './use-task';

/** Drives a consumption download. Leaving the screen cancels it, and it can be resumed later. */
export function useConsumptionDownload() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runTask, isPending, errorCode } = useTask();
  const controllerRef = useRef<AbortController>(null);
  const [lastRequest, setLastRequest] = useState<DownloadRequest>({ mode: 'full' });
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState<DownloadOutcome | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  // A year takes over a minute, and an automatic screen lock would suspend the download.
  useEffect(() => {
    if (!isPending) return;
    void Promise.allSettled([activateKeepAwakeAsync()]);
    return () => void Promise.allSettled([deactivateKeepAwake()]);
  }, [isPending]);

  function startDownload(request: DownloadRequest): void {
    runTask(async () => {
      const controller = new AbortController();
      controllerRef.current = controller;
      setLastRequest(request);
      setProgress(0);
      setOutcome(null);
      const result = await dispatch(
        downloadConsumption(request, { onProgress: setProgress, signal: controller.signal }),
      );
      setOutcome(result);
      if (result.kind === 'stored') playHaptic('success');
      if (result.kind === 'meter-conflict') {
        navigation.navigate('ImportPreview', { preview: result.preview });
      }
    });
  }

  return {
    isDownloading: isPending,
    progress,
    outcome,
    errorCode,
    startDownload,
    retryDownload: () => startDownload(lastRequest),
    cancelDownload: () => controllerRef.current?.abort(),
  };
}
