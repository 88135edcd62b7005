import { ONBOARDING_QUESTIONS, type OnboardingQuestion } from '@/domain/onboarding';

import { en } from '../../dev/demo/en';
import { es } from '../../dev/demo/es';
import type { AppDriver } from './AppDriver';

export const ANSWERS_BY_LOCALE = { en: en.answers, es: es.answers };

export async function answerQuestions(
  app: AppDriver,
  overrides: Partial<Record<OnboardingQuestion, string>> = {},
) {
  const answers = { ...ANSWERS_BY_LOCALE[app.locale], ...overrides };
  for (const question of ONBOARDING_QUESTIONS) {
    await app.fillField(app.t(`onboarding.questions.${question}.name`), answers[question]);
    await app.pressControl(app.t('onboarding.next'));
  }
}

export async function regeneratePurpose(app: AppDriver) {
  await app.pressControl(app.t('purpose.regenerate'));
  await app.answerDialog(app.t('purpose.regenerateConfirm'));
  await app.pressControl(app.t('onboarding.generate'));
}
