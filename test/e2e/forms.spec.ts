import sampleEntries from '@/test/fakes/sample-entries.json';

import { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { mockRemoteHosts } from './support/remote-hosts';

async function openPackageForm(app, query = '') {
  await app.openAsNewUser(query);
  await app.openTab('package');
  await app.pressButton('myPackage.setUp');
}

test('a price typed with a decimal comma and without VAT is shown with VAT', async ({ app }) => {
  await openPackageForm(app);
  await app.toggleSwitch('packageForm.includesVat');
  await app.submitPackageForm({ fixedCents: '12,5' });
  await expect(app.getButton('myPackage.delete')).toBeVisible();
  await expect(app.getText('15.50 c/kWh')).toBeVisible();
});

test('closing a form with typed text asks first', async ({ app }) => {
  await openPackageForm(app);
  await app.fillField('packageForm.supplier', 'Proovi');
  await app.pressButton('common.close');
  await app.answerDialog('form.keepEditing');
  await expect(app.root.getByRole('textbox', { name: 'Supplier' })).toHaveValue('Proovi');
  await app.pressButton('common.close');
  await app.answerDialog('form.discard');
  await expect(app.getButton('myPackage.setUp')).toBeVisible();
});

test('the catalogue flags an entry that is older than 60 days', async ({ app }) => {
  await openPackageForm(app);
  await app.pressButton('packageForm.pick');
  await expect(app.root.getByRole('group').filter({ hasText: 'Older than 60 days' })).toHaveText([
    /Talv 6/,
  ]);
});

test('markup in a catalogue name stays text, and a javascript: link gets no button', async ({
  app,
  page,
}) => {
  const hosts = await mockRemoteHosts(page);
  hosts.catalogueEntries = [
    { ...sampleEntries[0], name: '<b>Bold</b>', url: 'javascript:alert(1)' },
  ];
  await openPackageForm(app, 'services=live');
  await app.pressButton('packageForm.pick');
  await expect(app.getText('<b>Bold</b>')).toBeVisible();
  await expect(app.getButton('catalogue.website')).toBeHidden();
});

test('deleting the package cancels its reminders', async ({ app }) => {
  await app.openApp('demo');
  await expect(app.getNotifications('scheduled')).toHaveCount(2);
  await app.openTab('package');
  await app.pressButton('myPackage.delete');
  await app.answerDialog('common.delete');
  await expect(app.getNotifications('scheduled')).toHaveCount(0);
});

test('tapping a reminder opens My package', async ({ app }) => {
  await app.openApp('demo');
  await app.pressButton('prices.list');
  await app.getNotifications('scheduled').first().click();
  await expect(app.getHeading('tabs.package')).toBeVisible();
});

test('with notifications denied, Settings links to the system settings', async ({ app, page }) => {
  await app.openAsNewUser('permission=denied');
  await app.openTab('settings');
  await app.pressButton('settings.permissionStatus.denied');
  await expect(page.getByRole('dialog')).toContainText('System settings');
});

test.describe('the VAT rate', () => {
  async function saveVatRate(app, text) {
    await app.openAsNewUser();
    await app.openTab('settings');
    await app.pressButton('settings.vat');
    await app.fillField('settings.vatRate', text);
    await app.pressButton('common.save');
  }

  test('is refused at its field when out of range', async ({ app }) => {
    await saveVatRate(app, '240');
    await expect(app.root.getByRole('alert')).toHaveText('Enter a number from 0 to 100.');
  });

  test('reaches Prices at once', async ({ app }) => {
    await saveVatRate(app, '22');
    await app.openTab('prices');
    await expect(app.getRegion('prices.priceNow')).toContainText('22% VAT');
  });
});

test('a second tab, which cannot open the database, says so', async ({ app, context }) => {
  await app.openAsNewUser();
  const secondTab = new AppDriver(await context.newPage());
  await secondTab.openApp();
  await expect(secondTab.getText('Close any other Vooluvaht window')).toBeVisible();
});
