import { z } from 'zod';

import { baseRecordSchema, timestampSchema } from './baseRecord';
import { countDaysBetween } from './dates';

export const GOAL_TITLE_MAX_LENGTH = 100;
export const GOAL_FIELD_MAX_LENGTH = 500;
export const MAX_ACTIVE_GOAL_COUNT = 20;
export const MAX_GOAL_PROGRESS = 100;

export const SMART_TEXT_FIELDS = ['specific', 'measurable', 'achievable', 'relevant'] as const;
export const GOAL_LIST_STATUSES = ['active', 'completed'] as const;

const MAX_DISPLAYED_DAY_COUNT = 60;
const MAX_DISPLAYED_MONTH_COUNT = 23;
const MEAN_DAYS_PER_MONTH = 365.25 / 12;

export const goalSchema = baseRecordSchema.extend({
  title: z.string().max(GOAL_TITLE_MAX_LENGTH).min(1),
  specific: z.string().max(GOAL_FIELD_MAX_LENGTH),
  measurable: z.string().max(GOAL_FIELD_MAX_LENGTH),
  achievable: z.string().max(GOAL_FIELD_MAX_LENGTH),
  relevant: z.string().max(GOAL_FIELD_MAX_LENGTH),
  timeBound: z.iso.date(),
  progress: z.int().min(0).max(MAX_GOAL_PROGRESS),
  status: z.enum(['suggested', 'active', 'completed', 'dismissed']),
  origin: z.enum(['ai', 'manual']),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});

export type Goal = z.infer<typeof goalSchema>;

/** The part of a goal that the person or the coach writes. */
export type GoalContent = Pick<Goal, 'title' | (typeof SMART_TEXT_FIELDS)[number] | 'timeBound'>;

export type GoalListStatus = (typeof GOAL_LIST_STATUSES)[number];

type TimeLeft =
  { kind: 'overdue' | 'today' | 'tomorrow' } | { kind: 'days' | 'months' | 'years'; count: number };

export class GoalError extends Error {
  constructor(
    readonly code: 'limit_reached' | 'not_found',
    message: string,
  ) {
    super(message);
    this.name = 'GoalError';
  }
}

export function buildNewGoal(
  fields: GoalContent & Pick<Goal, 'id' | 'status' | 'origin'>,
): Omit<Goal, 'updatedAt'> {
  return { ...fields, progress: 0, createdAt: Date.now(), completedAt: null };
}

/** Goals added on two offline devices can exceed the limit together. */
export function isGoalLimitReached(activeGoalCount: number): boolean {
  return activeGoalCount >= MAX_ACTIVE_GOAL_COUNT;
}

/** Rounds the time until `timeBound` to the unit that is displayed. Both dates are `YYYY-MM-DD`. */
export function getTimeLeft(timeBound: string, today: string): TimeLeft {
  const dayCount = countDaysBetween(today, timeBound);
  if (dayCount < 0) return { kind: 'overdue' };
  if (dayCount === 0) return { kind: 'today' };
  if (dayCount === 1) return { kind: 'tomorrow' };
  if (dayCount <= MAX_DISPLAYED_DAY_COUNT) return { kind: 'days', count: dayCount };
  const monthCount = Math.round(dayCount / MEAN_DAYS_PER_MONTH);
  if (monthCount <= MAX_DISPLAYED_MONTH_COUNT) return { kind: 'months', count: monthCount };
  return { kind: 'years', count: Math.round(monthCount / 12) };
}
