import sampleEntries from '@/test/fakes/sample-entries.json';
import { buildConstantSeries } from '@/test/support/builders';
import { toEleringCsv } from '@/test/support/consumption-csv';

import { expect, test } from './support/fixtures';
import { mockRemoteHosts } from './support/remote-hosts';

/** 2,208 kWh, so one c/kWh is €22.08. */
const SUMMER = buildConstantSeries('2026-06-01', '2026-08-31', 1);

/** A fixed 12 c/kWh against the spot package "Vaba", whose margin is 0.55 c without VAT. */
async function setUpSummerComparison(app, getPrice) {
  const hosts = await mockRemoteHosts(app.page, { getPrice });
  await app.openAsNewUser('services=live');
  await app.setUpPackage({ fixedCents: '12' });
  await app.importFile(toEleringCsv(SUMMER));
  await app.pressButton('compare.add.catalogue');
  await app.chooseCatalogueEntry('Vaba');
  await app.getButton('compare.run').waitFor();
  return hosts;
}

test('first launch to the verdict takes 12 taps', async ({ app, page }) => {
  await page.addInitScript(() =>
    addEventListener('pointerup', () => (window.tapCount = (window.tapCount ?? 0) + 1), true),
  );
  await app.openApp();
  await app.pressButton('onboarding.continue');
  await app.pressButton('onboarding.continue');
  await app.pressButton('myPackage.setUp');
  await app.pressButton('packageForm.pick');
  await app.chooseCatalogueEntry('Talv 6');
  await app.pressButton('common.save');
  await app.pressButton('compare.steps.import.title');
  await app.chooseFile(toEleringCsv(SUMMER));
  await app.pressButton('preview.confirm');
  await app.pressButton('compare.add.catalogue');
  await app.chooseCatalogueEntry('Vaba');
  await app.pressButton('compare.run');
  await expect(app.getText('“Vaba” would have saved you')).toBeInViewport();
  expect(await page.evaluate(() => window.tapCount)).toBe(12);
});

test('the verdict gives the saving and the break-even price', async ({ app }) => {
  await setUpSummerComparison(app, () => 44.5);
  await app.pressButton('compare.run');
  // (4.45 + 0.55) × 1.24 = 6.20 c/kWh, and (12 − 6.20) × €22.08 = €128.06.
  await expect(app.getRegion('verdict.label')).toContainText(
    'Rukkilille Elekter “Vaba” would have saved you €128.06.',
  );
  await expect(app.getText('A fixed price below 6.20 c/kWh')).toBeVisible();
});

test("the verdict leads with the year's estimate when a cheap summer misleads", async ({ app }) => {
  await setUpSummerComparison(app, (instant) => (instant >= SUMMER.from ? 44.5 : 200));
  await app.pressButton('compare.run');
  await expect(app.getRegion('verdict.estimateLabel')).toContainText(
    'Your current package is already the cheapest',
  );
  await expect(app.getText(/At its actual prices.+€128\.06/)).toBeVisible();
});

test("a package's detail lists its months and when a switch repays the exit fee", async ({
  app,
}) => {
  await setUpSummerComparison(app, () => 44.5);
  await app.root.getByRole('button', { name: 'Proovi Elekter' }).click();
  await app.fillField('packageForm.exitFee', '100');
  await app.pressButton('common.save');
  await app.pressButton('compare.run');
  await app.getResultCards().first().click();
  await expect(app.getRegion('detail.monthByMonth')).toContainText(
    'June 2026€44.64720 kWh · 6.20 c/kWh',
  );
  await expect(app.getText('pays back your €100.00 exit fee in 3 months')).toBeVisible();
  await expect(app.getButton('detail.openSupplier')).toBeVisible();
});

test('the risk report names the cost in a year like 2022', async ({ app }) => {
  await setUpSummerComparison(app, (instant) => (instant < Date.UTC(2023, 0) ? 244.5 : 44.5));
  await app.pressButton('features.risk.title');
  await app.pressButton('paywall.buy');
  // 25 c × 1.24 × €22.08.
  await expect(app.getText('In a year like 2022, spot would have cost €684.48.')).toBeVisible({
    timeout: 60_000,
  });
});

test('the whole market can be filtered by type and contract length', async ({ app }) => {
  await app.openApp('demo');
  await app.openTab('compare');
  await app.pressButton('features.market.title');
  await app.pressButton('paywall.buy');
  await app.pressButton('market.filter');
  await app.selectChoice('Fixed');
  await app.selectChoice('Over a year');
  await expect(app.getResultCards()).toHaveText([/Rahu 36/, /Kindel 24/]);
});

test('My usage shows the total and the day share', async ({ app }) => {
  await setUpSummerComparison(app, () => 50);
  await app.pressButton('usage.title');
  await expect(app.getRegion('results.consumption')).toContainText('2,208 kWh');
  // 66 weekdays × 15 hours ÷ 2,208 hours.
  await expect(app.getFigure('usage.dayShare', '44.8%')).toBeVisible();
});

test('an alternative whose catalogue price has changed offers an update', async ({ app, page }) => {
  const hosts = await setUpSummerComparison(app, () => 50);
  hosts.catalogueEntries = sampleEntries.map((entry) => ({ ...entry, marginCents: 1 }));
  await page.reload();
  await app.openTab('compare');
  await app.pressButton('compare.updatePrice');
  await expect(app.getButton('compare.updatePrice')).toBeHidden();
  await expect(app.getText('Spot price + 1.24 c/kWh')).toBeVisible();
});
