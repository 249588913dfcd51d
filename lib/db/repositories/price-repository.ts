import { and, gte, lt, not, sql } from 'drizzle-orm';

import type { SpotPrice } from '@/types/prices';
import type { Instant, TimeRange } from '@/types/time';

import type { Database } from '../database';
import { aggregateArray } from '../json-array';
import { spotPrices } from '../schema';

interface StoredPrices {
  prices: SpotPrice[];
  /** The period starts of the prices that are not final. */
  provisionalStarts: Instant[];
}

export function createPriceRepository(database: Database) {
  return {
    loadPrices: (range: TimeRange): Promise<StoredPrices> =>
      database.runQuery(async (orm) => {
        const [columns] = await orm
          .select({
            periodStarts: aggregateArray(spotPrices.periodStart),
            values: aggregateArray(spotPrices.eurPerMWh),
            resolutions: aggregateArray<SpotPrice['resolutionMin']>(spotPrices.resolutionMin),
            provisionalStarts: aggregateArray(spotPrices.periodStart, not(spotPrices.isFinal)),
          })
          .from(spotPrices)
          .where(
            and(gte(spotPrices.periodStart, range.from), lt(spotPrices.periodStart, range.to)),
          );
        if (!columns) return { prices: [], provisionalStarts: [] };

        const prices = columns.resolutions.map((resolutionMin, index) => ({
          periodStart: columns.periodStarts[index] ?? NaN,
          eurPerMWh: columns.values[index] ?? NaN,
          resolutionMin,
        }));
        return { prices, provisionalStarts: columns.provisionalStarts };
      }),

    /** Upserts in one statement and deletes nothing. Periods before `finalityCutoff` become final. */
    savePrices: (prices: readonly SpotPrice[], finalityCutoff: Instant) =>
      database.runQuery(async (orm) => {
        const rows = prices.map((price) => [
          price.periodStart,
          price.eurPerMWh,
          price.resolutionMin,
        ]);
        await orm
          .insert(spotPrices)
          // SQLite's grammar requires a WHERE clause between a SELECT and ON CONFLICT.
          .select(
            sql`select value ->> 0, value ->> 1, value ->> 2, (value ->> 0) < ${finalityCutoff}
                from json_each(${JSON.stringify(rows)}) where true`,
          )
          .onConflictDoUpdate({
            target: spotPrices.periodStart,
            set: {
              eurPerMWh: sql`excluded.eur_per_mwh`,
              resolutionMin: sql`excluded.resolution_min`,
              isFinal: sql`excluded.is_final`,
            },
          });
      }),
  };
}
