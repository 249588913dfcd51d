import type { AlertState } from '@/types/notifications';

import type { Database } from '../database';
import { alertStates } from '../schema';

/** Only the current package has an alert state; the package repository clears it on a change. */
export function createAlertRepository(database: Database) {
  return {
    loadAlertState: (): Promise<AlertState | null> =>
      database.runQuery(async (orm) => (await orm.select().from(alertStates))[0] ?? null),

    saveAlertState: (state: AlertState) =>
      database.runQuery(async (orm) => {
        await orm
          .insert(alertStates)
          .values(state)
          .onConflictDoUpdate({ target: alertStates.packageId, set: state });
      }),
  };
}
