import dayjs from 'dayjs';
import { z } from 'zod';

import { toCalendarDay } from './dates';
import {
  GOAL_FIELD_MAX_LENGTH,
  GOAL_TITLE_MAX_LENGTH,
  SMART_TEXT_FIELDS,
  type GoalContent,
} from './goal';
import { countCharacters } from './text';

const DEFAULT_DURATION_DAYS = 30;
const GOAL_TEXT_FIELDS = ['title', ...SMART_TEXT_FIELDS] as const;

export const NEW_GOAL_DRAFT_KEY = 'goal/new';
/** Followed by the id of the goal. */
export const GOAL_EDIT_DRAFT_KEY_PREFIX = 'goal/edit/';

/**
 * Holds only the fields that were edited, so that saving keeps another device's changes to the
 * rest. The text is as typed, which may be outside the length limits.
 */
export const goalDraftSchema = z
  .object({
    title: z.string(),
    specific: z.string(),
    measurable: z.string(),
    achievable: z.string(),
    relevant: z.string(),
    timeBound: z.iso.date(),
  })
  .partial();

export type GoalDraft = z.infer<typeof goalDraftSchema>;
export type GoalTextField = (typeof GOAL_TEXT_FIELDS)[number];

export function createEmptyGoalContent(today: string): GoalContent {
  const timeBound = toCalendarDay(dayjs(today).add(DEFAULT_DURATION_DAYS, 'day'));
  return { title: '', specific: '', measurable: '', achievable: '', relevant: '', timeBound };
}

export function getGoalTextMaxLength(field: GoalTextField): number {
  return field === 'title' ? GOAL_TITLE_MAX_LENGTH : GOAL_FIELD_MAX_LENGTH;
}

export function findGoalTextError(
  field: GoalTextField,
  text: string,
): 'titleRequired' | 'tooLong' | null {
  if (countCharacters(text) > getGoalTextMaxLength(field)) return 'tooLong';
  return field === 'title' && text.trim() === '' ? 'titleRequired' : null;
}

export function findFirstInvalidTextField(content: GoalContent): GoalTextField | undefined {
  return GOAL_TEXT_FIELDS.find((field) => findGoalTextError(field, content[field]) !== null);
}

/** Checks only a newly chosen date, so that the text of an overdue goal can still be edited. */
export function hasPastDueDate({ timeBound }: GoalDraft, today: string): boolean {
  return timeBound !== undefined && timeBound < today;
}

export function isSameGoalContent(first: GoalContent, second: GoalContent): boolean {
  return (
    first.timeBound === second.timeBound &&
    GOAL_TEXT_FIELDS.every((field) => first[field] === second[field])
  );
}

/** Trims the text, and joins the lines of a pasted title. */
export function normalizeGoalContent(content: GoalContent): GoalContent {
  return {
    title: content.title.trim().replace(/\s+/g, ' '),
    specific: content.specific.trim(),
    measurable: content.measurable.trim(),
    achievable: content.achievable.trim(),
    relevant: content.relevant.trim(),
    timeBound: content.timeBound,
  };
}
