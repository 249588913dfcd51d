import { z } from 'zod/v3';

import { AppError } from '@/lib/core/errors';
import { MAX_READING_KWH } from '@/lib/core/limits';
import { combineSeries, createSeries, getHourIndex } from '@/lib/core/time/hourly-series';
import {
  containsInstant,
  countHours,
  DAY_MS,
  floorInstant,
  getEnclosingRange,
  HOUR_MS,
  intersectRanges,
  splitRange,
  toUtcTimestamp,
} from '@/lib/core/time/range';
import type { Meter } from '@/types/consumption';
import type { HourlySeries, TimeRange } from '@/types/time';

import type { GridOperator } from '../interfaces';
import {
  createEstfeedTransport,
  type EstfeedCaller,
  type EstfeedConfig,
} from './estfeed-transport';
import { parseJsonResponse } from './http-client';

/** The limit is 31 days, and Tallinn's October is an hour longer than that. */
const WINDOW_DURATION_MS = 30 * DAY_MS;

const instantSchema = z.string().transform(Date.parse).pipe(z.number());

const meteringPointsSchema = z.array(
  z.object({
    eic: z.string().min(1).max(64),
    commodityType: z.string(),
    periods: z.array(z.object({ from: instantSchema, to: instantSchema.nullish() })),
  }),
);

const intervalSchema = z.object({
  periodStart: instantSchema.refine((instant) => instant % HOUR_MS === 0),
  consumptionKwh: z.number().min(0).max(MAX_READING_KWH).nullish(),
});

const meteringDataSchema = z.array(
  z.object({
    meteringPointEic: z.string(),
    accountingIntervals: z.array(intervalSchema).nullish(),
    error: z.unknown().optional(),
  }),
);

function toRangeQuery({ from, to }: TimeRange) {
  return { startDateTime: toUtcTimestamp(from), endDateTime: toUtcTimestamp(to) };
}

/** The API counts hours from the request's start, so the bounds are kept on whole hours. */
function getAccessibleRange(meter: Meter, range: TimeRange): TimeRange {
  return intersectRanges(range, {
    from: floorInstant(meter.accessFrom, HOUR_MS),
    to: floorInstant(meter.accessTo ?? range.to, HOUR_MS),
  });
}

export function createConsumptionClient(
  config: EstfeedConfig,
): Pick<GridOperator, 'getConsumption'> {
  const sendAuthorized = createEstfeedTransport(config);

  /** Gas meters report `consumptionKwh` too, so they must be excluded by commodity. */
  async function listElectricityMeters(caller: EstfeedCaller, range: TimeRange): Promise<Meter[]> {
    const response = await sendAuthorized(caller, 'metering-point-eics', toRangeQuery(range));
    return parseJsonResponse(response, meteringPointsSchema)
      .filter((point) => point.commodityType === 'ELECTRICITY')
      .flatMap(({ eic, periods }) => {
        const access = getEnclosingRange(
          periods.map(({ from, to }) => ({ from, to: to ?? Infinity })),
        );
        return access
          ? {
              eic,
              accessFrom: access.from,
              accessTo: Number.isFinite(access.to) ? access.to : null,
            }
          : [];
      })
      .filter((meter) => countHours(getAccessibleRange(meter, range)) > 0);
  }

  async function fetchWindow(
    caller: EstfeedCaller,
    eic: string,
    window: TimeRange,
  ): Promise<HourlySeries> {
    const query = { ...toRangeQuery(window), resolution: 'one_hour', meteringPointEics: eic };
    const response = await sendAuthorized(caller, 'metering-data', query);
    const meterData = parseJsonResponse(response, meteringDataSchema).find(
      (data) => data.meteringPointEic === eic,
    );
    if (meterData?.error) {
      throw new AppError('service-error', 'metering-data reports an error for the meter');
    }

    const series = createSeries(window);
    for (const { periodStart, consumptionKwh } of meterData?.accountingIntervals ?? []) {
      if (containsInstant(window, periodStart)) {
        series.values[getHourIndex(window, periodStart)] = consumptionKwh ?? NaN;
      }
    }
    return series;
  }

  return {
    async getConsumption(from, to, key, { meterEic, onProgress, signal } = {}) {
      const caller: EstfeedCaller = { key, signal, token: null };
      const allMeters = await listElectricityMeters(caller, { from, to });
      const meters = allMeters.filter(({ eic }) => meterEic === undefined || eic === meterEic);
      if (meters.length > 1) return { kind: 'meter-choice', meters };
      const [meter] = meters;
      if (!meter) {
        throw new AppError('no-meter', 'key has no matching electricity meter in the range');
      }

      const windows: HourlySeries[] = [];
      for (const range of splitRange(getAccessibleRange(meter, { from, to }), WINDOW_DURATION_MS)) {
        const window = await fetchWindow(caller, meter.eic, range);
        windows.push(window);
        onProgress?.(window);
      }
      return {
        kind: 'readings',
        meterEic: meter.eic,
        series: combineSeries({ from, to }, windows),
      };
    },
  };
}
