import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermaMark } from '@/components/artwork/PermaMark';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Button, IconButton, Screen, StateMessage } from '@/components/ui';
import {
  answersDraftSchema,
  findFirstInvalidQuestion,
  ONBOARDING_QUESTIONS,
  type AnswersDraft,
  type OnboardingQuestion,
} from '@/domain/onboarding';
import { useGeneratePurpose } from '@/hooks/purpose/useGeneratePurpose';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDraft, type Draft } from '@/hooks/useDraft';

import { QuestionStep } from './QuestionStep';
import { ReviewStep } from './ReviewStep';

const STEPS = [...ONBOARDING_QUESTIONS, 'review'] as const;

interface QuestionnaireProps {
  mode: 'onboarding' | 'regeneration';
  initialAnswers: AnswersDraft;
  onGenerated: () => void;
}

/** The four questions, their review, and the generation of a purpose from them. */
export function Questionnaire({
  mode,
  initialAnswers,
  onGenerated,
}: QuestionnaireProps): ReactElement {
  const draft = useDraft(`answers/${mode}`, answersDraftSchema, initialAnswers);
  return (
    <Screen>
      {draft.status !== 'loading' && (
        <QuestionnaireSteps mode={mode} draft={draft} onGenerated={onGenerated} />
      )}
    </Screen>
  );
}

interface QuestionnaireStepsProps extends Omit<QuestionnaireProps, 'initialAnswers'> {
  draft: Draft<AnswersDraft>;
}

function QuestionnaireSteps({ mode, draft, onGenerated }: QuestionnaireStepsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [step, setStep] = useState<(typeof STEPS)[number]>(
    findFirstInvalidQuestion(draft.value) ?? 'review',
  );
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  const generation = useGeneratePurpose(() => {
    void draft.deleteDraft();
    onGenerated();
  });

  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const showPreviousStep = previousStep && ((): void => setStep(previousStep));
  const isOnboarding = mode === 'onboarding';
  const handleBack = isOnboarding ? showPreviousStep : undefined;
  useAndroidBack(generation.isGenerating ? generation.cancelGeneration : handleBack);

  function showNextStep(): void {
    const nextQuestion = isEditingFromReview ? undefined : ONBOARDING_QUESTIONS[stepIndex + 1];
    setStep(nextQuestion ?? findFirstInvalidQuestion(draft.value) ?? 'review');
    setIsEditingFromReview(false);
  }

  function editAnswer(question: OnboardingQuestion): void {
    setStep(question);
    setIsEditingFromReview(true);
  }

  if (generation.isGenerating) {
    return (
      <StateMessage
        illustration={<PermaMark size={220} isAnimated />}
        title={t('onboarding.generatingTitle')}
        message={t('onboarding.generatingMessage')}
      >
        <Button variant="plain" label={t('common.cancel')} onPress={generation.cancelGeneration} />
      </StateMessage>
    );
  }

  const title =
    step === 'review'
      ? t('onboarding.reviewTitle')
      : t('onboarding.stepTitle', { step: stepIndex + 1, stepCount: ONBOARDING_QUESTIONS.length });
  return (
    <>
      {isOnboarding ? (
        <NavigationBar
          title={title}
          leading={handleBack ? 'back' : 'none'}
          onLeadingPress={handleBack}
          actions={
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      ) : (
        <NavigationBar title={title} leading="close" />
      )}
      {step === 'review' ? (
        <ReviewStep
          heading={t(isOnboarding ? 'onboarding.reviewHeading' : 'onboarding.revisionHeading')}
          answers={draft.value}
          generation={generation}
          onEdit={editAnswer}
        />
      ) : (
        <QuestionStep
          key={step}
          question={step}
          draft={draft}
          nextLabel={t(isEditingFromReview ? 'common.done' : 'onboarding.next')}
          onBack={showPreviousStep}
          onNext={showNextStep}
        />
      )}
    </>
  );
}
