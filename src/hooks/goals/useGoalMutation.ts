import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/database/Database';
import { GoalError, MAX_ACTIVE_GOAL_COUNT } from '@/domain/goal';
import type { HapticEffect } from '@/platform/haptics';
import { describeError } from '@/services/describeError';
import { transitionGoal, type GoalTransition } from '@/services/goals/goalCommands';

import { useAccount } from '../useAccount';
import { useShowToast } from '../useAppServices';
import { useHaptics } from '../useHaptics';

const HAPTICS_BY_TRANSITION: Record<GoalTransition, HapticEffect> = {
  accept: 'success',
  dismiss: 'selection',
  complete: 'success',
  reopen: 'impact',
};

/** Runs a goal command. It plays `hapticEffect` on success and explains a failure in a toast. */
export function useGoalMutation<Input = void>(
  runCommand: (database: Database, input: Input) => Promise<void>,
  hapticEffect: HapticEffect,
): UseMutationResult<void, Error, Input> {
  const { t } = useTranslation();
  const { database } = useAccount();
  const playHaptic = useHaptics();
  const showToast = useShowToast();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (input: Input) => runCommand(database, input),
    onSuccess: () => playHaptic(hapticEffect),
    onError: (error) =>
      showToast(
        error instanceof GoalError
          ? t(`goals.errors.${error.code}`, { limit: MAX_ACTIVE_GOAL_COUNT })
          : describeError(error, t),
      ),
  });
}

export function useGoalTransition(
  goalId: string,
  transition: GoalTransition,
): UseMutationResult<void, Error, void> {
  return useGoalMutation(
    (database) => transitionGoal(database, goalId, transition),
    HAPTICS_BY_TRANSITION[transition],
  );
}
