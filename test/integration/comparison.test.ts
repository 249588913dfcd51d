import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { selectAnalysis, selectReport } from '@/lib/store/selectors/comparison-selectors';
import {
  selectAlternatives,
  selectCatalogueEntries,
} from '@/lib/store/selectors/package-selectors';
import { changePeriod, runComparison } from '@/lib/store/thunks/comparison-thunks';
import { saveCatalogueAlternative, savePackage } from '@/lib/store/thunks/package-thunks';
import { refreshCatalogue } from '@/lib/store/thunks/refresh-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';
import {
  buildConstantSeries,
  buildCurrentPackage,
  buildFixedTariff,
  createDeferred,
} from '@/test/support/builders';
import { createTestApp, launchTestApp } from '@/test/support/test-app';

/** 2,209 hours, including the autumn clock change. */
const QUARTER = buildConstantSeries('2026-10-01', '2026-12-31', 1);

let app;

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
  app.gridOperator.getPrice = () => 100;
  await app.importSeries(QUARTER);
  await app.dispatch(savePackage(buildCurrentPackage({ tariff: buildFixedTariff(10, false) })));
});

const getTotalEur = ({ getState } = app) => selectReport(getState()).results[0].totalEur;

test('the last 3 months end where the newest reading ends', async () => {
  await app.dispatch(runComparison());
  expect(selectAnalysis(app.getState()).usage).toMatchObject({
    range: { from: QUARTER.from, to: QUARTER.to },
    coveragePct: 100,
  });
  expect(getTotalEur()).toBeCloseTo(220.9 * 1.24, 8);
});

test('offline, a comparison and the catalogue work from storage', async () => {
  await app.dispatch(runComparison());
  app.gridOperator.fault = app.catalogueSource.fault = 'network';
  const relaunched = await launchTestApp(app.services);
  await relaunched.dispatch(runComparison());
  expect(getTotalEur(relaunched)).toBe(getTotalEur());
  expect(selectCatalogueEntries(relaunched.getState())).toEqual(
    selectCatalogueEntries(app.getState()),
  );
});

test('offline without stored prices there is a cause and no ranking', async () => {
  app.gridOperator.fault = 'network';
  await app.dispatch(runComparison());
  expect(app.getState().comparison.run).toMatchObject({
    errorCode: 'network',
    analysis: { largestGaps: [{ cause: 'no-price', hourCount: 2209 }] },
  });
  expect(selectReport(app.getState())).toBeNull();
});

test('gaps are named by cause, largest first', async () => {
  const unpricedDay = getDayRange('2026-11-10');
  app.gridOperator.getPrice = (instant) =>
    instant >= unpricedDay.from && instant < unpricedDay.to ? NaN : 100;
  await app.dispatch(changePeriod({ kind: 'recent', months: 6 }));
  await app.dispatch(runComparison());
  expect(selectAnalysis(app.getState()).largestGaps).toMatchObject([
    { cause: 'no-reading', ...getDayRange('2026-07-01', '2026-09-30') },
    { cause: 'no-price', ...unpricedDay },
  ]);
});

test('a custom period includes both of its days', async () => {
  await app.dispatch(
    changePeriod({ kind: 'custom', firstDay: '2026-11-01', lastDay: '2026-11-30' }),
  );
  await app.dispatch(runComparison());
  expect(selectAnalysis(app.getState()).usage.kWh).toBe(720);
});

test('a new VAT rate reaches the results at once', async () => {
  await app.dispatch(runComparison());
  await app.dispatch(updateSettings({ vatPct: 0 }));
  expect(getTotalEur()).toBeCloseTo(220.9, 8);
});

test.each([
  ['new day hours', () => app.dispatch(updateSettings({ dayStart: 8 }))],
  ['the holiday switch', () => app.dispatch(updateSettings({ holidaysAreNight: true }))],
  ['another period', () => app.dispatch(changePeriod({ kind: 'recent', months: 6 }))],
  ['a new import', () => app.importSeries(buildConstantSeries('2027-01-01', '2027-01-01', 1))],
])('results are withdrawn after %s', async (_name, changeInput) => {
  await app.dispatch(runComparison());
  await changeInput();
  expect(selectReport(app.getState())).toBeNull();
});

test('a slow earlier run does not replace a later one', async () => {
  const [requested, response] = [createDeferred(), createDeferred()];
  jest.spyOn(app.gridOperator, 'getPrices').mockImplementationOnce(() => {
    requested.resolve();
    return response.promise;
  });
  const earlierRun = app.dispatch(runComparison());
  await requested.promise;
  await app.dispatch(changePeriod({ kind: 'recent', months: 6 }));
  await app.dispatch(runComparison());
  response.resolve([]);
  await earlierRun;
  expect(selectAnalysis(app.getState()).usage.range).toEqual(
    getDayRange('2026-07-01', '2026-12-31'),
  );
});

test('the store holds no hourly history', async () => {
  await app.dispatch(runComparison());
  expect(JSON.stringify({ ...app.getState(), prices: null }).length).toBeLessThan(6000);
});

describe('an alternative from the catalogue', () => {
  const getAlternative = () => selectAlternatives(app.getState())[0];

  beforeEach(async () => {
    await app.dispatch(saveCatalogueAlternative(selectCatalogueEntries(app.getState())[0]));
    app.catalogueSource.entries = [{ ...app.catalogueSource.entries[0], marginCents: 0.9 }];
    await app.dispatch(refreshCatalogue());
  });

  test('keeps its price when the catalogue changes, and offers the new one', () => {
    expect(getAlternative()).toMatchObject({
      saved: { tariff: { marginCents: 0.38 } },
      changedEntry: { tariff: { marginCents: 0.9 } },
    });
  });

  test('is updated without being duplicated', async () => {
    await app.dispatch(saveCatalogueAlternative(getAlternative().changedEntry));
    expect(selectAlternatives(app.getState())).toMatchObject([
      { saved: { tariff: { marginCents: 0.9 } }, changedEntry: undefined },
    ]);
  });
});
