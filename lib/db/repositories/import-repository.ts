import { and, count, desc, eq, getTableColumns, max, min, sql } from 'drizzle-orm';

import { HOUR_MS } from '@/lib/core/time/range';
import type { ImportDraft, ImportMode, ImportRecord } from '@/types/consumption';
import type { HourlySeries, Instant } from '@/types/time';

import type { Database, Orm } from '../database';
import { imports, readings } from '../schema';

function listRecords(orm: Orm): Promise<ImportRecord[]> {
  const { revision, ...recordColumns } = getTableColumns(imports);
  return orm.select(recordColumns).from(imports).orderBy(desc(revision));
}

async function getNextRevision(orm: Orm): Promise<number> {
  const [row] = await orm.select({ revision: max(imports.revision) }).from(imports);
  return (row?.revision ?? 0) + 1;
}

/** All downloads for a meter share one record, so daily updates do not grow the list. */
async function findReusableId(
  orm: Orm,
  { source, meterEic }: ImportDraft,
): Promise<number | undefined> {
  if (source !== 'api' || meterEic === null) return undefined;
  const [row] = await orm
    .select({ id: imports.id })
    .from(imports)
    .where(and(eq(imports.source, source), eq(imports.meterEic, meterEic)));
  return row?.id;
}

/** One statement for all rows. JSON writes a missing hour (`NaN`) as null, which is left out. */
function upsertReadings(orm: Orm, series: HourlySeries, importId: number, revision: number) {
  return orm
    .insert(readings)
    .select(
      sql`select ${series.from} + key * ${HOUR_MS}, ${importId}, value, ${revision}
          from json_each(${JSON.stringify(series.values)}) where type != 'null'`,
    )
    .onConflictDoUpdate({
      target: [readings.hourStart, readings.importId],
      set: { kWh: sql`excluded.kwh`, revision },
    });
}

/** Recomputes an extended record's range and row count from its readings. */
async function updateExtent(orm: Orm, id: number): Promise<void> {
  const [extent] = await orm
    .select({
      from: min(readings.hourStart).mapWith(Number),
      to: sql`${max(readings.hourStart)} + ${HOUR_MS}`.mapWith(Number),
      rowCount: count(),
    })
    .from(readings)
    .where(eq(readings.importId, id));
  if (extent) await orm.update(imports).set(extent).where(eq(imports.id, id));
}

/** Each write returns the resulting list, newest first. */
export function createImportRepository(database: Database) {
  return {
    listImports: () => database.runQuery(listRecords),

    saveImport: (draft: ImportDraft, mode: ImportMode, importedAt: Instant) =>
      database.runTransaction(async (orm) => {
        if (mode === 'replace') {
          await orm.delete(readings);
          await orm.delete(imports);
        }
        const { source, fileName, meterEic, rowCount, series } = draft;
        const revision = await getNextRevision(orm);
        const reusableId = await findReusableId(orm, draft);
        // A record's id is the revision that created it, which no other record can hold.
        const id = reusableId ?? revision;
        await orm
          .insert(imports)
          .values({
            id,
            source,
            fileName,
            meterEic,
            rowCount,
            from: series.from,
            to: series.to,
            importedAt,
            revision,
          })
          .onConflictDoUpdate({ target: imports.id, set: { importedAt, revision } });
        await upsertReadings(orm, series, id, revision);
        if (reusableId !== undefined) await updateExtent(orm, id);
        return listRecords(orm);
      }),

    deleteImport: (id: number) =>
      database.runTransaction(async (orm) => {
        await orm.delete(readings).where(eq(readings.importId, id));
        await orm.delete(imports).where(eq(imports.id, id));
        return listRecords(orm);
      }),
  };
}
