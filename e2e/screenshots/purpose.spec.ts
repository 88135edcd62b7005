import { test } from '../support/fixtures';
import { answerQuestions, ANSWERS_BY_LOCALE, regeneratePurpose } from '../support/onboarding';

test('welcome', async ({ app, app: { t } }) => {
  await app.launch();
  await app.getText(t('welcome.note')).waitFor();
  await app.captureScreenshot('welcome');

  await app.setOffline(true);
  await app.pressControl(t('welcome.signIn.apple'));
  await app.getText(t('welcome.failedTitle')).waitFor();
  await app.captureScreenshot('welcome-error');
});

test('onboarding steps', async ({ app, app: { t } }) => {
  const answers = ANSWERS_BY_LOCALE[app.locale];
  await app.signIn();
  await app.pressControl(t('onboarding.next'));
  await app.captureScreenshot('onboarding-invalid');

  await app.fillField(t('onboarding.questions.passions.name'), answers.passions);
  await app.pressControl(t('onboarding.next'));
  await app.pressControl(t('onboarding.tags.teaching'), 'checkbox');
  await app.pressControl(t('onboarding.tags.building'), 'checkbox');
  await app.fillField(t('onboarding.questions.talents.name'), answers.talents);
  await app.captureScreenshot('onboarding-step');
});

test('review and purpose', async ({ app, app: { t } }) => {
  await app.signIn();
  await answerQuestions(app);
  await app.getText(t('onboarding.consent')).waitFor();
  await app.captureScreenshot('onboarding-review');

  await app.setOffline(true);
  await app.captureScreenshot('onboarding-offline');
  await app.setOffline(false);

  await app.pressControl(t('onboarding.generate'));
  await regeneratePurpose(app);
  await app.getControl(t('purpose.versions')).waitFor();
  await app.captureScreenshot('purpose');

  await app.pressControl(t('purpose.versions'));
  await app.page.getByRole('dialog').waitFor();
  await app.captureScreenshot('purpose-versions');
});

for (const [name, marker, textKey] of [
  ['generating', '[fake:stall]', 'onboarding.generatingTitle'],
  ['error', '[fake:invalid]', 'onboarding.answersKept'],
  ['crisis', '[fake:crisis]', 'safety.crisisTitle'],
] as const) {
  test(`onboarding ${name}`, async ({ app, app: { t } }) => {
    await app.signIn();
    await answerQuestions(app, { vision: `${ANSWERS_BY_LOCALE[app.locale].vision} ${marker}` });
    await app.pressControl(t('onboarding.generate'));
    await app.getText(t(textKey)).waitFor();
    await app.captureScreenshot(`onboarding-${name}`);
  });
}
