import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { createGoal } from '@test/factories';
import { createGoals, getRelativeDay } from '@test/goalSupport';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { dragProgressToMaximum, openGoalsTab } from '../support/goals';

const LONG_TITLES = {
  en: 'Organize an intergenerational furniture restoration workshop at the neighborhood community center',
  es: 'Organizar un taller intergeneracional de restauración de muebles en el centro cultural del barrio',
};

const MODEL_FAULTS = [
  ['loading', '[fake:stall]', 'goals.suggestions.loadingTitle'],
  ['error', '[fake:invalid]', 'errors.title'],
  ['blocked', '[fake:refuse]', 'safety.blockedTitle'],
  ['crisis', '[fake:refuse] [fake:crisis]', 'safety.crisisTitle'],
] as const;

/** Puts a fault marker of the fake model into the following suggestion requests. */
async function setModelFault({ page }: AppDriver, marker: string) {
  await page.route('**/ai/goals', (route) => {
    const body = route.request().postDataJSON();
    body.context.entries = [{ title: null, area: 'personal', mood: 'calm', excerpt: marker }];
    return route.continue({ postData: body });
  });
}

test('goal lists, detail and suggestions', async ({ app, app: { t } }) => {
  await app.openDemoHome();
  await app.page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
  await app.captureScreenshot('goals-home');

  await app.pressControl(t('tabs.Goals'), 'tab');
  await app.getText(`${t('goals.lists.active')} · 3`).waitFor();
  await app.captureScreenshot('goals-active');

  await app.pressControl(/65%/);
  await app.getControl(t('goals.detail.markComplete')).waitFor();
  await app.captureScreenshot('goal-detail');

  await dragProgressToMaximum(app);
  await app.answerDialog(t('goals.detail.markComplete'));
  await app.getControl(t('goals.detail.reopen')).waitFor();
  await app.getText(t('goals.detail.completedToast')).waitFor({ state: 'hidden' });
  await app.captureScreenshot('goal-completed');

  const isPhoneLayout = await app.getControl(t('common.back')).isVisible();
  if (isPhoneLayout) await app.pressControl(t('common.back'));
  await app.setOffline(true);
  await app.getText(t('coach.offlineTitle')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('goals-offline');

  await app.pressControl(new RegExp(`^${t('goals.lists.completed')}`), 'radio');
  await app
    .getControl(new RegExp(t('goals.completedOn', { date: '' })))
    .first()
    .waitFor();
  await app.captureScreenshot('goals-completed');

  await app.pressControl(t('tabs.Home'), 'tab');
  await app.pressControl(new RegExp(t('purpose.title')));
  await app.pressControl(t('purpose.suggestGoals'));
  await app.getText(t('goals.suggestions.unavailableTitle')).waitFor();
  await app.captureScreenshot('goal-suggestions-offline');

  await app.setOffline(false);
  await app.getText(t('goals.suggestions.open.title')).waitFor();
  await app.captureScreenshot('goal-suggestions');

  const [firstTitle, ...otherTitles] = await app.page
    .getByRole('listitem')
    .getByRole('heading')
    .allInnerTexts();
  await app.pressControl(`${t('goals.suggestions.accept')}: ${firstTitle}`);
  await app.getText(t('goals.suggestions.accepted')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('goal-suggestions-accepted');

  for (const title of otherTitles)
    await app.pressControl(`${t('goals.suggestions.dismiss')}: ${title}`);
  await app.getText(t('goals.suggestions.finished.title')).waitFor();
  await app.captureScreenshot('goal-suggestions-finished');
});

test('empty goal lists, failed suggestions and the editor', async ({ app, app: { t } }) => {
  await app.openHome({
    aiConsent: [{ id: SINGLETON_RECORD_ID, granted: false, providerName: '' }],
  });
  await app.getText(t('goals.summary.emptyMessage')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('goals-home-empty');

  await app.pressControl(t('tabs.Goals'), 'tab');
  await app.getControl(t('coach.turnOn')).waitFor();
  await app.captureScreenshot('goals-consent');

  await app.pressControl(t('coach.turnOn'));
  await app.answerDialog(t('coach.agree'));
  await app.getControl(t('coach.turnOn')).waitFor({ state: 'hidden' });
  await app.captureScreenshot('goals-empty');

  for (const [name, marker, textKey] of MODEL_FAULTS) {
    await setModelFault(app, marker);
    await app.pressControl(t('goals.suggestGoals'));
    await app.getText(t(textKey)).waitFor();
    await app.captureScreenshot(`goal-suggestions-${name}`);
    await app.pressControl(t('common.close'));
  }

  await app.pressControl(t('goals.lists.completed'), 'radio');
  await app.getText(t('goals.empty.completed.title')).waitFor();
  await app.captureScreenshot('goals-completed-empty');

  await app.pressControl(t('goals.newGoal'));
  await app.getControl(t('common.save')).waitFor();
  await app.captureScreenshot('goal-editor');

  await app.pressControl(t('common.save'));
  await app.captureScreenshot('goal-editor-invalid');

  await app.pressControl(new RegExp(`^${t('goals.dueDate')}`));
  await app.page.getByRole('dialog').waitFor();
  await app.captureScreenshot('goal-editor-date');
});

test('goal limit and an overdue goal with long text', async ({ app, app: { t } }) => {
  const title = LONG_TITLES[app.locale];
  const goal = createGoal({
    title,
    specific: `${title}. `.repeat(3),
    measurable: '',
    achievable: '',
    relevant: '',
    progress: 30,
    timeBound: getRelativeDay(-6),
  });
  await openGoalsTab(app, { goal: [goal, ...createGoals(19)] });
  await app.getText(`${t('goals.lists.active')} · 20`).waitFor();
  await app.captureScreenshot('goals-overdue');

  await app.pressControl(t('tabs.Home'), 'tab');
  await app.pressControl(new RegExp(t('purpose.title')));
  await app.pressControl(t('purpose.suggestGoals'));
  await app.getText(t('goals.limit.title')).waitFor();
  await app.captureScreenshot('goal-suggestions-limit');

  await app.pressControl(t('goals.showGoals'));
  await app.pressControl(t('goals.newGoal'));
  await app.getText(t('goals.limit.bannerTitle')).waitFor();
  await app.captureScreenshot('goal-editor-limit');
  await app.pressControl(t('common.close'));

  await app.pressControl(/30%/);
  await app.getControl(t('goals.detail.moveDate')).waitFor();
  await app.captureScreenshot('goal-overdue');

  const isPhoneLayout = await app.getControl(t('goals.detail.options')).isVisible();
  if (isPhoneLayout) {
    await app.pressControl(t('goals.detail.options'));
    await app.page.getByRole('dialog').waitFor();
    await app.captureScreenshot('goal-menu');
  }
  await app.pressControl(t('goals.editGoal'));
  await app.fillField(t('goals.fields.title'), `${title}. ${title}`);
  await app.captureScreenshot('goal-editor-long');
});

test('goal deleted on another device', async ({ app, app: { t }, secondDevice }) => {
  await app.openHome({ goal: [createGoal({ progress: 30 })] });
  await app.pressControl(/30%/);
  await secondDevice.signIn();
  await secondDevice.waitForHome();
  await secondDevice.page.setViewportSize({ width: 834, height: 1194 });
  await secondDevice.pressControl(/30%/);
  await app.setOffline(true);

  await secondDevice.pressControl(t('goals.deleteGoal'));
  const pushResponse = secondDevice.page.waitForResponse(/sync\/push/);
  await secondDevice.answerDialog(t('common.delete'));
  await pushResponse;

  await app.setOffline(false);
  await app.getText(t('goals.missing.title')).waitFor();
  await app.captureScreenshot('goal-missing');
});
