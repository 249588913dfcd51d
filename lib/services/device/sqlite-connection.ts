import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/db/database';

const DATABASE_FILE_NAME = 'vooluvaht.db';

/** Uses only expo-sqlite's asynchronous API, so no query blocks the UI thread. */
export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    async executeStatement(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
