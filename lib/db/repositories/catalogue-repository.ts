import { sql } from 'drizzle-orm';

import type { StoredCatalogue } from '@/types/package';

import type { Database } from '../database';
import { catalogueEntries, catalogueMeta } from '../schema';

export function createCatalogueRepository(database: Database) {
  return {
    loadCatalogue: (): Promise<StoredCatalogue | null> =>
      database.runQuery(async (orm) => {
        const [meta] = await orm.select().from(catalogueMeta);
        if (!meta) return null;
        return {
          ...meta,
          entries: await orm
            .select()
            .from(catalogueEntries)
            .orderBy(sql`rowid`),
        };
      }),

    replaceCatalogue: ({ entries, ...meta }: StoredCatalogue) =>
      database.runTransaction(async (orm) => {
        await orm.delete(catalogueEntries);
        await orm.delete(catalogueMeta);
        await orm.insert(catalogueEntries).values(entries);
        await orm.insert(catalogueMeta).values(meta);
      }),
  };
}
