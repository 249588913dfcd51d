import { BackgroundTaskResult } from 'expo-background-task';
import { scheduleNotificationAsync } from 'expo-notifications';

import { loadSampleHousehold } from '@/dev/sample-household';
import { getAlertWindow } from '@/lib/core/notifications/alert';
import { loadPriceHistory } from '@/lib/store/thunks/price-history-thunks';
import { createTestApp } from '@/test/support/test-app';

import { startProductionEntry } from './support/production-entry';

test("the task's own handler notifies once from a cold start with no screen mounted", async () => {
  const app = await createTestApp({ isPro: true, time: new Date().toISOString() });
  app.gridOperator.getPrice = () => 50;
  await app.dispatch(loadSampleHousehold());
  await app.dispatch(loadPriceHistory(getAlertWindow(Date.now())));

  const { runBackgroundTask } = await startProductionEntry(app.services);
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
  await runBackgroundTask();
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'stale-rate-alert' }],
  ]);
});
