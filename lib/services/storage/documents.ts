import { z } from 'zod/v3';

import { createBoundedSchema, SPOT_PRICE_LIMITS } from '@/lib/core/limits';

import type { Services } from '../interfaces';
import { createJsonDocument } from './json-document';

const instantSchema = z.number().min(0).max(Date.UTC(3000, 0));

const priceCacheSchema = z.object({
  fetchedAt: instantSchema,
  prices: z.array(
    z.object({
      periodStart: instantSchema,
      eurPerMWh: createBoundedSchema(SPOT_PRICE_LIMITS),
      resolutionMin: z.union([z.literal(15), z.literal(60)]),
    }),
  ),
});

const apiKeySchema = z.object({ clientId: z.string(), clientSecret: z.string() });

/** Everything that is stored outside the database. */
export function createDocuments({ keyValueStore, secureStore }: Services) {
  return {
    // Fields are validated one by one in `restoreSettings`, so one bad value costs only itself.
    settings: createJsonDocument(keyValueStore, 'settings', z.record(z.string(), z.unknown())),
    priceCache: createJsonDocument(keyValueStore, 'price-cache', priceCacheSchema),
    apiKey: createJsonDocument(secureStore, 'estfeed-key', apiKeySchema),
  };
}

export type Documents = ReturnType<typeof createDocuments>;
