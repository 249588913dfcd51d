import { ENDPOINTS } from '@/constants/endpoints';
import { createDeviceServices } from '@/lib/services/device/device-services';
import type { Clock, Notifier } from '@/lib/services/interfaces';
import { createMemoryNotifier } from '@/test/fakes/memory-notifier';
import { registerDevMenuItems } from 'expo-dev-menu';

import type { DevHost } from './dev-host';

/** A phone uses its real picker, keychain and notifications, which are mirrored for the panel. */
export function createPhoneHost(clock: Clock): DevHost {
  const deviceServices = createDeviceServices(clock);
  const notificationLog = createMemoryNotifier(clock);
  const callBoth = async (call: (notifier: Notifier) => Promise<void>) => {
    await Promise.all([deviceServices.notifier, notificationLog].map(call));
  };

  return {
    deviceServices: {
      ...deviceServices,
      notifier: {
        ...deviceServices.notifier,
        schedule: (...args) => callBoth((notifier) => notifier.schedule(...args)),
        cancel: (id) => callBoth((notifier) => notifier.cancel(id)),
        cancelAll: () => callBoth((notifier) => notifier.cancelAll()),
      },
    },
    endpoints: ENDPOINTS,
    notificationLog,
    readParameters: () => ({}),
    saveParameter: () => undefined,
    registerPanelOpener: (callback) =>
      void registerDevMenuItems([{ name: 'Vooluvaht dev panel', callback, shouldCollapse: true }]),
  };
}
