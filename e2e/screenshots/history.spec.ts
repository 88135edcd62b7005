import { createEntry } from '@test/factories';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

async function openHistory(app: AppDriver) {
  await app.pressControl(app.t('tabs.Journal'), 'tab');
  await app.pressControl(app.t('history.title'));
}

test('home and history', async ({ app, app: { t } }) => {
  await app.openDemoHome();
  await app.captureScreenshot('home');

  await openHistory(app);
  for (const dayCount of [30, 90, 365]) {
    await app.pressControl(t('history.range', { dayCount }), 'radio');
    await app.getText(t('history.areasTitle')).waitFor();
    await app.captureScreenshot(`history-${dayCount}`);
  }

  await app.pressControl(t('history.previousMonth'));
  await app.page.mouse.wheel(0, 2000);
  await app.captureScreenshot('history-calendar');

  await app
    .getControl(new RegExp(`, ${t('moods.calm')}$`))
    .first()
    .click();
  await app.captureScreenshot('history-day');
});

test('history hint', async ({ app, app: { t } }) => {
  await app.openHome({ entry: [createEntry()] });
  await openHistory(app);
  await app.getText(t('history.hintTitle')).waitFor();
  await app.captureScreenshot('history-hint');
});
