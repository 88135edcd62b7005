import { test } from '../support/fixtures';

// In a browser, SQLite runs in a worker. Intercepting its messages stalls or fails every query.

test('loading', async ({ app, app: { t }, page }) => {
  await app.openHome();
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });

  for (const tab of ['Journal', 'Chat'] as const) {
    await app.pressControl(t(`tabs.${tab}`), 'tab');
    await app.captureScreenshot(`loading-${tab.toLowerCase()}`);
  }
});

test('database error', async ({ app, app: { t }, page }) => {
  await app.openHome();
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });

  await app.pressControl(t('tabs.Journal'), 'tab');
  await app.getText(t('errors.disk_full')).waitFor();
  await app.captureScreenshot('journal-error');
});
