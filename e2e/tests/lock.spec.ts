import { setVisibility, turnOnAppLock } from '../support/appLock';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openHome();
  await turnOnAppLock(app);
});

test('the app lock hides a draft until authentication passes, and keeps it', async ({ app }) => {
  await app.pressControl('New entry');
  const bodyField = app.getControl('Entry text', 'textbox');
  await bodyField.fill('Hoy caminé mucho');

  await setVisibility(app, 'hidden');
  await expect(bodyField).toBeHidden();
  await setVisibility(app, 'visible');
  await app.answerDialog('Fail');
  await expect(app.getText('Still locked.')).toBeVisible();
  await expect(bodyField).toBeHidden();
  await app.pressControl('Unlock');
  await app.answerDialog('Pass');

  await expect(bodyField).toHaveValue('Hoy caminé mucho');
});

test('the app lock shows no content after a relaunch', async ({ app }) => {
  await app.page.reload();
  await app.answerDialog('Fail');

  await expect(app.getText('Norte is locked')).toBeVisible();
  await expect(app.page.getByText('Your purpose')).toHaveCount(0);
});
