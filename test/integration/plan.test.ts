import { unavailableBilling } from '@/lib/services/unavailable-billing';
import { selectIsPro } from '@/lib/store/selectors/app-selectors';
import { selectMarketReport, selectReport } from '@/lib/store/selectors/comparison-selectors';
import {
  purchasePro,
  refreshEntitlement,
  restorePurchase,
} from '@/lib/store/thunks/billing-thunks';
import {
  changePeriod,
  runComparison,
  runMarketComparison,
} from '@/lib/store/thunks/comparison-thunks';
import { loadRiskReport } from '@/lib/store/thunks/insight-thunks';
import { savePackage } from '@/lib/store/thunks/package-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';
import {
  buildConstantSeries,
  buildFixedTariff,
  buildPackage,
  createDeferred,
} from '@/test/support/builders';
import { createTestApp, launchTestApp } from '@/test/support/test-app';

const FIRST = buildPackage('first', buildFixedTariff(10));
const SECOND = buildPackage('second', buildFixedTariff(9));

let app;

beforeEach(async () => {
  app = await createTestApp();
  app.gridOperator.getPrice = () => 50;
  await app.importSeries(buildConstantSeries('2024-12-01', '2024-12-07', 1));
  await app.dispatch(savePackage(FIRST));
});

describe.each([
  ['a second alternative', () => savePackage(SECOND)],
  ['6 months', () => changePeriod({ kind: 'recent', months: 6 })],
  ['12 months', () => changePeriod({ kind: 'recent', months: 12 })],
  [
    'a custom period',
    () => changePeriod({ kind: 'custom', firstDay: '2024-12-01', lastDay: '2024-12-02' }),
  ],
  ['the alert', () => updateSettings({ alertsEnabled: true })],
  ['the whole market', runMarketComparison],
  ['the risk report', loadRiskReport],
])('%s', (_name, createFeatureThunk) => {
  test('is refused on the Free plan', async () => {
    await expect(app.dispatch(createFeatureThunk())).rejects.toMatchObject({
      code: 'pro-required',
    });
  });

  test('is allowed after a purchase', async () => {
    await app.dispatch(purchasePro());
    expect(await Promise.allSettled([app.dispatch(createFeatureThunk())])).toMatchObject([
      { status: 'fulfilled' },
    ]);
  });
});

test('the one free alternative can be edited', async () => {
  await app.dispatch(savePackage({ ...FIRST, name: 'Renamed' }));
  expect(app.getState().packages).toMatchObject([{ name: 'Renamed' }]);
});

test('the whole market ranks every entry without saving any', async () => {
  await app.dispatch(purchasePro());
  await app.dispatch(runMarketComparison());
  expect(selectMarketReport(app.getState()).results).toHaveLength(8);
  expect(app.getState().packages).toHaveLength(1);
});

test("the risk report's best fixed offer is never the user's own old rate", async () => {
  await app.dispatch(purchasePro());
  await app.dispatch(savePackage(buildPackage('own', buildFixedTariff(5), { isCurrent: true })));
  const { report } = await app.dispatch(loadRiskReport());
  expect(report.fixed.offer.id).toBe('first');
});

test("a free user's own run does not expose the market's ranking", async () => {
  await app.dispatch(runComparison());
  expect(selectMarketReport(app.getState())).toBeNull();
});

test.each([
  ['cancels', { value: false }],
  ['fails', { reason: { code: 'purchase-failed' } }],
  ['unreachable', { reason: { code: 'store-unavailable' } }],
])(
  'a purchase changes nothing when the store behaviour is "%s"',
  async (behaviour, expectedOutcome) => {
    const stateBefore = app.getState();
    app.billing.behaviour = behaviour;
    expect(await Promise.allSettled([app.dispatch(purchasePro())])).toMatchObject([
      expectedOutcome,
    ]);
    expect(app.getState()).toBe(stateBefore);
  },
);

test('restoring without a purchase says so', async () => {
  await expect(app.dispatch(restorePurchase())).rejects.toMatchObject({
    code: 'purchase-not-found',
  });
});

test.each([purchasePro, restorePurchase])(
  'a build without a store adapter never grants Pro (%#)',
  async (createBillingThunk) => {
    const production = await launchTestApp({ ...app.services, billing: unavailableBilling });
    await expect(production.dispatch(createBillingThunk())).rejects.toMatchObject({
      code: 'store-unavailable',
    });
    expect(selectIsPro(production.getState())).toBe(false);
  },
);

test('a slow "not owned" does not undo a later purchase', async () => {
  const response = createDeferred();
  app.billing.entitlement = () => response.promise;
  const refresh = app.dispatch(refreshEntitlement());
  await app.dispatch(purchasePro());
  response.resolve('not-owned');
  await refresh;
  expect(selectIsPro(app.getState())).toBe(true);
});

test('an unreachable store leaves a paying user Pro', async () => {
  await app.dispatch(purchasePro());
  app.billing.behaviour = 'unreachable';
  expect(selectIsPro((await launchTestApp(app.services)).getState())).toBe(true);
});

describe('after a refund', () => {
  beforeEach(async () => {
    await app.dispatch(purchasePro());
    await app.dispatch(savePackage(SECOND));
    await app.dispatch(changePeriod({ kind: 'recent', months: 12 }));
    await app.billing.setEntitlement('not-owned');
    await app.dispatch(refreshEntitlement());
  });

  test('the period returns to 3 months', () => {
    expect(app.getState().comparison.period).toEqual({ kind: 'recent', months: 3 });
  });

  test('extra packages are kept but not compared', async () => {
    await app.dispatch(runComparison());
    expect(app.sqlite.countRows('packages')).toBe(2);
    expect(selectReport(app.getState()).results).toMatchObject([{ offer: { id: 'first' } }]);
  });
});
