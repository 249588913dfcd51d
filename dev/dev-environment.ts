import type { SqlConnection } from '@/lib/db/database';
import { baseServices } from '@/lib/services/device/base-services';
import { openSqliteConnection } from '@/lib/services/device/sqlite-connection';
import type { KeyValueStore, Services } from '@/lib/services/interfaces';
import { createRemoteServices } from '@/lib/services/remote/remote-services';
import { createAppStore } from '@/lib/store/create-store';
import { createFakeCatalogueSource } from '@/test/fakes/fake-catalogue';
import { COTTAGE_METER, createFakeGridOperator, HOME_METER } from '@/test/fakes/fake-grid-operator';

import type { DevHost } from './dev-host';
import type { DevOptions } from './dev-options';
import { createFakeBilling } from './fake-billing';
import { TEST_KEY } from './test-key';

const NETWORK_FAULTS = {
  online: null,
  offline: 'network',
  timeout: 'timeout',
  'server-error': 'service-error',
} as const;

function prefixKeys(store: KeyValueStore, prefix: string): KeyValueStore {
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: (key) => store.removeItem(prefix + key),
  };
}

function failInsertsWhen(isDiskFull: () => boolean, connection: SqlConnection): SqlConnection {
  return {
    async executeStatement(sql, params) {
      if (isDiskFull() && sql.startsWith('insert')) throw new Error('SQLITE_FULL (injected)');
      return connection.executeStatement(sql, params);
    },
  };
}

/** Builds the services and the store for `initialOptions.services`. The other options apply live. */
export function createDevEnvironment(host: DevHost, initialOptions: DevOptions) {
  const { clock, keyValueStore } = baseServices;
  const mode = initialOptions.services;
  const gridOperator = createFakeGridOperator(clock, TEST_KEY);
  const catalogueSource = createFakeCatalogueSource(clock);
  const billing = createFakeBilling(keyValueStore);
  let isDiskFull = false;

  function applyOptions(options: DevOptions): void {
    gridOperator.fault = NETWORK_FAULTS[options.network];
    gridOperator.acceptedKey = options.key === 'accepted' ? TEST_KEY : null;
    gridOperator.meters = options.meters === 'one' ? [HOME_METER] : [HOME_METER, COTTAGE_METER];
    catalogueSource.fault = NETWORK_FAULTS[options.network];
    billing.behaviour = options.store;
    host.notificationLog.permission = options.permission;
    isDiskFull = options.disk === 'full';
  }
  applyOptions(initialOptions);

  // Each mode has storage of its own, so sample prices never end up in a live comparison.
  const services: Services = {
    ...baseServices,
    ...host.deviceServices,
    ...(mode === 'live'
      ? createRemoteServices(host.endpoints, clock)
      : { gridOperator, catalogueSource }),
    billing,
    keyValueStore: prefixKeys(keyValueStore, `${mode}/`),
    openSqlConnection: async () =>
      failInsertsWhen(() => isDiskFull, await openSqliteConnection(`${mode}.db`)),
  };
  return { mode, host, services, billing, store: createAppStore(services), applyOptions };
}

export type DevEnvironment = ReturnType<typeof createDevEnvironment>;
