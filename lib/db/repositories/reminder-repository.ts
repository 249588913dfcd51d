import type { Reminder } from '@/types/notifications';

import type { Database } from '../database';
import { reminders } from '../schema';

export function createReminderRepository(database: Database) {
  return {
    listReminders: (): Promise<Reminder[]> =>
      database.runQuery((orm) => orm.select().from(reminders).orderBy(reminders.fireAt)),

    replaceReminders: (rows: Reminder[]) =>
      database.runTransaction(async (orm) => {
        await orm.delete(reminders);
        if (rows.length > 0) await orm.insert(reminders).values(rows);
      }),
  };
}
