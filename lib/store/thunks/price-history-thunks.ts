import { getErrorCode, type ErrorCode } from '@/lib/core/errors';
import { getFinalityCutoff, planPriceRequests } from '@/lib/core/prices/history';
import { toHourlyPrices } from '@/lib/core/prices/hourly-prices';
import type { HourlySeries, TimeRange } from '@/types/time';

import { createThunk } from '../create-thunk';

export interface DownloadObserver {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Checked between requests, so that a download nobody waits for stops. */
  isAbandoned?(): boolean;
}

interface PriceHistory {
  prices: HourlySeries;
  /** Set when missing prices could not be downloaded. `prices` then holds what is stored. */
  errorCode: ErrorCode | null;
}

const downloadPrices = createThunk(
  async (
    { services, repositories, runWrite },
    requests: TimeRange[],
    observer: DownloadObserver,
  ) => {
    // Newest first: if the connection drops, the recent months are the ones that are stored.
    for (const [index, { from, to }] of [...requests].reverse().entries()) {
      if (observer.isAbandoned?.()) return;
      observer.onProgress?.(index / requests.length);
      const finalityCutoff = getFinalityCutoff(services.clock.getTime());
      const prices = await services.gridOperator.getPrices(from, to);
      await runWrite(() => repositories.prices.savePrices(prices, finalityCutoff));
    }
  },
);

/** Downloads and stores the prices that `range` lacks, then returns its hourly prices. */
export const loadPriceHistory = createThunk(
  async (
    { dispatch, services, repositories },
    range: TimeRange,
    observer: DownloadObserver = {},
  ): Promise<PriceHistory> => {
    const stored = await repositories.prices.loadPrices(range);
    const prices = toHourlyPrices(stored.prices, range);
    const requests = planPriceRequests(prices, stored.provisionalStarts, services.clock.getTime());
    if (requests.length === 0) return { prices, errorCode: null };

    const errorCode = await dispatch(downloadPrices(requests, observer)).then(
      () => null,
      getErrorCode,
    );
    const updated = await repositories.prices.loadPrices(range);
    return { prices: toHourlyPrices(updated.prices, range), errorCode };
  },
);
