import { throwIfAborted } from '@/lib/core/errors';

/** Time moves only when a test sets it or the code under test sleeps, and sleeping returns at once. */
export function createManualClock(isoTime) {
  let now = Date.parse(isoTime);
  return {
    getTime: () => now,
    setTime(newIsoTime) {
      now = Date.parse(newIsoTime);
    },
    async sleep(durationMs, signal?) {
      throwIfAborted(signal);
      now += durationMs;
    },
  };
}
