import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { useGoalMutation } from '@/hooks/goals/useGoalMutation';
import { useRecord } from '@/hooks/useRecord';
import { deleteGoal } from '@/services/goals/goalCommands';

import { GoalActions } from './GoalActions';
import { GoalOverview } from './GoalOverview';
import { MissingGoal } from './MissingGoal';

interface GoalDetailProps {
  goalId: string;
  presentation: 'screen' | 'pane';
}

/** Remount the component to switch to another `goalId`. */
export function GoalDetail({ goalId, presentation }: GoalDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecord('goal', goalId);
  const deletion = useGoalMutation((database) => deleteGoal(database, goalId), 'impact');
  const isScreen = presentation === 'screen';

  function deleteAndClose(): void {
    deletion.mutate(undefined, { onSuccess: isScreen ? () => navigation.goBack() : undefined });
  }

  return (
    <>
      <NavigationBar
        title={isScreen && t('goals.detail.title')}
        leading={isScreen ? 'back' : 'none'}
        actions={query.data && <GoalActions goal={query.data} onDelete={deleteAndClose} />}
      />
      <QueryView query={query} skeletonHeights={[76, 106, 280]}>
        {(goal) => (goal ? <GoalOverview goal={goal} /> : !deletion.isSuccess && <MissingGoal />)}
      </QueryView>
    </>
  );
}
