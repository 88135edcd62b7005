import type { ReactElement } from 'react';

import { GoalDetail } from '@/components/goals/GoalDetail';
import { Screen } from '@/components/ui';

import type { StackScreenProps } from '../routes';

export function GoalScreen({ route }: StackScreenProps<'Goal'>): ReactElement {
  const { goalId } = route.params;
  return (
    <Screen>
      <GoalDetail key={goalId} goalId={goalId} presentation="screen" />
    </Screen>
  );
}
