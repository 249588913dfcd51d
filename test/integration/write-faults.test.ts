import { createAppStore } from '@/lib/store/create-store';
import { purchasePro } from '@/lib/store/thunks/billing-thunks';
import { runComparison } from '@/lib/store/thunks/comparison-thunks';
import { confirmImport, deleteImport } from '@/lib/store/thunks/import-thunks';
import { initializeStore } from '@/lib/store/thunks/lifecycle-thunks';
import { savePackage } from '@/lib/store/thunks/package-thunks';
import { refreshCatalogue } from '@/lib/store/thunks/refresh-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';
import {
  buildConstantSeries,
  buildCurrentPackage,
  buildFixedTariff,
  createDeferred,
} from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';
import { createTestApp, createTestServices } from '@/test/support/test-app';

/** A package, one import, and a second import that awaits confirmation. */
async function createPopulatedApp() {
  const app = await createTestApp();
  await app.importSeries(buildConstantSeries('2024-06-01', '2024-06-02', 1));
  await app.dispatch(savePackage(buildCurrentPackage()));
  await app.previewFile(toEleringCsv(buildConstantSeries('2024-06-02', '2024-06-20', 0.777)));
  return app;
}

async function createUnmigratedApp() {
  const services = await createTestServices();
  return { ...services, ...createAppStore(services) };
}

function getThrownCode(app, thunk) {
  return app.dispatch(thunk).then(
    () => null,
    (error) => error.code,
  );
}

/** Each write resolves to the error code that the user is shown, or to null. */
const WRITES = [
  { name: 'an import', runWrite: (app) => getThrownCode(app, confirmImport('merge')) },
  { name: 'a replacing import', runWrite: (app) => getThrownCode(app, confirmImport('replace')) },
  { name: 'deleting an import', runWrite: (app) => getThrownCode(app, deleteImport(1)) },
  {
    name: 'a package save',
    runWrite: (app) =>
      getThrownCode(
        app,
        savePackage(buildCurrentPackage({ id: 'new', tariff: buildFixedTariff(9) })),
      ),
  },
  {
    name: 'a catalogue refresh',
    runWrite: (app) =>
      app.dispatch(refreshCatalogue()).then(() => app.getState().catalogue.errorCode),
  },
  {
    name: 'the migration',
    createApp: createUnmigratedApp,
    expectedCode: 'database-unavailable',
    runWrite: (app) =>
      app.dispatch(initializeStore()).then(() => app.getState().app.startupErrorCode),
  },
];

describe.each(WRITES)(
  '$name',
  ({ runWrite, createApp = createPopulatedApp, expectedCode = 'storage' }) => {
    /** Calls `runCase` with a fresh app for each statement of the write, up to and including its commit. */
    async function injectAtEachStatement(injectFault, runCase) {
      const dryRunApp = await createApp();
      const statements = [];
      dryRunApp.sqlite.beforeStatement = async (sql) => void statements.push(sql);
      await runWrite(dryRunApp);
      expect(statements.indexOf('commit')).toBeGreaterThan(1);

      for (let faultIndex = 0; faultIndex <= statements.indexOf('commit'); faultIndex++) {
        const app = await createApp();
        const faultReached = createDeferred();
        let statementIndex = 0;
        app.sqlite.beforeStatement = async () => {
          if (statementIndex++ !== faultIndex) return;
          faultReached.resolve();
          await injectFault();
        };
        await runCase(app, app.sqlite.dumpTables(), faultReached.promise);
      }
    }

    test('a failure at any statement is reported, changes nothing and can be retried', async () => {
      const failStatement = () => Promise.reject(new Error('SQLITE_IOERR'));
      await injectAtEachStatement(failStatement, async (app, tablesBefore) => {
        expect(await runWrite(app)).toBe(expectedCode);
        expect(app.sqlite.dumpTables()).toEqual(tablesBefore);
        expect(await runWrite(app)).toBeNull();
      });
    });

    test('a kill at any statement leaves the tables as they were', async () => {
      const stallForever = () => createDeferred().promise;
      await injectAtEachStatement(stallForever, async (app, tablesBefore, faultReached) => {
        void runWrite(app);
        await faultReached;
        app.sqlite.recoverFromKill();
        expect(app.sqlite.dumpTables()).toEqual(tablesBefore);
      });
    });
  },
);

describe('a database that is really full', () => {
  let app;

  beforeEach(async () => {
    app = await createPopulatedApp();
    app.sqlite.selectRows('pragma max_page_count = 1');
  });

  test('gives an error that quotes no reading', async () => {
    const error = await app.dispatch(confirmImport('merge')).catch((thrown) => thrown);
    expect(error).toMatchObject({ code: 'storage', message: 'storage: database operation failed' });
    expect(error.cause).toBeUndefined();
  });

  test('accepts the same import once there is room', async () => {
    await Promise.allSettled([app.dispatch(confirmImport('merge'))]);
    app.sqlite.selectRows('pragma max_page_count = 100000');
    await app.dispatch(confirmImport('merge'));
    expect(app.getState().imports.records).toHaveLength(2);
  });
});

test('a setting that cannot be saved keeps its old value', async () => {
  const app = await createTestApp();
  jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  expect(await getThrownCode(app, updateSettings({ vatPct: 9 }))).toBe('storage');
  expect(app.getState().settings.vatPct).toBe(24);
});

describe('a double tap', () => {
  let app;
  const dispatchTwice = (thunk) => Promise.all([app.dispatch(thunk), app.dispatch(thunk)]);

  beforeEach(async () => {
    app = await createPopulatedApp();
  });

  test('on Save stores one package', async () => {
    await dispatchTwice(savePackage(buildCurrentPackage({ id: 'alternative', isCurrent: false })));
    expect(app.sqlite.countRows('packages')).toBe(2);
  });

  test('on Confirm stores one import', async () => {
    await dispatchTwice(confirmImport('merge'));
    expect(app.sqlite.countRows('imports')).toBe(2);
  });

  test('on Run requests each month of prices once', async () => {
    app.gridOperator.priceRequests.length = 0;
    await dispatchTwice(runComparison());
    expect(app.gridOperator.priceRequests).toHaveLength(12);
  });

  test('on Buy opens one purchase', async () => {
    const purchase = jest.spyOn(app.billing, 'purchasePro');
    await dispatchTwice(purchasePro());
    expect(purchase).toHaveBeenCalledTimes(1);
  });
});
