import { DEFAULT_SETTINGS } from '@/lib/core/settings';
import { resumeApp } from '@/lib/store/thunks/lifecycle-thunks';
import { savePackage } from '@/lib/store/thunks/package-thunks';
import { acceptRestoredSettings } from '@/lib/store/thunks/settings-thunks';
import { buildCurrentPackage } from '@/test/support/builders';
import { createTestApp, createTestServices, launchTestApp } from '@/test/support/test-app';

async function relaunchWithStoredText(key, text) {
  const app = await createTestApp();
  await app.dispatch(savePackage(buildCurrentPackage()));
  await app.keyValueStore.setItem(key, text);
  return launchTestApp(app.services);
}

test.each([
  [['fi', 'ru', 'et'], 'ru'],
  [['de'], 'en'],
])('a phone set to %j starts in %s', async (languageCodes, language) => {
  const app = await launchTestApp({
    ...(await createTestServices()),
    getDeviceLanguageCodes: () => languageCodes,
  });
  expect(app.getState().settings.language).toBe(language);
});

test.each(['{"vatPct":', '[]', '{"dayStart":23,"dayEnd":5}'])(
  'the corrupt settings %s give defaults and a notice, and cost no data',
  async (text) => {
    const app = await relaunchWithStoredText('settings', text);
    expect(app.getState()).toMatchObject({
      settings: DEFAULT_SETTINGS,
      app: { wereSettingsCorrupt: true },
      packages: { length: 1 },
    });
  },
);

test('one invalid setting does not cost the others', async () => {
  const app = await relaunchWithStoredText('settings', '{"vatPct":-5,"language":"ru"}');
  expect(app.getState().settings).toMatchObject({ vatPct: 24, language: 'ru' });
});

test('a dismissed notice does not return', async () => {
  const app = await relaunchWithStoredText('settings', '{');
  await app.dispatch(acceptRestoredSettings());
  expect((await launchTestApp(app.services)).getState().app.wereSettingsCorrupt).toBe(false);
});

test.each(['{"prices":[', '{"fetchedAt":1e99,"prices":[]}'])(
  'the corrupt price cache %s is replaced',
  async (text) => {
    const app = await relaunchWithStoredText('price-cache', text);
    expect(JSON.parse(await app.keyValueStore.getItem('price-cache')).prices).toHaveLength(2 * 96);
  },
);

test('after an offline launch, the catalogue loads on return to the app', async () => {
  const services = await createTestServices();
  services.catalogueSource.fault = 'network';
  const app = await launchTestApp(services);
  services.catalogueSource.fault = null;
  await app.dispatch(resumeApp());
  expect(app.getState().catalogue).toMatchObject({
    errorCode: null,
    data: { entries: { length: 8 } },
  });
});

test('a database from a newer version is refused and left untouched', async () => {
  const { services, sqlite } = await createTestApp();
  sqlite.selectRows('pragma user_version = 999');
  const fileBefore = sqlite.exportFile();
  const app = await launchTestApp(services);
  expect(app.getState().app).toMatchObject({ isReady: false, startupErrorCode: 'database-newer' });
  expect(sqlite.exportFile().equals(fileBefore)).toBe(true);
});
