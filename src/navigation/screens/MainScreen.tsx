import type { ReactElement } from 'react';

import { QueryView } from '@/components/common/QueryView';
import { Questionnaire } from '@/components/onboarding/Questionnaire';
import { EMPTY_ANSWERS } from '@/domain/onboarding';
import { useCurrentPurpose } from '@/hooks/purpose/usePurposes';

import type { StackScreenProps } from '../routes';
import { TabNavigator } from '../TabNavigator';

/** The root of the stack: onboarding until a purpose exists, then the tabs. */
export function MainScreen({ navigation }: StackScreenProps<'Main'>): ReactElement {
  return (
    <QueryView query={useCurrentPurpose()} skeletonHeights={[]}>
      {(purpose) =>
        purpose ? (
          <TabNavigator />
        ) : (
          <Questionnaire
            mode="onboarding"
            initialAnswers={EMPTY_ANSWERS}
            onGenerated={() => navigation.navigate('Purpose')}
          />
        )
      }
    </QueryView>
  );
}
