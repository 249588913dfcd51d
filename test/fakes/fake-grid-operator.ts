import { AppError } from '@/lib/core/errors';
import { addDays } from '@/lib/core/time/calendar-day';
import { combineSeries } from '@/lib/core/time/hourly-series';
import { DAY_MS, splitRange } from '@/lib/core/time/range';
import { getCalendarDay, getInstantAt } from '@/lib/core/time/tallinn-calendar';
import type { Clock, GridOperator } from '@/lib/services/interfaces';
import type { ApiKey, Meter } from '@/types/consumption';
import type { Instant, TimeRange } from '@/types/time';

import { generatePrice, generatePrices, generateSeries } from './generated-data';

export const HOME_METER: Meter = {
  eic: '38ZEE-00000001-A',
  accessFrom: Date.UTC(2024, 4, 1),
  accessTo: null,
};
export const COTTAGE_METER: Meter = {
  eic: '38ZEE-00000002-B',
  accessFrom: Date.UTC(2022, 5, 1),
  accessTo: null,
};

const PUBLICATION_HOUR = 14;
const PRICE_LATENCY_MS = 20;
const WINDOW_LATENCY_MS = 150;

export type RemoteFault = 'network' | 'timeout' | 'service-error';

interface FakeGridOperator extends GridOperator {
  fault: RemoteFault | null;
  /** Null rejects every key, as a 401 does. */
  acceptedKey: ApiKey | null;
  meters: Meter[];
  /** Returns EUR/MWh, or `NaN` to leave the period out of the response. */
  getPrice(instant: Instant): number;
  priceRequests: TimeRange[];
  consumptionRequests: TimeRange[];
}

/** The market day ends at 01:00 in Tallinn, and the next one is published in the afternoon. */
function getPublishedUntil(now: Instant): Instant {
  const today = getCalendarDay(now);
  return getInstantAt(addDays(today, now >= getInstantAt(today, PUBLICATION_HOUR) ? 2 : 1), 1);
}

export function createFakeGridOperator(clock: Clock, acceptedKey: ApiKey): FakeGridOperator {
  async function simulateRequest(latencyMs: number, signal?: AbortSignal): Promise<void> {
    await clock.sleep(latencyMs, signal);
    if (fake.fault) throw new AppError(fake.fault, 'injected fault');
  }

  const fake: FakeGridOperator = {
    fault: null,
    acceptedKey,
    meters: [HOME_METER],
    getPrice: generatePrice,
    priceRequests: [],
    consumptionRequests: [],

    async getPrices(from, to) {
      fake.priceRequests.push({ from, to });
      await simulateRequest(PRICE_LATENCY_MS);
      return generatePrices(
        { from, to: Math.min(to, getPublishedUntil(clock.getTime())) },
        fake.getPrice,
      );
    },

    async getConsumption(from, to, key, { meterEic, onProgress, signal } = {}) {
      await simulateRequest(WINDOW_LATENCY_MS, signal);
      if (
        key.clientId !== fake.acceptedKey?.clientId ||
        key.clientSecret !== fake.acceptedKey.clientSecret
      ) {
        throw new AppError('key-rejected', 'key differs from acceptedKey');
      }
      const meters = fake.meters.filter(({ eic }) => (meterEic ?? eic) === eic);
      if (!meters[0]) throw new AppError('no-meter', 'meterEic is not in meters');
      if (meters[1]) return { kind: 'meter-choice', meters };

      const windows = splitRange({ from, to }, 30 * DAY_MS).map((range) => generateSeries(range));
      for (const window of windows) {
        await simulateRequest(WINDOW_LATENCY_MS, signal);
        fake.consumptionRequests.push({ from: window.from, to: window.to });
        onProgress?.(window);
      }
      return {
        kind: 'readings',
        meterEic: meters[0].eic,
        series: combineSeries({ from, to }, windows),
      };
    },
  };
  return fake;
}
