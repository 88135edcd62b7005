import { z } from 'zod';
import { errorResponseSchema } from '../../errors/error.schemas.js';
import { coachContextSchema, localeSchema } from '../coach-context.schema.js';

export const MAX_REPLY_LENGTH = 10_000;

const userTextSchema = z.string().trim().min(1).max(2000);
export const replyTextSchema = z.string().min(1).max(MAX_REPLY_LENGTH);

const historyMessageSchema = z
  .union([
    z.strictObject({ role: z.literal('user'), text: userTextSchema }),
    z.strictObject({ role: z.literal('assistant'), text: replyTextSchema }),
  ])
  .meta({ id: 'ChatHistoryMessage' });

export const chatRequestSchema = z
  .strictObject({
    locale: localeSchema,
    context: coachContextSchema,
    history: z
      .array(historyMessageSchema)
      .max(20)
      .describe('Earlier messages of the thread, oldest first, without blocked ones.'),
    message: userTextSchema,
  })
  .meta({ id: 'ChatRequest' });
export type ChatRequest = z.infer<typeof chatRequestSchema>;

const citationEventSchema = z
  .object({
    type: z.literal('citation'),
    source: z.enum(['entry', 'goal']),
    index: z.int().min(0).describe("Index in the request's context.entries or context.goals."),
  })
  .meta({ id: 'ChatCitationEvent' });
export type ChatCitationEvent = z.infer<typeof citationEventSchema>;

/** The data of one server-sent event. A complete stream ends with `done`, `blocked` or `error`. */
export const chatEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('delta'), text: z.string() }).meta({ id: 'ChatDeltaEvent' }),
    citationEventSchema,
    z.object({ type: z.literal('done') }).meta({ id: 'ChatDoneEvent' }),
    z.object({ type: z.literal('blocked'), crisis: z.boolean() }).meta({ id: 'ChatBlockedEvent' }),
    z
      .object({ type: z.literal('error'), ...errorResponseSchema.shape })
      .meta({ id: 'ChatErrorEvent' }),
  ])
  .meta({ id: 'ChatEvent' });
export type ChatEvent = z.infer<typeof chatEventSchema>;
