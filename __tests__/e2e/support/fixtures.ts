import { test as base, expect } from '@playwright/test';

import { App } from '@/scripts/preview/pages/App';

export { expect };

export const test = base.extend<{ app: App }>({
  /** A fresh install. The test fails on any page error or console error. */
  app: async ({ page, locale }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await runTest(new App(page, locale?.startsWith('de') ? 'de' : 'en'));

    expect(errors, 'page errors and console errors').toEqual([]);
  },
});
