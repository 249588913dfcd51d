import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock, Notifier } from '../interfaces';

const CHANNEL_ID = 'default';

/** Android shows its permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Vooluvaht',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Local notifications only: no push token is ever requested. */
export function createNotifier(clock: Clock): Notifier {
  // The alert is also evaluated on app open, so it must be shown in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async schedule(id, fireAt, title, body) {
      await ensureChannel();
      const trigger: Notifications.NotificationTriggerInput =
        fireAt > clock.getTime()
          ? {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: fireAt,
              channelId: CHANNEL_ID,
            }
          : { channelId: CHANNEL_ID };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger,
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async permissionStatus() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      // Android reports "denied" before the first prompt, so `canAskAgain` is the reliable signal.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await ensureChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    addOpenListener(listener) {
      const handleResponse = (response: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
