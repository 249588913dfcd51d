import { readdirSync, readFileSync } from 'node:fs';

import { summarizeSeries } from '@/lib/core/time/hourly-series';
import { createAppStore } from '@/lib/store/create-store';
import { selectDataRange, selectImports } from '@/lib/store/selectors/import-selectors';
import { loadApiKeyStatus } from '@/lib/store/thunks/api-key-thunks';
import { deleteImport } from '@/lib/store/thunks/import-thunks';
import { initializeStore } from '@/lib/store/thunks/lifecycle-thunks';
import { createTestServices, loadConsumption } from '@/test/support/test-app';

/** Each subdirectory is what one released format stored. Its stored files must never be edited. */
const FORMATS_DIRECTORY = 'test/fixtures/stored-formats';

describe.each(readdirSync(FORMATS_DIRECTORY))('storage format %s', (version) => {
  const readFixture = (name) => readFileSync(`${FORMATS_DIRECTORY}/${version}/${name}`);
  const expected = JSON.parse(readFixture('expected.json'));
  let services;
  let store;

  beforeEach(async () => {
    services = await createTestServices({ databaseFile: readFixture('database.sqlite') });
    for (const [storeName, items] of Object.entries(
      JSON.parse(readFixture('key-value-stores.json')),
    )) {
      for (const [key, value] of Object.entries(items)) {
        await services[storeName].setItem(key, value);
      }
    }
    store = createAppStore(services);
    await store.dispatch(initializeStore());
  });

  const getStoredKWh = async () =>
    summarizeSeries(await loadConsumption(services, selectDataRange(store.getState()))).sum;

  test('opens with its settings, packages, imports, key, catalogue, reminders and alert', async () => {
    await store.dispatch(loadApiKeyStatus());
    expect(store.getState()).toMatchObject(expected.state);
  });

  test('keeps its readings', async () => {
    expect(await getStoredKWh()).toBe(expected.kWh);
  });

  test('keeps the readings that a newer import covers', async () => {
    await store.dispatch(deleteImport(selectImports(store.getState())[0].id));
    expect(await getStoredKWh()).toBe(expected.kWhWithoutNewestImport);
  });

  test('keeps its prices', () => {
    expect(store.getState().prices.data.prices).toHaveLength(expected.cachedPriceCount);
    expect(services.sqlite.countRows('spot_prices')).toBe(expected.storedPriceCount);
  });
});
