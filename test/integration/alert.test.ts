import { HOUR_MS } from '@/lib/core/time/range';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { createAppStore } from '@/lib/store/create-store';
import { checkAlert } from '@/lib/store/thunks/alert-thunks';
import { refreshEntitlement } from '@/lib/store/thunks/billing-thunks';
import { checkAlertInBackground, resumeApp } from '@/lib/store/thunks/lifecycle-thunks';
import { savePackage } from '@/lib/store/thunks/package-thunks';
import { refreshCatalogue } from '@/lib/store/thunks/refresh-thunks';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';
import { generateSeries } from '@/test/fakes/generated-data';
import {
  buildConstantSeries,
  buildCurrentPackage,
  buildFixedTariff,
  buildSeries,
  buildSpotTariff,
  normalizeSpaces,
} from '@/test/support/builders';
import { getTallinnParts } from '@/test/support/consumption-csv';
import { createTestApp, launchTestApp } from '@/test/support/test-app';

const STALE_PACKAGE = buildCurrentPackage({ tariff: buildFixedTariff(20) });
const OLD_WEEK = buildConstantSeries('2025-06-02', '2025-06-08', 1);

/** Without VAT, €136.20/MWh and the catalogue's lowest margin of 0.38 c make a market price of 14 c. */
async function createAlertApp({ tariff = STALE_PACKAGE.tariff, consumption = OLD_WEEK } = {}) {
  const app = await createTestApp({ isPro: true });
  app.gridOperator.getPrice = () => 136.2;
  await app.dispatch(updateSettings({ vatPct: 0 }));
  await app.importSeries(consumption);
  await app.dispatch(savePackage({ ...STALE_PACKAGE, tariff }));
  return app;
}

async function checkAfterHours(app, hourCount = 0) {
  await app.clock.sleep(hourCount * HOUR_MS);
  await app.dispatch(checkAlert());
  return app.getState().notifications.alert?.lastCheck;
}

test('the notification gives both prices and the monthly difference', async () => {
  const app = await createAlertApp();
  await checkAfterHours(app);
  expect(app.notifier.delivered.map(({ body }) => normalizeSpaces(body))).toEqual([
    'Over the last 30 days your price was 20.00 c/kWh and the market’s 14.00 c/kWh. That is about €43.20 a month.',
  ]);
});

test.each([
  [15.4, {}, 'stale'],
  [15.39, {}, 'competitive'],
  [15, { alertThresholdPct: 1 }, 'stale'],
  [14.99, { alertThresholdPct: 1 }, 'competitive'],
])(
  'a fixed %d c against 14 c with the settings %j is %s',
  async (fixedCents, settings, outcome) => {
    const app = await createAlertApp({ tariff: buildFixedTariff(fixedCents) });
    await app.dispatch(updateSettings(settings));
    expect(await checkAfterHours(app)).toMatchObject({ outcome });
    expect(app.notifier.delivered).toHaveLength(outcome === 'stale' ? 1 : 0);
  },
);

test("a summer profile weights winter's prices and a day/night tariff by the clock hour", async () => {
  const isSixOClock = (instant) => getTallinnParts(instant).hour === '06';
  const app = await createAlertApp({
    tariff: { type: 'daynight', dayCents: 30, nightCents: 8, pricesIncludeVat: true },
    consumption: generateSeries(OLD_WEEK, (instant) => Number(isSixOClock(instant))),
  });
  app.gridOperator.getPrice = (instant) => (isSixOClock(instant) ? 46.2 : 500);
  expect(await checkAfterHours(app)).toMatchObject({
    userCents: expect.closeTo(8, 8),
    marketCents: expect.closeTo(5, 8),
  });
});

test('only the newest 30 days of readings form the profile', async () => {
  const newestFrom = getDayRange('2025-06-01').from;
  const consumption = generateSeries(getDayRange('2025-05-01', '2025-06-30'), (instant) =>
    instant < newestFrom ? 50 : 1,
  );
  expect(
    (await checkAfterHours(await createAlertApp({ consumption }))).monthlyDifferenceEur,
  ).toBeCloseTo(43.2, 8);
});

test('evaluations are at least 24 hours apart', async () => {
  const app = await createAlertApp();
  await checkAfterHours(app);
  await app.importSeries(generateSeries(OLD_WEEK, () => 2));
  expect((await checkAfterHours(app, 23.9)).monthlyDifferenceEur).toBeCloseTo(43.2, 8);
  expect((await checkAfterHours(app, 0.1)).monthlyDifferenceEur).toBeCloseTo(86.4, 8);
});

describe('a new VAT rate', () => {
  let app;

  beforeEach(async () => {
    app = await createAlertApp();
    await checkAfterHours(app);
    await app.dispatch(updateSettings({ vatPct: 10 }));
  });

  test("withdraws the last check's figures", () => {
    expect(app.getState().notifications.alert.lastCheck).toEqual({
      outcome: 'skipped',
      reason: 'settings-changed',
    });
  });

  test('is used by the next check, without a second notification', async () => {
    expect((await checkAfterHours(app)).marketCents).toBeCloseTo(15.4, 8);
    expect(app.notifier.delivered).toHaveLength(1);
  });
});

test('it stays silent after firing, across a relaunch', async () => {
  const app = await createAlertApp();
  await checkAfterHours(app);
  await checkAfterHours(await launchTestApp(app.services), 48);
  expect(app.notifier.delivered).toHaveLength(1);
});

test.each([
  ['a new price', { tariff: buildFixedTariff(21) }, 2],
  [
    'a new type',
    { tariff: { type: 'daynight', dayCents: 20, nightCents: 20, pricesIncludeVat: true } },
    2,
  ],
  ['another package', { id: 'other' }, 2],
  ['another catalogue entry', { catalogueId: 'entry' }, 2],
  ['a new name', { name: 'Renamed' }, 1],
  ['a new end date', { contractEnd: '2028-01-01' }, 1],
])(
  'after %s the alert has fired as often as expected',
  async (_name, change, notificationCount) => {
    const app = await createAlertApp();
    await checkAfterHours(app);
    await app.dispatch(savePackage({ ...STALE_PACKAGE, ...change }));
    await checkAfterHours(app, 25);
    expect(app.notifier.delivered).toHaveLength(notificationCount);
  },
);

test.each([
  ['the alert is off', (app) => app.dispatch(updateSettings({ alertsEnabled: false }))],
  [
    'the package is spot',
    (app) => app.dispatch(savePackage({ ...STALE_PACKAGE, tariff: buildSpotTariff(20) })),
  ],
  [
    'Pro is lost',
    (app) => app.billing.setEntitlement('not-owned').then(() => app.dispatch(refreshEntitlement())),
  ],
])('nothing is evaluated when %s', async (_name, deactivateAlert) => {
  const app = await createAlertApp();
  await deactivateAlert(app);
  expect(await checkAfterHours(app)).toBeUndefined();
});

describe('a skipped check does not spend the alert', () => {
  async function expectSkipThenAlert(app, reason, repairInput) {
    expect(await checkAfterHours(app)).toEqual({ outcome: 'skipped', reason });
    expect(app.notifier.delivered).toHaveLength(0);
    await repairInput();
    await checkAfterHours(app);
    expect(app.notifier.delivered).toHaveLength(1);
  }

  test('with one hour less than 7 days of readings', async () => {
    const app = await createAlertApp({
      consumption: buildSeries('2025-06-02T00:00+03:00', new Array(167).fill(1)),
    });
    await expectSkipThenAlert(app, 'insufficient-consumption', () => app.importSeries(OLD_WEEK));
  });

  test('with readings that are all zero', async () => {
    const app = await createAlertApp({ consumption: generateSeries(OLD_WEEK, () => 0) });
    await expectSkipThenAlert(app, 'insufficient-consumption', () => app.importSeries(OLD_WEEK));
  });

  test('with under 95% of the prices', async () => {
    const app = await createAlertApp();
    app.gridOperator.getPrice = (instant) =>
      instant >= Date.parse('2027-01-12T02:00+02:00') ? NaN : 136.2;
    await expectSkipThenAlert(
      app,
      'insufficient-prices',
      () => (app.gridOperator.getPrice = () => 136.2),
    );
  });

  test('without a spot package in the catalogue', async () => {
    const app = await createAlertApp();
    const allEntries = app.catalogueSource.entries;
    const serveEntries = (entries) => {
      app.catalogueSource.entries = entries;
      return app.dispatch(refreshCatalogue());
    };
    await serveEntries(allEntries.filter(({ type }) => type !== 'spot'));
    await expectSkipThenAlert(app, 'no-spot-offer', () => serveEntries(allEntries));
  });

  test('without the notification permission', async () => {
    const app = await createAlertApp();
    app.notifier.permission = 'denied';
    await expectSkipThenAlert(app, 'not-deliverable', () => (app.notifier.permission = 'granted'));
  });

  test('when posting the notification fails', async () => {
    const app = await createAlertApp();
    const schedule = jest.spyOn(app.notifier, 'schedule').mockRejectedValue(new Error('injected'));
    await expectSkipThenAlert(app, 'not-deliverable', () => schedule.mockRestore());
  });
});

test('a disk that cannot record the alert does not cause repeated notifications', async () => {
  const app = await createAlertApp();
  app.sqlite.beforeStatement = async (sql) => {
    if (sql.startsWith('insert into "alert_states"')) throw new Error('SQLITE_FULL');
  };
  await launchTestApp(app.services);
  app.sqlite.beforeStatement = async () => undefined;
  await launchTestApp(app.services);
  expect(app.notifier.delivered).toHaveLength(1);
});

test('overlapping foreground and background checks send one notification', async () => {
  const app = await createAlertApp();
  await Promise.all([app.dispatch(resumeApp()), app.dispatch(checkAlertInBackground())]);
  expect(app.notifier.delivered).toHaveLength(1);
});

test("from a cold start the background check notifies in the user's language", async () => {
  const app = await createAlertApp();
  await app.dispatch(updateSettings({ language: 'et' }));
  await createAppStore(app.services).dispatch(checkAlertInBackground());
  expect(app.notifier.delivered).toMatchObject([
    { body: expect.stringContaining('Viimase 30 päeva') },
  ]);
});
