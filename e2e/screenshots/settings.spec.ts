import { test } from '../support/fixtures';

test('settings', async ({ app, app: { t } }) => {
  await app.openHome();
  await app.captureScreenshot('home-new');
  await app.pressControl(t('settings.title'));
  await app.captureScreenshot('settings');

  await app.pressControl(t('safety.helplinesTitle'));
  await app.captureScreenshot('helplines');

  await app.pressControl(/ · /);
  await app.page.getByRole('dialog').waitFor();
  await app.captureScreenshot('helplines-countries');
});
