import { readFileSync } from 'node:fs';

import { TEST_KEY } from '@/dev/test-key';

import { expect, test } from './support/fixtures';

const loadFixture = (name) => readFileSync(`test/fixtures/exports/${name}.csv`);

async function startDownload(app, key = TEST_KEY) {
  await app.openImport();
  await app.pressButton('apiKey.enter');
  await app.submitApiKey(key);
  await app.pressButton('download.full');
}

test('a key with two meters leads through the choice and the progress to a comparison', async ({
  app,
}) => {
  await app.openAsNewUser('meters=two');
  await app.setUpPackage({ fixedCents: '12' });
  await startDownload(app);
  await app.getText('38ZEE-00000002-B').click();
  await expect(app.root.getByRole('progressbar', { name: 'Fetching from Elering' })).toBeVisible();
  await expect(app.getText('8,760 rows')).toBeVisible();
  await app.pressButton('common.back');
  await app.pressButton('compare.run');
  await expect(app.getFigure('results.coverage', '100%')).toBeVisible();
});

test('a rejected key says so and keeps the old data', async ({ app }) => {
  await app.openApp('demo');
  await startDownload(app, { clientId: 'wrong', clientSecret: 'wrong' });
  await expect(app.root.getByRole('alert')).toContainText('Key rejected');
  await expect(app.getText('sample-household.csv')).toBeVisible();
});

test('a network error offers a retry', async ({ app }) => {
  await app.openAsNewUser('network=offline');
  await startDownload(app);
  await expect(app.root.getByRole('alert')).toContainText('No connection');
  await app.pressPanelButton('network: online');
  await app.pressButton('common.retry');
  await expect(app.getText('Readings saved')).toBeVisible();
});

test('a cancelled download stores nothing', async ({ app }) => {
  await app.openAsNewUser();
  await startDownload(app);
  await app.pressButton('common.cancel');
  await expect(app.getButton('download.full')).toBeVisible();
  await expect(app.getText('Nothing imported yet.')).toBeVisible();
});

test('a key can be forgotten', async ({ app }) => {
  await app.openAsNewUser();
  await startDownload(app);
  await app.pressButton('apiKey.forget');
  await app.answerDialog('common.delete');
  await expect(app.getButton('apiKey.enter')).toBeVisible();
});

for (const [code, createContent] of Object.entries({
  'too-coarse': () => loadFixture('elering-daily'),
  'not-consumption': () => loadFixture('elering-production'),
  'no-readings': () => loadFixture('header-only'),
  'not-csv': () => 'PK\x03\x04',
  'too-large': () => Buffer.alloc(21 * 1024 * 1024, '1'),
  'ambiguous-columns': () => '01.01.2026 00:00;1;2',
  'corrupted-decimals': () => `Aeg;kWh,${'\n01.01.2026 00:00;0,64'.repeat(100)}`,
  'ambiguous-dates': () => '01/02/2026 00:00;1',
})) {
  test(`a file refused as ${code} gets its own message`, async ({ app }) => {
    await app.openAsNewUser();
    await app.openImport();
    await app.chooseFile(createContent());
    await expect(app.root.getByRole('alert')).toHaveText(app.t(`errors.${code}`));
  });
}

test("another meter's file can replace the stored data", async ({ app }) => {
  await app.openApp('demo');
  await app.openImport();
  await app.chooseFile(loadFixture('elektrilevi-solar'));
  await app.pressButton('preview.replace');
  await expect(app.getText('48 rows')).toBeVisible();
  await expect(app.getText('sample-household.csv')).toBeHidden();
});

test('a full disk is reported, and the same preview can be confirmed afterwards', async ({
  app,
}) => {
  await app.openAsNewUser('disk=full');
  await app.importFile(loadFixture('elektrilevi-solar'));
  await expect(app.root.getByRole('alert')).toContainText('Free up some space');
  await app.pressPanelButton('disk: free');
  await app.pressButton('preview.confirm');
  await expect(app.getText('Your newest reading is from 16 Jun 2026')).toBeVisible();
});

test('swiping an import reveals a delete tile, which asks and names the file', async ({
  app,
  page,
}) => {
  await app.openApp('demo');
  await app.openImport();
  const deleteButton = app.root.getByRole('button', { name: 'Delete sample-household.csv' });
  // The row learns its width from a layout event, which arrives a frame and a timer after it appears.
  await deleteButton.hover();
  await page.clock.runFor(100);
  const { x, y } = await deleteButton.boundingBox();
  await page.mouse.move(x - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 200, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await deleteButton.boundingBox()).x).toBeLessThan(x - 50);
  await page.mouse.click(x + 20, y + 20);
  await expect(page.getByRole('dialog')).toContainText('Delete sample-household.csv?');
  await app.answerDialog('common.delete');
  await expect(app.getText('Nothing imported yet.')).toBeVisible();
});
