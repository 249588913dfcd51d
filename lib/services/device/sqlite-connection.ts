import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/db/database';

/** Uses only expo-sqlite's asynchronous API, so no query blocks the UI thread. */
export async function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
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
