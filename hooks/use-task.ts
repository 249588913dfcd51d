import { useRef, useState } from 'react';

import { getErrorCode, type ErrorCode } from '@/lib/core/errors';
import { playHaptic } from '@/lib/haptics';

/** Runs a screen's user-started tasks one at a time, so a double tap is ignored, and keeps their error. */
export function useTask() {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function handleError(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'cancelled') return;
    playHaptic('error');
    setErrorCode(code);
  }

  function runTask(task: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    void task()
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { runTask, isPending, errorCode };
}

export type RunTask = ReturnType<typeof useTask>['runTask'];
