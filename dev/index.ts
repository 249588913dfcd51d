import { systemClock } from '@/lib/services/device/system-clock';
import { registerRootComponent } from 'expo';
import { createElement, Suspense } from 'react';
import { Platform } from 'react-native';

import { installPageApi } from './bench/page-api';
import { createBrowserHost } from './browser/browser-host';
import { createDevEnvironment, type DevEnvironment } from './dev-environment';
import { parseDevOptions } from './dev-options';
import { DevRoot } from './DevRoot';
import { createPhoneHost } from './phone-host';
import { loadSampleHousehold } from './sample-household';

async function startEnvironment(): Promise<DevEnvironment> {
  const host =
    Platform.OS === 'web' ? createBrowserHost(systemClock) : createPhoneHost(systemClock);
  const parameters = host.readParameters();
  const environment = createDevEnvironment(host, parseDevOptions(parameters));
  // If this fails, the app starts all the same and shows the cause.
  if ('demo' in parameters) {
    await Promise.allSettled([environment.store.dispatch(loadSampleHousehold())]);
  }
  if ('benchmark' in parameters) installPageApi(environment);
  return environment;
}

const initialEnvironment = startEnvironment();
registerRootComponent(() =>
  createElement(Suspense, null, createElement(DevRoot, { initialEnvironment })),
);
