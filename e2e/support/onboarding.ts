import { ONBOARDING_QUESTIONS, type OnboardingQuestion } from '@/domain/onboarding';
import { createOnboardingAnswers } from '@test/factories';

import type { AppDriver } from './AppDriver';

export const ANSWERS_BY_LOCALE = {
  en: createOnboardingAnswers(),
  es: createOnboardingAnswers({
    passions: 'Me encanta trabajar la madera y enseñar. En el taller se me van las horas.',
    talents: 'Sé explicar lo enredado de forma sencilla. La gente se relaja cuando la acompaño.',
    values: 'Valoro la paciencia y la honestidad. Prefiero hacerlo despacio y bien.',
    vision: 'Quiero abrir un taller pequeño donde cualquiera pueda empezar.',
  }),
};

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
