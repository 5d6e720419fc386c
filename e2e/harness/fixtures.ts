import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Choose the language, scheme and width with Playwright's `locale`, `colorScheme` and `viewport`. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest) => {
    const app = new AppDriver(page, locale?.startsWith('nl') ? 'nl' : 'en');

    await runTest(app);

    expect(app.listUnexpectedConsoleMessages(), 'console errors and warnings').toEqual([]);
  },
});
