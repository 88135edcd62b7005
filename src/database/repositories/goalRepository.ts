import { and, asc, count, desc, eq, sql } from 'drizzle-orm';

import type { Goal } from '@/domain/goal';

import type { Queryable } from '../Database';
import { goals } from '../schema/goals';

export const COMPLETED_GOAL_PAGE_SIZE = 50;

/** Returns the active goals, the earliest due date first. */
export function listActiveGoals({ client }: Queryable): Promise<Goal[]> {
  return client
    .select()
    .from(goals)
    .where(eq(goals.status, 'active'))
    .orderBy(asc(goals.timeBound), asc(goals.createdAt), asc(goals.id));
}

/** Returns the page of completed goals that follows `cursor`, the latest completion first. */
export function listCompletedGoals({ client }: Queryable, cursor?: Goal): Promise<Goal[]> {
  const completedAt = sql`coalesce(${goals.completedAt}, 0)`;
  const followsCursor =
    cursor && sql`(${completedAt}, ${goals.id}) < (${cursor.completedAt ?? 0}, ${cursor.id})`;
  return client
    .select()
    .from(goals)
    .where(and(eq(goals.status, 'completed'), followsCursor))
    .orderBy(desc(completedAt), desc(goals.id))
    .limit(COMPLETED_GOAL_PAGE_SIZE);
}

export function listSuggestedGoals({ client }: Queryable): Promise<Goal[]> {
  return client.select().from(goals).where(eq(goals.status, 'suggested'));
}

export async function countGoals({ client }: Queryable, status: Goal['status']): Promise<number> {
  const [row] = await client
    .select({ goalCount: count() })
    .from(goals)
    .where(eq(goals.status, status));
  return row?.goalCount ?? 0;
}
