import { TEST_KEY } from '@/dev/test-key';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { replaceApiKey } from '@/lib/store/thunks/api-key-thunks';
import { downloadConsumption } from '@/lib/store/thunks/download-thunks';
import { confirmImport } from '@/lib/store/thunks/import-thunks';
import { buildConstantSeries } from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';
import { buildMeteringPoint, startEstfeedServer } from '@/test/support/estfeed-server';
import { connectRemoteServices } from '@/test/support/loopback-server';
import { createTestApp } from '@/test/support/test-app';

const METER = '38ZEE-00000001-A';

let app;
let estfeed;

beforeEach(async () => {
  app = await createTestApp();
  estfeed = await startEstfeedServer(app.clock);
  estfeed.meteringPoints = [buildMeteringPoint(METER)];
  app.gridOperator.getConsumption = connectRemoteServices(estfeed.origin, {
    clock: app.clock,
  }).gridOperator.getConsumption;
  await app.dispatch(replaceApiKey(TEST_KEY));
});

const fetchYear = (options?) => app.dispatch(downloadConsumption({ mode: 'full' }, options));
const loadFirstKWh = async (day) => (await app.loadConsumption(getDayRange(day))).values[0];

async function updateAt(isoTime) {
  app.clock.setTime(isoTime);
  estfeed.requests.length = 0;
  await app.dispatch(downloadConsumption({ mode: 'update' }));
}

function failFifthWindow() {
  estfeed.interceptData = (response, requestCount) =>
    requestCount === 5 && Boolean(response.writeHead(500).end());
}

test('the last 12 months become one import', async () => {
  await fetchYear();
  expect(app.getState().imports.records).toMatchObject([
    { source: 'api', meterEic: METER, rowCount: 8760, ...getDayRange('2026-01-13', '2027-01-12') },
  ]);
});

test('progress is reported after each of the 13 windows', async () => {
  const onProgress = jest.fn();
  await fetchYear({ onProgress });
  expect(onProgress).toHaveBeenCalledTimes(13);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('the key is in secure storage and nowhere else', async () => {
  await fetchYear();
  const otherStorage =
    JSON.stringify([app.getState(), [...app.keyValueStore.items]]) + app.sqlite.exportFile();
  expect(JSON.stringify([...app.secureStore.items])).toContain(TEST_KEY.clientSecret);
  expect(otherStorage).not.toMatch(/sample-(client|secret)/);
});

test('a forgotten key leaves secure storage', async () => {
  await app.dispatch(replaceApiKey(null));
  expect(app.secureStore.items.size).toBe(0);
});

test('a download that fails halfway stores nothing', async () => {
  failFifthWindow();
  await expect(fetchYear()).rejects.toMatchObject({ code: 'service-error' });
  expect(app.sqlite.countRows('readings')).toBe(0);
});

test('a retry resumes at the window that failed', async () => {
  failFifthWindow();
  await Promise.allSettled([fetchYear()]);
  await fetchYear();
  expect(estfeed.listRequests('/metering-data')).toHaveLength(13 + 1);
  expect(app.sqlite.countRows('readings')).toBe(8760);
});

test('a rejected key keeps the stored data', async () => {
  await fetchYear();
  await app.dispatch(replaceApiKey({ clientId: 'other', clientSecret: 'other' }));
  await expect(fetchYear()).rejects.toMatchObject({ code: 'key-rejected' });
  expect(app.sqlite.countRows('readings')).toBe(8760);
});

test('a year without any value is an error, not an empty import', async () => {
  estfeed.getKWh = () => null;
  await expect(fetchYear()).rejects.toMatchObject({ code: 'no-meter-readings' });
});

test("another meter's readings wait for the user's decision", async () => {
  await app.importSeries(buildConstantSeries('2026-06-01', '2026-06-01', 1), '38ZEE-00000009-Z');
  expect(await fetchYear()).toMatchObject({ kind: 'meter-conflict' });
  expect(app.sqlite.countRows('readings')).toBe(24);
});

test('a file previewed while a download finishes can still be confirmed', async () => {
  await app.previewFile(toEleringCsv(buildConstantSeries('2025-06-01', '2025-06-01', 3)));
  await fetchYear();
  await app.dispatch(confirmImport('merge'));
  expect(await loadFirstKWh('2025-06-01')).toBe(3);
});

describe('an update', () => {
  test.each([
    ['2027-02-05', '2026-12-31T22:00:00Z'],
    ['2027-02-06', '2027-01-31T22:00:00Z'],
  ])(
    'after a download on %s starts at %s, the first hour that could be revised',
    async (day, expectedStart) => {
      app.clock.setTime(`${day}T12:00Z`);
      await fetchYear();
      await updateAt('2027-02-20T12:00Z');
      expect(estfeed.listRequests('/metering-data')[0].query.startDateTime).toBe(expectedStart);
    },
  );

  test('on each of three days adds only the new hours, to the same import', async () => {
    await fetchYear();
    for (const day of [14, 15, 16]) await updateAt(`2027-01-${day}T12:00Z`);
    expect(app.getState().imports.records).toMatchObject([
      { rowCount: 8760 + 72, to: getDayRange('2027-01-15').to },
    ]);
    expect(app.sqlite.countRows('readings')).toBe(8760 + 72);
  });

  test.each([
    [0.7, 0.7],
    [null, 0.5],
  ])('that serves %s for a stored 0.5 leaves %s', async (servedKWh, expectedKWh) => {
    await fetchYear();
    estfeed.getKWh = (_eic, instant) =>
      instant === getDayRange('2027-01-10').from ? servedKWh : 0.5;
    await updateAt('2027-01-14T12:00Z');
    expect(await loadFirstKWh('2027-01-10')).toBe(expectedKWh);
  });

  test('does not override a newer file in hours that it did not fetch', async () => {
    await fetchYear();
    await app.importSeries(buildConstantSeries('2026-06-01', '2026-06-01', 3));
    await updateAt('2027-01-14T12:00Z');
    expect(await loadFirstKWh('2026-06-01')).toBe(3);
  });
});
