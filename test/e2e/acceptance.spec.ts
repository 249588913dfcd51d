import { ACCOUNT_KEY } from '@/dev/fake-billing';
import { containsInstant } from '@/lib/core/time/range';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import { generatePrices, generateSeries } from '@/test/fakes/generated-data';
import { buildSeries } from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';

import { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { mockRemoteHosts } from './support/remote-hosts';

/** October to December has 2,209 hours: 2,208 × 0.45 + 6.4 = 1,000 kWh. */
const THOUSAND_KWH = buildSeries('2026-10-01T00:00+03:00', [...new Array(2208).fill(0.45), 6.4]);

test('acceptance 1: a fresh install offline shows onboarding and then no data', async ({ app }) => {
  await app.openApp('network=offline');
  await expect(app.getHeading('onboarding.language.title')).toBeVisible();
  await app.skipOnboarding();
  await expect(app.getText('No data, connect to load')).toBeVisible();
});

test("acceptance 2: after 14:00 tomorrow's 24 hours appear with 24% VAT", async ({ app }) => {
  const quarters = generatePrices(getDayRange('2027-01-14')).map((price) => price.eurPerMWh);
  await app.openAsNewUser();
  const tomorrow = app.getRegion('prices.tomorrow');
  for (let hour = 0; hour < 24; hour++) {
    const meanEurPerMWh =
      quarters.slice(hour * 4, hour * 4 + 4).reduce((sum, price) => sum + price) / 4;
    await expect(tomorrow.getByRole('status')).toContainText(`${hour}:00–`);
    await expect(tomorrow.getByRole('status')).toContainText(
      `${((meanEurPerMWh / 10) * 1.24).toFixed(2)} c/kWh`,
    );
    await tomorrow.getByRole('button', { name: 'Next bar' }).click();
  }
});

test('acceptance 3: the preview reports 2,000 rows, 3 skipped and the coverage', async ({
  app,
}) => {
  const validRows = toEleringCsv(buildSeries('2026-10-01T00:00+03:00', new Array(2000).fill(0.5)));
  await app.openAsNewUser();
  await app.openImport();
  await app.chooseFile(
    [validRows, 'not a time;1', '30.12.2026 01:00;abc', '30.12.2026 02:00;-1'].join('\r\n'),
  );
  await expect(app.getFigure('preview.rows', '2,000')).toBeVisible();
  await expect(app.getFigure('preview.skipped', '3')).toBeVisible();
  await expect(app.getFigure('results.coverage', '100%')).toBeVisible();
  await expect(app.getText('Line 2008: the amount is negative')).toBeVisible();
});

test('acceptance 4: 1,000 kWh at a fixed 12 c/kWh costs €120.00, also after a reload', async ({
  app,
  page,
}) => {
  await app.openAsNewUser();
  await app.importFile(toEleringCsv(THOUSAND_KWH));
  await app.setUpPackage({ fixedCents: '12' });
  await app.openTab('compare');
  await app.pressButton('compare.run');
  await expect(app.getResultCards()).toContainText(['€120.00']);

  await page.reload();
  await app.openTab('compare');
  await app.pressButton('compare.run');
  await expect(app.getResultCards()).toContainText(['€120.00']);
});

test('acceptance 5: a second alternative opens the paywall for a free user', async ({ app }) => {
  await app.openAsNewUser();
  await app.importFile(toEleringCsv(THOUSAND_KWH));
  await app.pressButton('compare.add.catalogue');
  await app.chooseCatalogueEntry('Vaba');
  await app.pressButton('compare.add.catalogue');
  await expect(app.getButton('paywall.buy')).toBeVisible();
});

test('acceptance 6: 12 months opens the paywall, and is selectable after a purchase and a relaunch', async ({
  app,
  page,
}) => {
  await app.openAsNewUser();
  await app.importFile(toEleringCsv(THOUSAND_KWH));
  await app.selectChoice('12 months');
  await app.pressButton('paywall.buy');
  await expect(app.root.getByRole('radio', { name: '12 months' })).toBeChecked();

  await page.reload();
  await app.openTab('compare');
  await app.selectChoice('12 months');
  await expect(app.root.getByRole('radio', { name: '12 months' })).toBeChecked();
});

test('acceptance 7: Restore unlocks Pro after a reinstall', async ({ app, page, browser }) => {
  await app.openAsNewUser();
  await app.openTab('settings');
  await app.pressButton('paywall.title');
  await app.pressButton('paywall.buy');
  await expect(app.getButton('paywall.active')).toBeVisible();

  // A new browser context has none of the app's storage; only the store account carries over.
  const { origins } = await page.context().storageState();
  const localStorage = origins[0].localStorage.filter(({ name }) => name === ACCOUNT_KEY);
  const context = await browser.newContext({
    storageState: { cookies: [], origins: [{ ...origins[0], localStorage }] },
  });
  const reinstalled = new AppDriver(await context.newPage());
  await reinstalled.openAsNewUser();
  await reinstalled.importFile(toEleringCsv(THOUSAND_KWH));
  await reinstalled.selectChoice('6 months');
  await reinstalled.pressButton('paywall.restore');
  await expect(reinstalled.root.getByRole('radio', { name: '6 months' })).toBeChecked();
  await context.close();
});

test('acceptance 8: a missing week gives 92.4% coverage and the warning banner', async ({
  app,
}) => {
  const missingWeek = getDayRange('2026-11-09', '2026-11-15');
  await app.openAsNewUser();
  await app.setUpPackage({ fixedCents: '12' });
  await app.importFile(
    toEleringCsv(
      generateSeries(THOUSAND_KWH, (instant) =>
        containsInstant(missingWeek, instant) ? NaN : 0.5,
      ),
    ),
  );
  await app.pressButton('compare.run');
  await expect(app.root.getByRole('alert')).toContainText('Only 92.4% of the period is covered');
  await expect(app.root.getByRole('alert')).toContainText(
    'No readings: 9 Nov 2026 – 15 Nov 2026 (168 hours)',
  );
});

test('acceptance 9: a fixed 20 c against a market of 14 c notifies once', async ({ app, page }) => {
  // (10.91 c + the lowest margin of 0.38 c) × 1.24 = 14.00 c.
  await mockRemoteHosts(page, { getPrice: () => 109.1 });
  await app.openAsNewUser('services=live');
  await app.importFile(toEleringCsv(THOUSAND_KWH));
  await app.setUpPackage({ fixedCents: '20' });
  await app.pressButton('alert.turnOn');
  await app.pressButton('paywall.buy');
  await expect(app.getText('Not checked yet')).toBeVisible();
  await app.pressPanelButton('Trigger background check');
  await expect(app.getNotifications('delivered')).toHaveText([
    /20\.00.c\/kWh and the market’s 14\.00/,
  ]);

  await page.clock.setSystemTime('2027-01-14T16:00+02:00');
  await app.pressPanelButton('Trigger background check');
  await expect(app.getText('Last check: 14 Jan 2027')).toBeVisible();
  await app.getNotifications('delivered').click();
  await expect(app.getHeading('tabs.compare')).toBeVisible();
  await expect(app.getNotifications('delivered')).toHaveCount(1);
});

test('acceptance 10: a contract that ends in 40 days gets reminders 30 and 7 days before', async ({
  app,
}) => {
  await app.openAsNewUser();
  await app.setUpPackage({ fixedCents: '12', contractEnd: '2027-02-22' });
  await expect(app.getNotifications('scheduled')).toHaveText([
    /^23.Jan.2027, 09:00/,
    /^15.Feb.2027, 09:00/,
  ]);
  await expect(app.getFigure('contract.left', '40 days')).toBeVisible();
});

test('acceptance 11: switching to Russian changes all text without a restart', async ({ app }) => {
  const tabs = ['prices', 'compare', 'package', 'settings'];
  await app.openAsNewUser();
  for (const tab of tabs) await app.openTab(tab);
  await app.pressButton('settings.language');
  await app.selectChoice('Русский');

  const russian = new AppDriver(app.page, 'ru');
  await russian.pressButton('common.back');
  for (const tab of tabs) {
    await russian.openTab(tab);
    await expect(russian.getHeading(`tabs.${tab}`)).toBeVisible();
    const text = await russian.root.innerText();
    expect(text.replace(/Vooluvaht|Pro|Elering|Nord Pool/g, '')).not.toMatch(/[a-z]/i);
  }
});

test('acceptance 12: deleting all data empties Compare and cancels the notifications', async ({
  app,
}) => {
  await app.openAsNewUser();
  await app.importFile(toEleringCsv(THOUSAND_KWH));
  await app.setUpPackage({ fixedCents: '12', contractEnd: '2027-02-22' });
  await expect(app.getNotifications('scheduled')).toHaveCount(2);
  await app.openTab('settings');
  await app.pressButton('settings.deleteAll');
  await app.answerDialog('common.delete');
  await app.skipOnboarding();
  await app.openTab('compare');
  await expect(app.getButton('compare.steps.import.title')).toBeVisible();
  await expect(app.getButton('compare.steps.current.title')).toBeVisible();
  await expect(app.getNotifications('scheduled')).toHaveCount(0);
});
