import { ENDPOINTS } from '@/constants/endpoints';
import type { Clock, KeyValueStore } from '@/lib/services/interfaces';
import { createMemoryNotifier } from '@/test/fakes/memory-notifier';

import type { DevHost } from '../dev-host';
import { BrowserDatePicker } from './BrowserDatePicker';
import { showDialog } from './dialog';
import { pickFile } from './file-picker';

/** Not secure. It lasts only as long as the tab, so a real key is not left in the browser's profile. */
const tabStore: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

function saveParameter(name: string, value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  history.replaceState(null, '', url);
}

/** react-native-web ignores `thumbColor` while a switch is on. Phones draw the thumb white. */
function applySwitchThumbStyle(): void {
  const style = document.createElement('style');
  style.textContent = 'div:has(+ input[role=switch]) { background-color: white !important }';
  document.head.append(style);
}

export function createBrowserHost(clock: Clock): DevHost {
  applySwitchThumbStyle();
  const notifier = createMemoryNotifier(clock);
  return {
    deviceServices: {
      notifier: {
        ...notifier,
        async requestPermission() {
          await notifier.requestPermission();
          // A phone remembers the answer across launches.
          saveParameter('permission', notifier.permission);
        },
      },
      secureStore: tabStore,
      systemUi: {
        pickFile,
        DatePicker: BrowserDatePicker,
        confirmDestructiveAction: async ({ title, message, cancelLabel, confirmLabel }) =>
          (await showDialog(title, message, [cancelLabel, confirmLabel])) === confirmLabel,
        openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
        openSettings: async () =>
          void (await showDialog('System settings', 'Change the permission on the dev panel.', [
            'OK',
          ])),
      },
    },
    // Elering sends no CORS headers, so the dev server forwards the price requests.
    endpoints: { ...ENDPOINTS, pricesUrl: location.origin + new URL(ENDPOINTS.pricesUrl).pathname },
    notificationLog: notifier,
    readParameters: () => Object.fromEntries(new URLSearchParams(location.search)),
    saveParameter,
    registerPanelOpener: () => undefined,
  };
}
