import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

export const test = baseTest.extend<{ app: AppDriver; secondDevice: AppDriver }>({
  app: async ({ page, locale }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(new AppDriver(page, locale?.startsWith('es') ? 'es' : 'en'));
    expect(uncaughtErrors).toEqual([]);
  },

  secondDevice: async ({ app, browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(new AppDriver(await context.newPage(), app.locale, app.subject));
    await context.close();
  },
});
