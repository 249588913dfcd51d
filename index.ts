import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { ENDPOINTS } from '@/constants/endpoints';
import { registerAlertTask } from '@/lib/services/device/background-task';
import { baseServices } from '@/lib/services/device/base-services';
import { createDeviceServices } from '@/lib/services/device/device-services';
import type { Services } from '@/lib/services/interfaces';
import { createRemoteServices } from '@/lib/services/remote/remote-services';
import { unavailableBilling } from '@/lib/services/unavailable-billing';
import { createAppStore } from '@/lib/store/create-store';
import { checkAlertInBackground } from '@/lib/store/thunks/lifecycle-thunks';

const services: Services = {
  ...baseServices,
  ...createDeviceServices(baseServices.clock),
  ...createRemoteServices(ENDPOINTS, baseServices.clock),
  // A store adapter that implements `Billing` is handed in here.
  billing: unavailableBilling,
};
const store = createAppStore(services);

void preventAutoHideAsync();
registerAlertTask(() => store.dispatch(checkAlertInBackground()));
registerRootComponent(() => createElement(App, { services, store }));
