import { getTallinnParts } from '@/test/support/consumption-csv';

import { expect, test } from './support/fixtures';
import { mockRemoteHosts } from './support/remote-hosts';

const getReadout = (app) => app.getRegion('prices.today').getByRole('status');

test('before publication, tomorrow is announced as not yet published', async ({ app }) => {
  await app.openAsNewUser('', '2027-01-13T10:00+02:00');
  await expect(app.getText('Tomorrow not yet published')).toBeVisible();
});

for (const timezoneId of ['Europe/Stockholm', 'America/New_York']) {
  test.describe(`on a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    for (const [dayLength, time, expectedHour] of [
      [23, '2026-03-29T04:30+03:00', '04:00–05:00'],
      [25, '2026-10-25T03:30+02:00', '03:00–04:00'],
    ]) {
      test(`the right hour of a ${dayLength}-hour day is marked`, async ({ app, page }) => {
        const isCurrentHour = (instant) =>
          Math.floor(instant / 3_600_000) === Math.floor(Date.parse(time) / 3_600_000);
        await mockRemoteHosts(page, { getPrice: (instant) => (isCurrentHour(instant) ? 100 : 90) });
        await app.openAsNewUser('services=live', time);
        await expect(getReadout(app)).toHaveText(`${expectedHour}12.40 c/kWh`);
      });
    }
  });
}

test('the marker moves when the app stays open across the hour', async ({ app, page }) => {
  await app.openAsNewUser();
  await expect(getReadout(app)).toContainText('15:00–16:00');
  await page.clock.fastForward('45:00');
  await expect(getReadout(app)).toContainText('16:00–17:00');
});

test('tomorrow becomes today when the app stays open across midnight', async ({ app, page }) => {
  await app.openAsNewUser('', '2027-01-13T23:50+02:00');
  await expect(app.getRegion('prices.tomorrow')).toContainText('14 Jan 2027');
  await page.clock.fastForward('15:00');
  await expect(app.getRegion('prices.today')).toContainText('14 Jan 2027');
  await expect(app.getText('Tomorrow not yet published')).toBeVisible();
});

test('negative prices, a tiny negative one and a spike read properly', async ({ app, page }) => {
  await mockRemoteHosts(page, {
    getPrice: (instant) => ({ 14: -50, 15: -0.01, 16: 4000 })[getTallinnParts(instant).hour] ?? 80,
  });
  await app.openAsNewUser('services=live');
  await expect(app.getRegion('prices.priceNow').getByText('0.00', { exact: true })).toBeVisible();
  await expect(app.getRegion('prices.today').getByRole('img')).toHaveAccessibleName(
    /Lowest −6\.20.+highest 496\.00/,
  );
});

test('positive and negative bars start at the zero line', async ({ app, page }) => {
  await mockRemoteHosts(page, {
    getPrice: (instant) => ({ 14: -200, 16: 300 })[getTallinnParts(instant).hour] ?? 80,
  });
  await app.openAsNewUser('services=live');
  const chart = app.getRegion('prices.today').getByRole('img');
  const getBarBox = (color) =>
    chart.locator(`[style*="background-color: ${color}"]`).first().boundingBox();
  const [negativeBar, positiveBar] = [
    await getBarBox('rgb(52, 199, 89)'),
    await getBarBox('rgb(255, 59, 48)'),
  ];
  const zeroLabel = await chart.getByText('0', { exact: true }).boundingBox();
  const zeroY = zeroLabel.y + zeroLabel.height / 2;
  expect(Math.abs(negativeBar.y - zeroY)).toBeLessThanOrEqual(1);
  expect(Math.abs(positiveBar.y + positiveBar.height - zeroY)).toBeLessThanOrEqual(1);
});

test('dragging over the chart reads out the hour under the finger', async ({ app, page }) => {
  await app.openAsNewUser();
  const box = await app.getRegion('prices.today').getByRole('img').boundingBox();
  await page.mouse.move(box.x + box.width / 2, box.y + 100);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 3, box.y + 100, { steps: 10 });
  await expect(getReadout(app)).toContainText('23:00–00:00');
});

test('the 15-minute view marks the current quarter', async ({ app }) => {
  await app.openAsNewUser();
  await app.selectChoice('15 minutes');
  await expect(getReadout(app)).toContainText('15:15–15:30');
});

test('the list tells cheap hours apart without colour', async ({ app }) => {
  await app.openAsNewUser();
  await app.pressButton('prices.list');
  await expect(app.root.getByRole('img', { name: 'Cheap' }).first()).toBeVisible();
});

test('the cheapest three hours can cross midnight', async ({ app, page }) => {
  await mockRemoteHosts(page, {
    getPrice: (instant) => (['23', '00', '01'].includes(getTallinnParts(instant).hour) ? 50 : 150),
  });
  await app.openAsNewUser('services=live');
  await app.selectChoice('3 hours');
  await expect(app.getRegion('cheapest.title')).toContainText('Today 23:00–02:00');
  await expect(app.getRegion('cheapest.title')).toContainText(
    '12.40 c/kWh cheaper than starting now',
  );
});

test('offline, cached prices show with the time of their last update', async ({ app }) => {
  await app.openAsNewUser();
  await expect(app.getText('Up to date')).toBeVisible();
  await app.openApp('network=offline', '2027-01-13T18:00+02:00');
  await expect(app.getText('Saved copy')).toBeVisible();
  await expect(app.getText('Last updated 13 Jan 2027, 15:20')).toBeVisible();
  await expect(getReadout(app)).toContainText('18:00–19:00');
});

test("a fixed-price user is told that the price is the market's", async ({ app }) => {
  await app.openApp('demo');
  await expect(app.getText('This is the market’s price, not yours.')).toBeVisible();
});
