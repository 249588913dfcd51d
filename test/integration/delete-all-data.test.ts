import { TEST_KEY } from '@/dev/test-key';
import { DEFAULT_SETTINGS } from '@/lib/core/settings';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { replaceApiKey } from '@/lib/store/thunks/api-key-thunks';
import { purchasePro } from '@/lib/store/thunks/billing-thunks';
import { runComparison } from '@/lib/store/thunks/comparison-thunks';
import { downloadConsumption } from '@/lib/store/thunks/download-thunks';
import { confirmImport } from '@/lib/store/thunks/import-thunks';
import { deleteAllData } from '@/lib/store/thunks/lifecycle-thunks';
import { savePackage } from '@/lib/store/thunks/package-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';
import { generatePrices } from '@/test/fakes/generated-data';
import { buildConstantSeries, buildCurrentPackage, createDeferred } from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';
import { createTestApp } from '@/test/support/test-app';

const READINGS = buildConstantSeries('2026-06-01', '2026-06-30', 1);

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.importSeries(READINGS);
  await app.dispatch(savePackage(buildCurrentPackage({ contractEnd: '2027-06-01' })));
  await app.dispatch(replaceApiKey(TEST_KEY));
  await app.dispatch(updateSettings({ language: 'ru', vatPct: 9, onboardingCompleted: true }));
  // Offline, so that the first launch that follows a deletion stores nothing new.
  app.gridOperator.fault = app.catalogueSource.fault = 'network';
});

const listAllRows = () => Object.values(app.sqlite.dumpTables()).flat();

test('every kind of storage is emptied', async () => {
  await app.dispatch(deleteAllData());
  expect([
    ...listAllRows(),
    ...app.keyValueStore.items,
    ...app.secureStore.items,
    ...app.notifier.scheduled,
  ]).toEqual([]);
});

test('the database file keeps no trace of a row', async () => {
  const tracePattern = /Proovi Elekter|38ZEE|export\.csv/;
  expect(app.sqlite.exportFile().toString('latin1')).toMatch(tracePattern);
  await app.dispatch(deleteAllData());
  expect(app.sqlite.exportFile().toString('latin1')).not.toMatch(tracePattern);
});

test('the app returns to its first launch', async () => {
  await app.dispatch(deleteAllData());
  expect(app.getState()).toMatchObject({
    settings: DEFAULT_SETTINGS,
    packages: [],
    imports: { records: [], hasApiKey: false },
    prices: { data: null },
  });
});

test('a Pro purchase survives', async () => {
  await app.dispatch(purchasePro());
  await app.dispatch(deleteAllData());
  expect(app.getState().settings.proUnlocked).toBe(true);
});

test('a preview made before cannot be confirmed after', async () => {
  await app.previewFile(toEleringCsv(READINGS));
  await app.dispatch(deleteAllData());
  await app.dispatch(confirmImport('merge'));
  expect(listAllRows()).toEqual([]);
});

test.each([
  ['getPrices', runComparison(), generatePrices(getDayRange('2026-06-30'))],
  [
    'getConsumption',
    downloadConsumption({ mode: 'full' }),
    { kind: 'readings', meterEic: 'HOME', series: READINGS },
  ],
])('a %s response that arrives afterwards is not stored', async (method, thunk, lateResponse) => {
  const [requested, response] = [createDeferred(), createDeferred()];
  jest.spyOn(app.gridOperator, method).mockImplementationOnce(() => {
    requested.resolve();
    return response.promise;
  });
  const download = app.dispatch(thunk);
  await requested.promise;
  await app.dispatch(deleteAllData());
  response.resolve(lateResponse);
  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  expect(listAllRows()).toEqual([]);
});

test('a failure is reported and can be retried', async () => {
  jest.spyOn(app.secureStore, 'removeItem').mockRejectedValueOnce(new Error('injected'));
  await expect(app.dispatch(deleteAllData())).rejects.toMatchObject({ code: 'storage' });
  expect(app.getState().settings.onboardingCompleted).toBe(true);
  await app.dispatch(deleteAllData());
  expect(app.secureStore.items.size).toBe(0);
});
