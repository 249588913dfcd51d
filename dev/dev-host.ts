import type { Endpoints } from '@/constants/endpoints';
import type { DeviceServices } from '@/lib/services/interfaces';
import type { MemoryNotifier } from '@/test/fakes/memory-notifier';

/** What differs between running the dev entry in a browser and on a phone. */
export interface DevHost {
  deviceServices: DeviceServices;
  endpoints: Endpoints;
  /** Records what the app schedules, for the panel. */
  notificationLog: MemoryNotifier;
  readParameters(): Record<string, string>;
  saveParameter(name: string, value: string): void;
  /** Offers the panel in the developer menu, where there is one. */
  registerPanelOpener(openPanel: () => void): void;
}
