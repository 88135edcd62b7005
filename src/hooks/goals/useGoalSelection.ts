import { useState } from 'react';

import { useRecords } from '../useRecord';

interface GoalSelection {
  selectedGoalId: string | null;
  /** Null returns to the default goal. */
  selectGoal: (goalId: string | null) => void;
}

/**
 * The goal in the detail pane. It stays selected when it moves within the list or to the other
 * list; `defaultGoalId` replaces it only after it is deleted.
 */
export function useGoalSelection(defaultGoalId: string | null): GoalSelection {
  const [selectedGoalId, selectGoal] = useState<string | null>(null);
  const { data: goals } = useRecords('goal', selectedGoalId === null ? [] : [selectedGoalId]);
  const needsDefault = selectedGoalId === null || goals?.length === 0;
  if (needsDefault && selectedGoalId !== defaultGoalId) selectGoal(defaultGoalId);
  return { selectedGoalId, selectGoal };
}
