import { createFakeBilling } from '@/dev/fake-billing';
import { TEST_KEY } from '@/dev/test-key';
import { createDatabase } from '@/lib/db/database';
import { createRepositories } from '@/lib/db/repositories';
import { createAppStore } from '@/lib/store/create-store';
import { confirmImport, previewFileImport } from '@/lib/store/thunks/import-thunks';
import { launchApp } from '@/lib/store/thunks/lifecycle-thunks';
import { createFakeCatalogueSource } from '@/test/fakes/fake-catalogue';
import { createFakeGridOperator } from '@/test/fakes/fake-grid-operator';
import { createManualClock } from '@/test/fakes/manual-clock';
import { createMemoryKeyValueStore } from '@/test/fakes/memory-key-value-store';
import { createMemoryNotifier } from '@/test/fakes/memory-notifier';

import { toEleringCsv } from './consumption-csv';
import { openTestSqlite } from './sqlite';

const DEFAULT_TIME = '2027-01-13T15:20:00+02:00';

/** The services of one phone. They outlive a store, as a phone's storage outlives a process. */
export async function createTestServices({
  time = DEFAULT_TIME,
  isPro = false,
  databaseFile = undefined,
} = {}) {
  const clock = createManualClock(time);
  const sqlite = await openTestSqlite(databaseFile);
  const billing = createFakeBilling(createMemoryKeyValueStore());
  if (isPro) await billing.setEntitlement('owned');
  return {
    clock,
    sqlite,
    billing,
    gridOperator: createFakeGridOperator(clock, TEST_KEY),
    catalogueSource: createFakeCatalogueSource(clock),
    notifier: createMemoryNotifier(clock),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemoryKeyValueStore(),
    systemUi: {},
    openSqlConnection: async () => sqlite,
    getDeviceLanguageCodes: () => ['en'],
  };
}

export function loadConsumption(services, range) {
  return createRepositories(createDatabase(services.openSqlConnection)).readings.loadConsumption(
    range,
  );
}

/** Launches the real store on `services`. Calling it again with the same services is a relaunch. */
export async function launchTestApp(services) {
  const { dispatch, getState } = createAppStore(services);
  await dispatch(launchApp());

  function previewFile(content, overrides = {}) {
    const bytes = Buffer.from(content);
    const file = {
      name: 'export.csv',
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
      deleteCopy() {},
    };
    services.systemUi.pickFile = async () => ({ ...file, ...overrides });
    return dispatch(previewFileImport());
  }

  return {
    ...services,
    services,
    dispatch,
    getState,
    previewFile,
    loadConsumption: (range) => loadConsumption(services, range),
    async importSeries(series, meterEic?) {
      await previewFile(toEleringCsv(series, meterEic));
      await dispatch(confirmImport('merge'));
    },
  };
}

export async function createTestApp(options?) {
  return launchTestApp(await createTestServices(options));
}
