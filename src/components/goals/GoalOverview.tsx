import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScrollBody, Text } from '@/components/ui';
import type { Goal } from '@/domain/goal';
import { useGoalTransition } from '@/hooks/goals/useGoalMutation';
import { useShowToast } from '@/hooks/useAppServices';

import { CompletionCard } from './CompletionCard';
import { OverdueBanner } from './OverdueBanner';
import { ProgressCard } from './ProgressCard';
import { SmartFields } from './SmartFields';

/** A longer title gets a smaller font, so that the slider stays on the first screen. */
const DISPLAY_TITLE_MAX_LENGTH = 50;

export function GoalOverview({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const completion = useGoalTransition(goal.id, 'complete');
  const reopening = useGoalTransition(goal.id, 'reopen');
  const isCompleted = goal.status === 'completed';

  function completeGoal(): void {
    completion.mutate(undefined, { onSuccess: () => showToast(t('goals.detail.completedToast')) });
  }

  function reopenGoal(): void {
    reopening.mutate(undefined, { onSuccess: () => showToast(t('goals.detail.reopenedToast')) });
  }

  return (
    <ScrollBody
      footer={
        isCompleted ? (
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('goals.detail.reopen')}
            onPress={reopenGoal}
          />
        ) : (
          <Button icon="checkmark" label={t('goals.detail.markComplete')} onPress={completeGoal} />
        )
      }
    >
      <Text
        role="heading"
        variant={goal.title.length > DISPLAY_TITLE_MAX_LENGTH ? 'statement' : 'display'}
        weight="light"
      >
        {goal.title}
      </Text>
      {isCompleted ? (
        <CompletionCard goal={goal} isJustCompleted={completion.isSuccess} />
      ) : (
        <>
          <ProgressCard goal={goal} onComplete={completeGoal} />
          <OverdueBanner goal={goal} />
        </>
      )}
      <SmartFields goal={goal} />
    </ScrollBody>
  );
}
