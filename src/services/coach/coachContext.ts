import type { Queryable } from '@/database/Database';
import { listEntriesForCoach } from '@/database/repositories/coachEntryRepository';
import { listActiveGoals } from '@/database/repositories/goalRepository';
import { findCurrentPurpose } from '@/database/repositories/purposeRepository';
import { countDaysBetween, toCalendarDay } from '@/domain/dates';
import { MAX_ACTIVE_GOAL_COUNT } from '@/domain/goal';
import { truncateText } from '@/domain/text';

import type { ApiSchemas } from '../api/types';

export const COACH_ENTRY_COUNT = 20;
export const PURPOSE_ENTRY_COUNT = 30;
export const EXCERPT_MAX_LENGTH = 500;

export interface CoachContextWithIds {
  context: ApiSchemas['CoachContext'];
  /** The ids stay on the device. They are in the order of `context.entries` and `context.goals`. */
  entryIds: string[];
  goalIds: string[];
}

/** Builds the only view of the person's records that the model ever receives. */
export async function buildCoachContext(
  database: Queryable,
  entryCount: number = COACH_ENTRY_COUNT,
): Promise<CoachContextWithIds> {
  const purpose = await findCurrentPurpose(database);
  const entries = await listEntriesForCoach(database, entryCount);
  // Goals added on two offline devices can exceed the limit together.
  const goals = (await listActiveGoals(database)).slice(0, MAX_ACTIVE_GOAL_COUNT);
  const today = toCalendarDay(Date.now());

  return {
    context: {
      purpose: purpose && { statement: purpose.statement, analysis: purpose.analysis },
      goals: goals.map(({ title, specific, measurable, progress, timeBound }) => ({
        title,
        specific,
        measurable,
        progress,
        daysLeft: countDaysBetween(today, timeBound),
      })),
      entries: entries.map(({ title, area, mood, body }) => ({
        title,
        area,
        mood,
        excerpt: truncateText(body, EXCERPT_MAX_LENGTH),
      })),
    },
    entryIds: entries.map((entry) => entry.id),
    goalIds: goals.map((goal) => goal.id),
  };
}
