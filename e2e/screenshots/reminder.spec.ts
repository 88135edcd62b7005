import { test } from '../support/fixtures';

test('daily reminder', async ({ app, app: { t } }) => {
  const timeRow = app.getControl(new RegExp(`^${t('reminder.time')},`));
  await app.openHome();
  await app.pressControl(t('settings.title'));
  await app.pressControl(`${t('reminder.title')}, ${t('reminder.off')}`);

  await app.pressControl(t('reminder.toggle'), 'switch');
  await app.answerDialog('Deny');
  await app.getControl(t('common.openSettings')).waitFor();
  await app.captureScreenshot('reminder-denied');

  await app.pressControl(t('reminder.toggle'), 'switch');
  await timeRow.waitFor({ state: 'detached' });
  await app.captureScreenshot('reminder-off');

  await app.pressControl(t('reminder.toggle'), 'switch');
  await app.answerDialog('Allow');
  await timeRow.waitFor();
  await app.captureScreenshot('reminder-on');

  await timeRow.click();
  await app.getControl(t('common.done')).waitFor();
  await app.captureScreenshot('reminder-time');
});
