import type { ReactElement } from 'react';

import { QueryView } from '@/components/common/QueryView';
import { Questionnaire } from '@/components/onboarding/Questionnaire';
import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { EMPTY_ANSWERS } from '@/domain/onboarding';
import { useRecord } from '@/hooks/useRecord';

import type { StackScreenProps } from '../routes';

export function RegeneratePurposeScreen({
  navigation,
}: StackScreenProps<'RegeneratePurpose'>): ReactElement {
  return (
    <QueryView query={useRecord('onboardingAnswers', SINGLETON_RECORD_ID)} skeletonHeights={[]}>
      {(answers) => (
        <Questionnaire
          mode="regeneration"
          initialAnswers={answers ?? EMPTY_ANSWERS}
          onGenerated={navigation.goBack}
        />
      )}
    </QueryView>
  );
}
