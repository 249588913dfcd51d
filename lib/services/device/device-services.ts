import { openBrowserAsync } from 'expo-web-browser';
import { Alert, Linking } from 'react-native';

import type { Clock, ConfirmationRequest, DeviceServices } from '../interfaces';
import { pickFile } from './file-picker';
import { createNotifier } from './notifier';
import { secureStore } from './secure-store';
import { SystemDatePicker } from './SystemDatePicker';

function confirmDestructiveAction(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: request.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createDeviceServices(clock: Clock): DeviceServices {
  return {
    notifier: createNotifier(clock),
    secureStore,
    systemUi: {
      pickFile,
      confirmDestructiveAction,
      async openUrl(url, browser) {
        await (browser === 'external' ? Linking.openURL(url) : openBrowserAsync(url));
      },
      openSettings: () => Linking.openSettings(),
      DatePicker: SystemDatePicker,
    },
  };
}
