import { createPurpose } from '@test/factories';

import { expect, test } from '../support/fixtures';
import { answerQuestions, regeneratePurpose } from '../support/onboarding';

test('the first sign-in opens step 1 of onboarding', async ({ app }) => {
  await app.signIn();

  await expect(app.getText('Step 1 of 4')).toBeVisible();
});

test('Generate turns the answers into version 1 with five PERMA sections', async ({ app }) => {
  await app.signIn();
  await answerQuestions(app, { passions: 'I love restoring old bicycles. Weekends disappear.' });

  await app.pressControl('Generate');

  await expect(app.getText(/^Version 1 ·/)).toBeVisible();
  await expect(app.getText(/restoring old bicycles/).first()).toBeVisible();
  for (const name of [
    'Positive emotion',
    'Engagement',
    'Relationships',
    'Meaning',
    'Accomplishment',
  ]) {
    await expect(app.getControl(name, 'heading')).toBeVisible();
  }
});

test('regenerating makes version 2 current and keeps version 1 viewable', async ({ app }) => {
  await app.openHome({ purpose: [createPurpose({ statement: 'My first statement.' })] });
  await app.pressControl(/Your purpose/);

  await regeneratePurpose(app);

  await expect(app.getText(/^Version 2 ·/)).toBeVisible();
  await app.pressControl('Versions');
  await app.pressControl(/^Version 1 ·/, 'radio');
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.getText('My first statement.')).toBeVisible();
});

test('an unfinished answer survives a restart', async ({ app }) => {
  await app.signIn();
  await app.fillField('Passions', 'Hoy caminé mucho');
  await app.getText('Draft saved').waitFor();

  await app.page.reload();

  await expect(app.getControl('Passions', 'textbox')).toHaveValue('Hoy caminé mucho');
});

test('an answer that describes a crisis shows the helpline', async ({ app }) => {
  await app.signIn();
  await answerQuestions(app, { vision: 'I don’t want to be here anymore.' });

  await app.pressControl('Generate');

  await expect(app.getControl('Call 988')).toBeVisible();
});
