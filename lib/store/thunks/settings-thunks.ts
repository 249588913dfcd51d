import { AppError } from '@/lib/core/errors';
import { haveAlertSettingsChanged } from '@/lib/core/notifications/alert';
import { assertAllowedByPlan } from '@/lib/core/plan';
import { hasValidDayHours, settingsSchema, type Settings } from '@/lib/core/settings';

import { createThunk } from '../create-thunk';
import { invalidateAlertCheck } from './alert-thunks';
import { reconcileReminders, syncNotifications } from './reminder-thunks';
import { selectIsPro } from '../selectors/app-selectors';
import { dismissSettingsNotice } from '../slices/app-slice';
import { setSettings } from '../slices/settings-slice';

/** The entitlement is not the user's to set. */
type SettingsChange = Partial<Omit<Settings, 'proUnlocked'>>;

export const persistSettings = createThunk(
  ({ dispatch, getState, documents, runWrite }, change: Partial<Settings>) =>
    runWrite(async () => {
      const settings = settingsSchema.parse({ ...getState().settings, ...change });
      if (!hasValidDayHours(settings)) {
        throw new AppError(
          'unexpected',
          `dayStart ${settings.dayStart} is not before dayEnd ${settings.dayEnd}`,
        );
      }
      await documents.settings.save(settings);
      dispatch(setSettings(settings));
    }),
);

export const updateSettings = createThunk(
  async ({ dispatch, getState }, change: SettingsChange) => {
    if (change.alertsEnabled) assertAllowedByPlan({ feature: 'alerts' }, selectIsPro(getState()));
    const before = getState().settings;
    await dispatch(persistSettings(change));
    if (haveAlertSettingsChanged(before, getState().settings)) {
      await dispatch(invalidateAlertCheck());
    }
    if (change.alertsEnabled) await dispatch(syncNotifications());
    if (change.language) await dispatch(reconcileReminders());
  },
);

/** Overwrites the corrupt settings with the restored ones, so that the notice does not return. */
export const acceptRestoredSettings = createThunk(async ({ dispatch }) => {
  await dispatch(persistSettings({}));
  dispatch(dismissSettingsNotice());
});
