import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { AppError } from '@/lib/core/errors';

import generated from './migrations/migrations';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** `user_version` counts the applied migrations. Each one commits together with its version. */
export async function migrateDatabase(orm: SqliteRemoteDatabase): Promise<void> {
  const scripts = Object.values<string>(generated.migrations);
  const [appliedCount] = await orm.get<[number]>(sql`PRAGMA user_version`);
  if (appliedCount > scripts.length) {
    throw new AppError('database-newer', `user_version ${appliedCount} exceeds ${scripts.length}`);
  }

  for (const [index, script] of scripts.entries()) {
    if (index < appliedCount) continue;
    await orm.transaction(async (transaction) => {
      for (const statement of script.split(STATEMENT_SEPARATOR)) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
}
