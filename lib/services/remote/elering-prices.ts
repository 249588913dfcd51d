import { z } from 'zod/v3';

import { createBoundedSchema, SPOT_PRICE_LIMITS } from '@/lib/core/limits';
import { mergePrices } from '@/lib/core/prices/history';
import { MINUTE_MS, SECOND_MS, toUtcTimestamp } from '@/lib/core/time/range';
import type { SpotPrice } from '@/types/prices';

import type { GridOperator } from '../interfaces';
import { parseJsonResponse, type SendRequest } from './http-client';

/** Responses state no resolution: the market moved from hours to quarters at this instant. */
const QUARTER_RESOLUTION_START = Date.parse('2025-09-30T22:00:00Z');

export function toSpotPrice(unixSeconds: number, eurPerMWh: number): SpotPrice {
  const periodStart = unixSeconds * SECOND_MS;
  return {
    periodStart,
    eurPerMWh,
    resolutionMin: periodStart < QUARTER_RESOLUTION_START ? 60 : 15,
  };
}

function isAligned({ periodStart, resolutionMin }: SpotPrice): boolean {
  return periodStart % (resolutionMin * MINUTE_MS) === 0;
}

const pricesSchema = z
  .array(z.object({ timestamp: z.number(), price: createBoundedSchema(SPOT_PRICE_LIMITS) }))
  .transform((rows) => rows.map(({ timestamp, price }) => toSpotPrice(timestamp, price)))
  .refine((prices) => prices.every(isAligned));

const responseSchema = z.object({
  success: z.literal(true),
  data: z.object({ ee: pricesSchema.nullish() }),
});

export function createPriceClient(
  sendRequest: SendRequest,
  pricesUrl: string,
): Pick<GridOperator, 'getPrices'> {
  return {
    async getPrices(from, to) {
      // The API's end bound is inclusive.
      const query = { start: toUtcTimestamp(from), end: toUtcTimestamp(to - SECOND_MS) };
      const { data } = parseJsonResponse(await sendRequest(pricesUrl, { query }), responseSchema);
      return mergePrices([], data.ee ?? [], { from, to });
    },
  };
}
