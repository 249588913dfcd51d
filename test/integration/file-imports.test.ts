import * as fc from 'fast-check';

import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { selectDataRange } from '@/lib/store/selectors/import-selectors';
import { confirmImport, deleteImport } from '@/lib/store/thunks/import-thunks';
import { buildSeries } from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';
import { createTestApp, launchTestApp } from '@/test/support/test-app';

const OLDER = buildSeries('2026-06-15T00:00+03:00', [1, 1, 1, 1]);
const NEWER = buildSeries('2026-06-15T01:00+03:00', [2, NaN, 2, 2]);
const BOTH = { from: OLDER.from, to: NEWER.to };
const OTHER_METER = '38ZEE-00000009-Z';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.importSeries(OLDER);
});

test('a preview describes the file and stores nothing', async () => {
  const preview = await app.previewFile(toEleringCsv(NEWER));
  expect(preview).toMatchObject({
    kWh: 6,
    rowCount: 3,
    coveragePct: 75,
    replacedHourCount: 2,
    conflictingMeterEics: [],
  });
  expect(app.sqlite.countRows('readings')).toBe(4);
});

test('the newer import wins its hours, and its gaps erase nothing', async () => {
  await app.importSeries(NEWER);
  expect((await app.loadConsumption(BOTH)).values).toEqual([1, 2, 1, 2, 2]);
});

test('the newer import wins even when the clock was set back in between', async () => {
  app.clock.setTime('2026-12-01T00:00Z');
  await app.importSeries(NEWER);
  expect((await app.loadConsumption(BOTH)).values[1]).toBe(2);
});

test('deleting an import brings back the values that it covered', async () => {
  await app.importSeries(NEWER);
  await app.dispatch(deleteImport(app.getState().imports.records[0].id));
  expect((await app.loadConsumption(BOTH)).values).toEqual([1, 1, 1, 1, NaN]);
});

test('imports survive a relaunch', async () => {
  const relaunched = await launchTestApp(app.services);
  expect(relaunched.getState().imports.records).toMatchObject([
    { source: 'csv', fileName: 'export.csv', rowCount: 4, from: OLDER.from, to: OLDER.to },
  ]);
});

test("the customer's address is not stored", () => {
  expect(app.sqlite.exportFile().includes('Proovi tee')).toBe(false);
});

test('a file name with SQL in it stays text', async () => {
  const name = "x'); drop table readings; --.csv";
  await app.previewFile(toEleringCsv(NEWER), { name });
  await app.dispatch(confirmImport('merge'));
  expect(app.getState().imports.records[0].fileName).toBe(name);
});

test.each([
  ['read', toEleringCsv(NEWER)],
  ['refused', '%PDF'],
])("the picker's copy is deleted after the file is %s", async (_name, content) => {
  const deleteCopy = jest.fn();
  await Promise.allSettled([app.previewFile(content, { deleteCopy })]);
  expect(deleteCopy).toHaveBeenCalledTimes(1);
});

describe('a file from another meter', () => {
  test('is flagged in the preview', async () => {
    const preview = await app.previewFile(toEleringCsv(NEWER, OTHER_METER));
    expect(preview.conflictingMeterEics).toEqual(['38ZEE-00000001-A']);
  });

  test('can replace the stored data', async () => {
    await app.previewFile(toEleringCsv(NEWER, OTHER_METER));
    await app.dispatch(confirmImport('replace'));
    expect((await app.loadConsumption(BOTH)).values).toEqual([NaN, 2, NaN, 2, 2]);
    expect(app.getState().imports.records).toHaveLength(1);
  });
});

test('after any imports and deletes, the data equals that of importing only the survivors', async () => {
  const seriesArbitrary = fc
    .tuple(fc.nat(9), fc.nat(9), fc.array(fc.option(fc.nat(9), { nil: NaN }), { maxLength: 8 }))
    .map(([hour, firstValue, values]) =>
      buildSeries(`2026-10-25T0${hour}:00+03:00`, [firstValue, ...values]),
    )
    .filter((series) => series.from !== Date.parse('2026-10-25T01:00Z'));
  const stepsArbitrary = fc.array(fc.oneof(seriesArbitrary, fc.nat(5)), {
    minLength: 3,
    maxLength: 10,
  });
  const day = getDayRange('2026-10-25');

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const [actual, expected] = [await createTestApp(), await createTestApp()];
    const survivors = [];
    for (const step of steps) {
      if (typeof step !== 'number') {
        await actual.importSeries(step);
        survivors.push({ series: step, id: actual.getState().imports.records[0].id });
      } else if (survivors.length > 0) {
        const [deleted] = survivors.splice(step % survivors.length, 1);
        await actual.dispatch(deleteImport(deleted.id));
      }
    }
    for (const { series } of survivors) await expected.importSeries(series);
    expect(await actual.loadConsumption(day)).toEqual(await expected.loadConsumption(day));
    expect(selectDataRange(actual.getState())).toEqual(selectDataRange(expected.getState()));
  });
  await fc.assert(property, { seed: 5, numRuns: 40 });
});
