import type { Language } from '@/lib/core/settings';
import { AppDriver } from '@/test/e2e/support/app-driver';
import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { startStaticServer } from './static-server';

interface BrowserAppOptions {
  language?: Language;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
}

/** Serves the web export and drives it in a fresh phone-sized Chromium. */
export async function withBrowserApp<Result>(
  { language = 'en', ...options }: BrowserAppOptions,
  driveApp: (app: AppDriver) => Promise<Result>,
): Promise<Result> {
  const { url, stopServer } = await startStaticServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({
      ...options,
      baseURL: url,
      locale: language,
      viewport: { width: 390, height: 844 },
    });
    return await driveApp(new AppDriver(page, language));
  } finally {
    await browser.close();
    stopServer();
  }
}
