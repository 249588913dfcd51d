import { and, eq, ne, sql } from 'drizzle-orm';

import { shouldRearmAlert } from '@/lib/core/notifications/alert';
import type { Package, PackageDraft } from '@/types/package';
import type { Instant } from '@/types/time';

import type { Database, Orm } from '../database';
import { alertStates, packages } from '../schema';

function listRows(orm: Orm): Promise<Package[]> {
  return orm
    .select()
    .from(packages)
    .orderBy(sql`rowid`);
}

/** Keeps a single current package, and clears the alert's state when `next` re-arms it. */
async function supersedeCurrent(orm: Orm, next: PackageDraft): Promise<void> {
  const isCurrent = eq(packages.isCurrent, true);
  const [previous] = await orm.select().from(packages).where(isCurrent);
  if (previous && shouldRearmAlert(previous, next)) await orm.delete(alertStates);
  await orm.delete(packages).where(and(isCurrent, ne(packages.id, next.id)));
}

/** Each write returns the resulting list, oldest first. */
export function createPackageRepository(database: Database) {
  return {
    listPackages: () => database.runQuery(listRows),

    savePackage: (draft: PackageDraft, createdAt: Instant) =>
      database.runTransaction(async (orm) => {
        if (draft.isCurrent) await supersedeCurrent(orm, draft);
        await orm
          .insert(packages)
          .values({ ...draft, createdAt })
          .onConflictDoUpdate({ target: packages.id, set: draft });
        return listRows(orm);
      }),

    deletePackage: (id: string) =>
      database.runTransaction(async (orm) => {
        await orm.delete(alertStates).where(eq(alertStates.packageId, id));
        await orm.delete(packages).where(eq(packages.id, id));
        return listRows(orm);
      }),
  };
}
