import type { AppDriver } from '@/test/e2e/support/app-driver';

import { withBrowserApp } from './browser-app';

const ANIMATION_SETTLE_MS = 1000;

async function runComparison(app: AppDriver): Promise<void> {
  await app.openTab('compare');
  await app.pressButton('compare.run');
  await app.getRegion('results.monthly').waitFor();
}

const SCREENSHOTS = [
  {
    name: 'prices',
    language: 'en',
    colorScheme: 'light',
    openScreen: (app: AppDriver) => app.getRegion('prices.today').waitFor(),
  },
  { name: 'verdict', language: 'en', colorScheme: 'light', openScreen: runComparison },
  {
    name: 'compare',
    language: 'et',
    colorScheme: 'dark',
    openScreen: (app: AppDriver) => app.openTab('compare'),
  },
  {
    name: 'my-package',
    language: 'ru',
    colorScheme: 'dark',
    openScreen: (app: AppDriver) => app.openTab('package'),
  },
] as const;

async function takeScreenshots(): Promise<void> {
  for (const { name, openScreen, ...options } of SCREENSHOTS) {
    await withBrowserApp({ ...options, deviceScaleFactor: 2 }, async (app) => {
      await app.openApp('demo');
      await openScreen(app);
      await app.page.waitForTimeout(ANIMATION_SETTLE_MS);
      await app.page.screenshot({ path: `docs/screenshots/${name}.png` });
    });
  }
}

void takeScreenshots();
