import type { Locator } from '@playwright/test';

import { TEST_KEY } from '@/dev/test-key';
import { getDayRange } from '@/lib/core/time/tallinn-calendar';
import type { MessageKey } from '@/lib/i18n/translator';
import { generateSeries } from '@/test/fakes/generated-data';
import { toEleringCsv } from '@/test/support/consumption-csv';

import type { AppDriver } from './app-driver';

/** Called once `readyLocator` is on screen. */
type InspectScreen = (name: string, readyLocator: Locator) => Promise<void>;

const OTHER_METER_CSV = `${toEleringCsv(generateSeries(getDayRange('2026-10-01', '2026-10-31')), '38ZEE-00000009-Z')}\r\nbroken;1`;

async function visitFirstLaunch(app: AppDriver, inspect: InspectScreen): Promise<void> {
  await app.openApp('network=offline&store=unreachable&permission=denied');
  await inspect('onboarding-language', app.getHeading('onboarding.language.title'));
  await app.pressButton('onboarding.continue');
  await inspect('onboarding-privacy', app.getHeading('onboarding.privacy.title'));
  await app.pressButton('onboarding.continue');
  await inspect('onboarding-package', app.getHeading('onboarding.package.title'));
  await app.pressButton('onboarding.skip');
  await inspect('prices-empty', app.getButton('common.retry'));
  await app.openTab('compare');
  await inspect('compare-empty', app.getButton('compare.steps.import.title'));
  await app.openTab('package');
  await inspect('package-empty', app.getButton('myPackage.setUp'));
  await app.pressButton('myPackage.setUp');
  await app.pressButton('packageForm.pick');
  await inspect('catalogue-empty', app.getButton('common.retry'));
  await app.pressButton('common.close');
  await app.pressButton('common.save');
  await inspect('package-form-invalid', app.getText(app.t('validation.required')));
  await app.submitPackageForm({ fixedCents: '14,5', contractEnd: '2027-01-23' });
  await inspect('package-not-deliverable', app.getButton('myPackage.allowNotifications'));
  await app.openImport();
  await app.chooseFile('%PDF-1.7');
  await inspect('import-refused', app.getText(app.t('errors.not-csv')));
  await app.chooseFile(OTHER_METER_CSV);
  await inspect('import-preview', app.getButton('preview.confirm'));
  await app.pressButton('preview.confirm');
  await app.pressButton('compare.run');
  await inspect('compare-offline', app.getText(app.t('results.nothingPriced')));
  await app.pressButton('features.market.title');
  await app.pressButton('paywall.buy');
  await inspect('paywall-unavailable', app.getText(app.t('errors.store-unavailable')));
}

async function visitComparison(app: AppDriver, inspect: InspectScreen): Promise<void> {
  await app.openTab('compare');
  await app.pressButton('compare.run');
  await inspect('compare', app.getRegion('results.monthly'));
  await app.getResultCards().first().click();
  await inspect('result-detail', app.getRegion('detail.monthByMonth'));
  await app.pressButton('common.back');
  await app.pressButton('usage.title');
  await inspect('usage', app.getRegion('usage.byMonth'));
  await app.pressButton('common.back');
  await app.pressButton('features.market.title');
  await inspect('paywall', app.getButton('paywall.buy'));
  await app.pressButton('paywall.buy');
  await inspect('market', app.getHeading('features.market.title'));
  await app.pressButton('common.back');
  await app.pressButton('features.risk.title');
  await inspect('risk-loading', app.getText(app.t('progress.prices')));
  await inspect('risk', app.getRegion('risk.chartTitle'));
  await app.pressButton('common.back');
  await app.selectChoice(app.t('compare.custom'));
  await inspect('custom-period', app.getHeading('customPeriod.title'));
  await app.pressButton('common.close');
  await app.pressButton('compare.add.manual');
  await app.pressButton('packageForm.pick');
  await inspect('catalogue', app.getHeading('catalogue.title'));
  await app.chooseCatalogueEntry('Pooleks');
  await inspect('package-form', app.getHeading('packageForm.alternativeTitle'));
  await app.pressButton('common.save');
}

async function visitImport(app: AppDriver, inspect: InspectScreen): Promise<void> {
  await app.openImport();
  await app.chooseFile(OTHER_METER_CSV);
  await inspect('import-other-meter', app.getButton('preview.merge'));
  await app.pressButton('common.cancel');
  await app.pressButton('apiKey.enter');
  await inspect('api-key', app.getHeading('apiKey.title'));
  await app.submitApiKey(TEST_KEY);
  await app.pressButton('download.full');
  await inspect('meter-choice', app.getText(app.t('download.chooseMeter')));
  await app.getText('38ZEE-00000001-A').click();
  await inspect('import', app.getText(app.t('download.done')));
  await app.pressButton('common.back');
}

async function visitSettings(app: AppDriver, inspect: InspectScreen): Promise<void> {
  const pages: [string, MessageKey, MessageKey][] = [
    ['language', 'settings.language', 'common.back'],
    ['vat', 'settings.vat', 'common.close'],
    ['day-night', 'dayNight.title', 'common.close'],
    ['alert-threshold', 'threshold.title', 'common.close'],
    ['about', 'about.title', 'common.back'],
  ];
  await app.openTab('settings');
  await inspect('settings', app.getHeading('tabs.settings'));
  for (const [name, titleKey, exitKey] of pages) {
    await app.pressButton(titleKey);
    await inspect(name, app.getHeading(titleKey));
    await app.pressButton(exitKey);
  }
}

/** Opens every screen, in its empty, loading, error and filled states, and calls `onScreen` on each. */
export async function visitEveryScreen(
  app: AppDriver,
  onScreen: (name: string) => Promise<void>,
): Promise<void> {
  const inspect: InspectScreen = async (name, readyLocator) => {
    await readyLocator.waitFor();
    await onScreen(name);
  };
  await visitFirstLaunch(app, inspect);
  await app.pressButton('common.close');
  await app.openTab('settings');
  await app.pressButton('settings.deleteAll');
  await app.answerDialog('common.delete');
  await app.getHeading('onboarding.language.title').waitFor();

  await app.openApp('demo&meters=two');
  await inspect('prices', app.getRegion('prices.tomorrow'));
  await app.selectChoice(app.t('prices.resolution.quarter'));
  await inspect('prices-quarters', app.getRegion('prices.tomorrow'));
  await app.selectChoice(app.t('prices.resolution.hour'));
  await app.pressButton('prices.list');
  await inspect('price-list', app.getHeading('prices.list'));
  await app.pressButton('common.back');
  await visitSettings(app, inspect);
  await visitComparison(app, inspect);
  await visitImport(app, inspect);
  await app.page.reload();
  await app.openTab('package');
  await inspect('package', app.getText(app.t('alert.marketPrice')));
}
