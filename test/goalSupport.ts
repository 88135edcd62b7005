import dayjs from 'dayjs';

import { toCalendarDay } from '@/domain/dates';
import type { Goal } from '@/domain/goal';

import { createGoal } from './factories';

export function getRelativeDay(dayCount: number) {
  return toCalendarDay(dayjs().add(dayCount, 'day'));
}

export function createGoals(goalCount: number, overrides: Partial<Goal> = {}) {
  return Array.from({ length: goalCount }, (_, index) =>
    createGoal({ title: `Goal ${index + 1}`, ...overrides }),
  );
}

/** The body of a successful `POST /ai/goals`. */
export function createGoalsResponse(titles = ['Walk daily', 'Call a friend', 'Build a stool']) {
  const { specific, measurable, achievable, relevant, timeBound } = createGoal();
  return {
    blocked: false,
    goals: titles.map((title) => ({
      title,
      specific,
      measurable,
      achievable,
      relevant,
      timeBound,
    })),
  };
}
