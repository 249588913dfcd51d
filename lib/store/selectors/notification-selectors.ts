import { isAlertActive } from '@/lib/core/notifications/alert';

import type { RootState } from '../root-reducer';
import { selectCurrentPackage } from './package-selectors';

/** True when a reminder or the alert needs the notification permission and it is not granted. */
export function selectIsPermissionMissing(state: RootState): boolean {
  const { permission, reminders } = state.notifications;
  const isNeeded =
    reminders.some(({ status }) => status !== 'past') ||
    isAlertActive(selectCurrentPackage(state), state.settings);
  return isNeeded && permission !== 'granted';
}
