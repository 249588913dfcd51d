import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/scripts/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    // Wide enough for the dev panel, which frames the app at 390×844.
    viewport: { width: 1000, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
