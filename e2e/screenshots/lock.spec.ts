import { setVisibility, turnOnAppLock } from '../support/appLock';
import { test } from '../support/fixtures';

test('app lock', async ({ app, app: { t } }) => {
  await app.openHome();
  await turnOnAppLock(app);

  await setVisibility(app, 'hidden');
  await app.captureScreenshot('lock-app-switcher');

  await setVisibility(app, 'visible');
  await app.answerDialog('Fail');
  await app.getText(t('lock.rejectedTitle')).waitFor();
  await app.captureScreenshot('lock-rejected');

  await app.pressControl(t('lock.unlock'));
  await app.answerDialog('No passcode');
  await app.getText(t('lock.passcodeRemoved')).waitFor();
  await app.captureScreenshot('lock-passcode-removed');
});
