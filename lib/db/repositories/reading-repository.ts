import { and, gte, lt, max } from 'drizzle-orm';

import { createSeries, getHourIndex } from '@/lib/core/time/hourly-series';
import type { HourlySeries, TimeRange } from '@/types/time';

import type { Database } from '../database';
import { aggregateArray } from '../json-array';
import { readings } from '../schema';

export function createReadingRepository(database: Database) {
  return {
    /** Returns each hour's most recently imported kWh. */
    loadConsumption: (range: TimeRange): Promise<HourlySeries> =>
      database.runQuery(async (orm) => {
        // Next to max(), SQLite takes a bare column (kWh) from the row that holds the maximum.
        const newest = orm
          .select({
            hourStart: readings.hourStart,
            kWh: readings.kWh,
            revision: max(readings.revision).as('revision'),
          })
          .from(readings)
          .where(and(gte(readings.hourStart, range.from), lt(readings.hourStart, range.to)))
          .groupBy(readings.hourStart)
          .as('newest');
        const [columns] = await orm
          .select({
            hourStarts: aggregateArray(newest.hourStart),
            kWhValues: aggregateArray(newest.kWh),
          })
          .from(newest);

        const series = createSeries(range);
        columns?.hourStarts.forEach((hourStart, index) => {
          series.values[getHourIndex(range, hourStart)] = columns.kWhValues[index] ?? NaN;
        });
        return series;
      }),
  };
}
