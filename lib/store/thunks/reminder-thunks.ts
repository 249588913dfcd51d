import { listObsoleteReminderIds, planReminders } from '@/lib/core/notifications/reminders';
import { buildReminderMessage } from '@/lib/i18n/notification-messages';
import type { Reminder } from '@/types/notifications';

import { createThunk, type ThunkContext } from '../create-thunk';
import { selectLocalizer } from '../selectors/app-selectors';
import { selectIsPermissionMissing } from '../selectors/notification-selectors';
import { selectCurrentPackage } from '../selectors/package-selectors';
import { setAlertState, setPermission, setReminders } from '../slices/notifications-slice';

async function scheduleReminder(
  { getState, services }: ThunkContext,
  reminder: Reminder,
): Promise<Reminder> {
  if (reminder.status !== 'scheduled') return reminder;
  const { title, body } = buildReminderMessage(selectLocalizer(getState()), reminder);
  try {
    await services.notifier.schedule(reminder.notificationId, reminder.fireAt, title, body);
    return reminder;
  } catch {
    return { ...reminder, status: 'not-deliverable' };
  }
}

/** Makes the scheduled notifications match the package, the language and the permission. Idempotent. */
export const reconcileReminders = createThunk((context) =>
  context.runWrite(async () => {
    const { dispatch, getState, services, repositories } = context;
    const permission = await services.notifier.permissionStatus();
    dispatch(setPermission(permission));
    const previous = getState().notifications.reminders;
    const planned = planReminders(
      selectCurrentPackage(getState()),
      permission,
      services.clock.getTime(),
    );

    for (const id of listObsoleteReminderIds(previous, planned)) await services.notifier.cancel(id);
    const reminders = await Promise.all(
      planned.map((reminder) => scheduleReminder(context, reminder)),
    );
    dispatch(setReminders(reminders));
    await repositories.reminders.replaceReminders(reminders);
  }),
);

/** Asks for the permission at the moment when a reminder or the alert first needs it. */
const reconcileAndPrompt = createThunk(async ({ dispatch, getState, services }) => {
  await dispatch(reconcileReminders());
  if (
    selectIsPermissionMissing(getState()) &&
    getState().notifications.permission === 'undetermined'
  ) {
    await services.notifier.requestPermission();
    await dispatch(reconcileReminders());
  }
});

const reloadAlertState = createThunk(async ({ dispatch, repositories }) => {
  dispatch(setAlertState(await repositories.alerts.loadAlertState()));
});

/**
 * Follows a change that is already saved, so it never rejects: a reminder that fails shows as not
 * deliverable and is retried on the next launch.
 */
export const syncNotifications = createThunk(async ({ dispatch }) => {
  await Promise.allSettled([dispatch(reconcileAndPrompt()), dispatch(reloadAlertState())]);
});

/** Shows the system prompt while it can still be shown, and the system settings after that. */
export const manageNotificationPermission = createThunk(async ({ dispatch, services }) => {
  const permission = await services.notifier.permissionStatus();
  if (permission === 'undetermined') await services.notifier.requestPermission();
  else await services.systemUi.openSettings();
  await dispatch(reconcileReminders());
});
