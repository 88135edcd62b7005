import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Starts and ends on Home. */
export async function turnOnAppLock(app: AppDriver) {
  await app.pressControl(app.t('settings.title'));
  await app.pressControl(app.t('lock.setting'), 'switch');
  await app.answerDialog('Pass');
  await expect(app.getControl(app.t('lock.setting'), 'switch')).toBeChecked();
  await app.pressControl(app.t('common.back'));
}

/** In a browser, the app is in the background while the page is hidden. */
export async function setVisibility(app: AppDriver, visibilityState: 'hidden' | 'visible') {
  await app.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
