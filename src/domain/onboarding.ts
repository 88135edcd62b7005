import { z } from 'zod';

import { baseRecordSchema } from './baseRecord';
import { countCharacters } from './text';

export const ANSWER_MIN_LENGTH = 20;
export const ANSWER_MAX_LENGTH = 1000;

export const ONBOARDING_QUESTIONS = ['passions', 'talents', 'values', 'vision'] as const;

export const TAGS_BY_QUESTION = {
  passions: ['nature', 'music', 'art', 'learning', 'movement', 'cooking', 'travel'],
  talents: ['teaching', 'listening', 'building', 'writing', 'organizing', 'leading', 'caring'],
  values: ['honesty', 'family', 'freedom', 'kindness', 'growth', 'justice', 'faith'],
  vision: ['balance', 'community', 'mastery', 'adventure', 'health', 'impact', 'peace'],
} as const;

const tagSchema = z.enum(Object.values(TAGS_BY_QUESTION).flat());
const answerSchema = z.string().max(ANSWER_MAX_LENGTH);

/** Answers as they are typed, which may be outside the length limits. */
export const answersDraftSchema = z.object({
  passions: z.string(),
  talents: z.string(),
  values: z.string(),
  vision: z.string(),
  tags: z.array(tagSchema),
});

export const onboardingAnswersSchema = baseRecordSchema.extend({
  passions: answerSchema,
  talents: answerSchema,
  values: answerSchema,
  vision: answerSchema,
  tags: z.array(tagSchema),
  completed: z.boolean(),
});

export type OnboardingQuestion = (typeof ONBOARDING_QUESTIONS)[number];
export type OnboardingTag = z.infer<typeof tagSchema>;
export type AnswersDraft = z.infer<typeof answersDraftSchema>;

export const EMPTY_ANSWERS: AnswersDraft = {
  passions: '',
  talents: '',
  values: '',
  vision: '',
  tags: [],
};

export function findAnswerError(answer: string): 'tooShort' | 'tooLong' | null {
  if (countCharacters(answer) > ANSWER_MAX_LENGTH) return 'tooLong';
  if (countCharacters(answer.trim()) < ANSWER_MIN_LENGTH) return 'tooShort';
  return null;
}

export function findFirstInvalidQuestion(answers: AnswersDraft): OnboardingQuestion | undefined {
  return ONBOARDING_QUESTIONS.find((question) => findAnswerError(answers[question]) !== null);
}
