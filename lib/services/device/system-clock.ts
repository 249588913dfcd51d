import { throwIfAborted } from '@/lib/core/errors';

import type { Clock } from '../interfaces';

export const systemClock: Clock = {
  getTime: () => Date.now(),

  async sleep(durationMs, signal) {
    throwIfAborted(signal);
    await new Promise<void>((resolve) => {
      const endSleep = () => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', endSleep);
        resolve();
      };
      const timer = setTimeout(endSleep, durationMs);
      signal?.addEventListener('abort', endSleep);
    });
    throwIfAborted(signal);
  },
};
