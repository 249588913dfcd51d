import { sql } from 'drizzle-orm';

import type { Database } from './database';
import * as schema from './schema';

/** Empties every table and rebuilds the file, so that no trace of a row remains in it. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.runTransaction(async (orm) => {
    for (const table of Object.values(schema)) await orm.delete(table);
  });
  await database.runQuery((orm) => orm.run(sql`VACUUM`));
}
