import { z } from 'zod';

export const VOICE_NAMES = [
  'alloy',
  'ash',
  'ballad',
  'coral',
  'echo',
  'sage',
  'shimmer',
  'verse',
  'marin',
  'cedar',
] as const;

const MAX_APPEND_LENGTH = 15 * 1024 * 1024;

const audioFormatSchema = z.strictObject({ type: z.literal('audio/pcm'), rate: z.literal(24_000) });

const responseTriggerFields = {
  create_response: z.boolean().default(true),
  interrupt_response: z.boolean().default(true),
};

const turnDetectionSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('semantic_vad'),
    eagerness: z.enum(['low', 'medium', 'high', 'auto']).default('auto'),
    ...responseTriggerFields,
  }),
  z.strictObject({
    type: z.literal('server_vad'),
    silence_duration_ms: z.int().positive().default(500),
    ...responseTriggerFields,
  }),
]);

const transcriptionSchema = z.union([
  z.strictObject({ model: z.string().min(1), languages: z.array(z.string().length(2)).min(1) }),
  z.strictObject({ model: z.string().min(1), language: z.string().length(2) }),
]);

const sessionSchema = z.strictObject({
  type: z.literal('realtime'),
  instructions: z.string(),
  output_modalities: z.tuple([z.literal('audio')]),
  reasoning: z.strictObject({ effort: z.enum(['minimal', 'low', 'medium', 'high']) }).optional(),
  tracing: z.null().optional(),
  audio: z.strictObject({
    input: z.strictObject({
      format: audioFormatSchema,
      noise_reduction: z.strictObject({ type: z.enum(['near_field', 'far_field']) }).optional(),
      transcription: transcriptionSchema,
      turn_detection: turnDetectionSchema,
    }),
    output: z.strictObject({
      format: audioFormatSchema,
      voice: z.enum(VOICE_NAMES),
    }),
  }),
});

/** The part of the vendor's protocol that the fake implements. Anything else is rejected. */
export const clientEventSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('session.update'), session: sessionSchema }),
  z.strictObject({
    type: z.literal('input_audio_buffer.append'),
    audio: z.base64().min(1).max(MAX_APPEND_LENGTH),
  }),
  z.strictObject({ type: z.literal('input_audio_buffer.commit') }),
  z.strictObject({
    type: z.literal('response.create'),
    response: z.strictObject({ conversation: z.enum(['auto', 'none']) }).optional(),
  }),
  z.strictObject({ type: z.literal('response.cancel') }),
  z.strictObject({
    type: z.literal('conversation.item.truncate'),
    item_id: z.string(),
    content_index: z.literal(0),
    audio_end_ms: z.int().nonnegative(),
  }),
  z.strictObject({ type: z.literal('conversation.item.delete'), item_id: z.string() }),
]);

export type ClientEvent = z.infer<typeof clientEventSchema>;
export type SessionSettings = z.infer<typeof sessionSchema>;
export type TurnDetection = z.infer<typeof turnDetectionSchema>;
