import { registerRootComponent } from 'expo';
import { createElement, Suspense } from 'react';
import { Platform } from 'react-native';

import { systemClock } from '@/lib/services/device/system-clock';

import { createDevEnvironment, type DevEnvironment } from './dev-environment';
import { parseDevOptions } from './dev-options';
import { DevRoot } from './DevRoot';
import { loadSampleHousehold } from './sample-household';

async function startEnvironment(): Promise<DevEnvironment> {
  // Each host imports modules that the other platform cannot load.
  const { createHost } = await (Platform.OS === 'web'
    ? import('./browser/browser-host')
    : import('./phone-host'));
  const host = createHost(systemClock);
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
