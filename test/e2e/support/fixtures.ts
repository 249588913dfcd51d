import { test as baseTest, expect } from '@playwright/test';

import { startStaticServer } from '@/dev/scripts/static-server';

import { AppDriver } from './app-driver';

export const test = baseTest.extend({
  baseURL: async ({}, provide) => {
    const { url, stopServer } = await startStaticServer();
    await provide(url);
    stopServer();
  },

  /** Drives the app in the browser's language, and fails the test on any uncaught error. */
  app: async ({ page, locale }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page, locale.slice(0, 2)));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
