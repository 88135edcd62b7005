import type { Database, Queryable } from '@/database/Database';
import { deleteRecords, findRecord, saveRecords } from '@/database/records';
import { countGoals } from '@/database/repositories/goalRepository';
import {
  buildNewGoal,
  GoalError,
  isGoalLimitReached,
  MAX_ACTIVE_GOAL_COUNT,
  type Goal,
  type GoalContent,
} from '@/domain/goal';

const STATUS_TRANSITIONS = {
  accept: { from: 'suggested', to: 'active' },
  dismiss: { from: 'suggested', to: 'dismissed' },
  complete: { from: 'active', to: 'completed' },
  reopen: { from: 'completed', to: 'active' },
} as const;

export type GoalTransition = keyof typeof STATUS_TRANSITIONS;

export function addGoal(database: Database, id: string, content: GoalContent): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertBelowGoalLimit(transaction);
    const goal = buildNewGoal({ ...content, id, status: 'active', origin: 'manual' });
    await saveRecords(transaction, 'goal', [goal]);
  });
}

export function updateGoal(
  database: Database,
  id: string,
  changes: Partial<GoalContent & Pick<Goal, 'progress'>>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const goal = await getGoal(transaction, id);
    await saveRecords(transaction, 'goal', [{ ...goal, ...changes }]);
  });
}

/** Restores `goal` if another device deleted it during the edit. */
export function saveGoalEdit(database: Database, goal: Goal, content: GoalContent): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const storedGoal = await findRecord(transaction, 'goal', goal.id);
    if (!storedGoal && goal.status === 'active') await assertBelowGoalLimit(transaction);
    await saveRecords(transaction, 'goal', [{ ...(storedGoal ?? goal), ...content }]);
  });
}

/**
 * Does nothing if a repeated tap or another device has already changed the status.
 * `progress` is kept, so reopening fully reverts a completion.
 */
export function transitionGoal(
  database: Database,
  id: string,
  transition: GoalTransition,
): Promise<void> {
  const { from, to } = STATUS_TRANSITIONS[transition];
  return database.runTransaction(async (transaction) => {
    const goal = await getGoal(transaction, id);
    if (goal.status !== from) return;
    if (to === 'active') await assertBelowGoalLimit(transaction);
    const completedAt = to === 'completed' ? Date.now() : null;
    await saveRecords(transaction, 'goal', [{ ...goal, status: to, completedAt }]);
  });
}

export function deleteGoal(database: Database, id: string): Promise<void> {
  return database.runTransaction((transaction) => deleteRecords(transaction, 'goal', [id]));
}

async function getGoal(database: Queryable, id: string): Promise<Goal> {
  const goal = await findRecord(database, 'goal', id);
  if (!goal) throw new GoalError('not_found', `No goal has the id ${id}`);
  return goal;
}

export async function assertBelowGoalLimit(database: Queryable): Promise<void> {
  const activeGoalCount = await countGoals(database, 'active');
  if (!isGoalLimitReached(activeGoalCount)) return;
  throw new GoalError(
    'limit_reached',
    `activeGoalCount is ${activeGoalCount}; the limit is ${MAX_ACTIVE_GOAL_COUNT}`,
  );
}
