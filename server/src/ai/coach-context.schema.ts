import { z } from 'zod';

// Request objects are strict, so a field outside this file cannot reach the model.
// Zod measures string length in code points, as the app does.

export const MAX_ACTIVE_GOAL_COUNT = 20;
export const MAX_GOAL_TITLE_LENGTH = 100;
export const MAX_GOAL_FIELD_LENGTH = 500;
const MAX_CONTEXT_ENTRY_COUNT = 20;

export const localeSchema = z.enum(['en', 'es']).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

const analysisSectionSchema = z.string().trim().min(1).max(1000);

export const purposeSchema = z.strictObject({
  statement: z.string().trim().min(1).max(300),
  analysis: z.strictObject({
    positiveEmotion: analysisSectionSchema,
    engagement: analysisSectionSchema,
    relationships: analysisSectionSchema,
    meaning: analysisSectionSchema,
    accomplishment: analysisSectionSchema,
  }),
});
export type Purpose = z.infer<typeof purposeSchema>;

export const contextGoalSchema = z
  .strictObject({
    title: z.string().max(MAX_GOAL_TITLE_LENGTH),
    specific: z.string().max(MAX_GOAL_FIELD_LENGTH),
    measurable: z.string().max(MAX_GOAL_FIELD_LENGTH),
    progress: z.int().min(0).max(100),
    daysLeft: z.int().describe('Negative when the goal is overdue.'),
  })
  .meta({ id: 'ContextGoal' });

export const contextEntrySchema = z
  .strictObject({
    title: z.string().max(80).nullable(),
    area: z.enum(['personal', 'family', 'professional']),
    mood: z.enum([
      'joyful',
      'grateful',
      'calm',
      'hopeful',
      'proud',
      'neutral',
      'tired',
      'anxious',
      'sad',
      'frustrated',
      'angry',
    ]),
    excerpt: z.string().max(500),
  })
  .meta({ id: 'ContextEntry' });

export const coachContextSchema = z
  .strictObject({
    purpose: purposeSchema.nullable(),
    goals: z.array(contextGoalSchema).max(MAX_ACTIVE_GOAL_COUNT),
    entries: z.array(contextEntrySchema).max(MAX_CONTEXT_ENTRY_COUNT).describe('Newest first.'),
  })
  .meta({ id: 'CoachContext' });
export type CoachContext = z.infer<typeof coachContextSchema>;
