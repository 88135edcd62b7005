import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getTimeLeft, type Goal } from '@/domain/goal';
import { useGoalMutation } from '@/hooks/goals/useGoalMutation';
import { useToday } from '@/hooks/useClock';
import { updateGoal } from '@/services/goals/goalCommands';

import { DueDateSheet } from './DueDateSheet';

/** Renders nothing until the due date has passed. */
export function OverdueBanner({ goal }: { goal: Goal }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mutate: saveDueDate } = useGoalMutation(
    (database, timeBound: string) => updateGoal(database, goal.id, { timeBound }),
    'success',
  );

  if (getTimeLeft(goal.timeBound, today).kind !== 'overdue') return null;
  return (
    <>
      <Banner
        icon="leaf-outline"
        title={t('goals.detail.overdueTitle')}
        message={t('goals.detail.overdueMessage')}
        action={{ label: t('goals.detail.moveDate'), onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <DueDateSheet
          timeBound={goal.timeBound}
          onSelect={saveDueDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
