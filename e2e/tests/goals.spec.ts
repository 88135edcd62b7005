import dayjs from 'dayjs';

import { createEntry, createGoal } from '@test/factories';

import { expect, test } from '../support/fixtures';
import { dragProgressToMaximum, openGoalsTab } from '../support/goals';

test('Suggest goals shows 3 to 5 cards with all SMART fields', async ({ app }) => {
  await openGoalsTab(app);

  await app.pressControl('Suggest goals');

  await app.getText('Keep what feels right').waitFor();
  const cards = await app.page.getByRole('listitem').all();
  expect([3, 4, 5]).toContain(cards.length);
  for (const card of cards) {
    await expect(card).toContainText(
      /Specific.{10,}Measurable.{10,}Achievable.{10,}Relevant.{10,}Time-boundBy \w+ \d+, \d{4}/,
    );
    await expect(card).not.toContainText('Not written yet');
  }
});

test('accepting a suggestion adds it to Active', async ({ app }) => {
  await openGoalsTab(app);
  await app.pressControl('Suggest goals');
  const title = await app.page.getByRole('listitem').first().getByRole('heading').innerText();

  await app.pressControl(`Accept: ${title}`);

  await app.pressControl('See my goals');
  await expect(app.getControl('Active · 1', 'radio')).toBeChecked();
  await expect(app.getText(title)).toBeVisible();
});

test('dragging progress to 100 and confirming moves the goal to Completed with its date', async ({
  app,
}) => {
  await openGoalsTab(app, { goal: [createGoal({ title: 'Run 5 km', progress: 50 })] });
  await app.pressControl(/^Run 5 km/);

  await dragProgressToMaximum(app);
  await app.answerDialog('Mark complete');

  await app.pressControl('Back');
  await expect(app.getText('Choose a next step')).toBeVisible();
  await app.pressControl('Completed · 1', 'radio');
  const today = dayjs().format('MMMM D, YYYY');
  await expect(app.getControl(`Run 5 km, Completed on ${today}`)).toBeVisible();
});

test('completing a goal shows no confetti with Reduce Motion', async ({ app }) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await openGoalsTab(app, { goal: [createGoal({ title: 'Run 5 km' })] });
  await app.pressControl(/^Run 5 km/);

  await app.pressControl('Mark complete');

  await expect(app.getText('You did it')).toBeVisible();
  await expect(app.page.getByTestId('confetti')).toHaveCount(0);
});

test('suggestions that are refused for a crisis show the helpline', async ({ app }) => {
  await openGoalsTab(app, { entry: [createEntry({ body: '[fake:refuse] [fake:crisis]' })] });

  await app.pressControl('Suggest goals');

  await expect(app.getControl('Call 988')).toBeVisible();
});
