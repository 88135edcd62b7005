import { asc, eq } from 'drizzle-orm';

import type { Goal } from '@/domain/goal';

import type { Queryable } from '../Database';
import { goals } from '../schema/goals';

/** Returns the active goals, the earliest due date first. */
export function listActiveGoals({ client }: Queryable): Promise<Goal[]> {
  return client
    .select()
    .from(goals)
    .where(eq(goals.status, 'active'))
    .orderBy(asc(goals.timeBound), asc(goals.id));
}
