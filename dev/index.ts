import { systemClock } from '@/lib/services/device/system-clock';
import { registerRootComponent } from 'expo';
import { createElement, Suspense } from 'react';
import { Platform } from 'react-native';

import { createDevEnvironment, type DevEnvironment } from './dev-environment';
import type { DevHost } from './dev-host';
import { parseDevOptions } from './dev-options';
import { DevRoot } from './DevRoot';
import { loadSampleHousehold } from './sample-household';

/** Each host imports modules that the other platform cannot load. */
async function createHost(): Promise<DevHost> {
  if (Platform.OS === 'web') {
    const { createBrowserHost } = await import('./browser/browser-host');
    return createBrowserHost(systemClock);
  }
  const { createPhoneHost } = await import('./phone-host');
  return createPhoneHost(systemClock);
}

async function startEnvironment(): Promise<DevEnvironment> {
  const host = await createHost();
  const parameters = host.readParameters();
  const environment = createDevEnvironment(host, parseDevOptions(parameters));
  // If this fails, the app starts all the same and shows the cause.
  if ('demo' in parameters)
    await Promise.allSettled([environment.store.dispatch(loadSampleHousehold())]);
  if ('benchmark' in parameters) (await import('./bench/page-api')).installPageApi(environment);
  return environment;
}

const initialEnvironment = startEnvironment();
registerRootComponent(() =>
  createElement(Suspense, null, createElement(DevRoot, { initialEnvironment })),
);
