import { z } from 'zod';
import {
  coachContextSchema,
  localeSchema,
  MAX_GOAL_FIELD_LENGTH,
  MAX_GOAL_TITLE_LENGTH,
} from '../coach-context.schema.js';
import { blockedResponseSchema } from '../safety/blocked-response.schema.js';

export const goalsRequestSchema = z
  .strictObject({
    locale: localeSchema,
    today: z.iso.date().describe("The device's local date. It is not sent to the model."),
    context: coachContextSchema,
  })
  .refine(({ context }) => context.purpose !== null, {
    path: ['context', 'purpose'],
    message: 'Goal suggestions require a purpose',
  })
  .meta({ id: 'GoalsRequest' });
export type GoalsRequest = z.infer<typeof goalsRequestSchema>;

const goalFieldSchema = z.string().trim().min(1).max(MAX_GOAL_FIELD_LENGTH);

const goalTextSchema = z.strictObject({
  title: z.string().trim().min(1).max(MAX_GOAL_TITLE_LENGTH),
  specific: goalFieldSchema,
  measurable: goalFieldSchema,
  achievable: goalFieldSchema,
  relevant: goalFieldSchema,
});

/** The model returns a duration, since it neither knows the date nor adds dates reliably. */
export const goalsOutputSchema = z.strictObject({
  goals: z
    .array(goalTextSchema.extend({ durationDays: z.int().min(7).max(365) }))
    .min(3)
    .max(5),
});
export type GoalsOutput = z.infer<typeof goalsOutputSchema>;

const goalSuggestionSchema = goalTextSchema
  .extend({ timeBound: z.iso.date() })
  .meta({ id: 'GoalSuggestion' });

const suggestedGoalsSchema = z
  .object({ blocked: z.literal(false), goals: z.array(goalSuggestionSchema) })
  .meta({ id: 'SuggestedGoals' });

export const goalsResponseSchema = z
  .union([suggestedGoalsSchema, blockedResponseSchema])
  .meta({ id: 'GoalsResponse' });
export type GoalsResponse = z.infer<typeof goalsResponseSchema>;
