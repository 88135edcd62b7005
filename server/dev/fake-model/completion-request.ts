import { z } from 'zod';

const SUPPORTED_SCHEMA_KEYWORDS = new Set([
  '$schema',
  'type',
  'description',
  'properties',
  'required',
  'additionalProperties',
  'items',
  'minItems',
  'maxItems',
  'enum',
  'anyOf',
  'pattern',
  'format',
  'minimum',
  'maximum',
]);

/** The subset of JSON Schema that the vendor accepts for strict structured output. */
const strictJsonSchema: z.ZodType<{ type?: unknown }> = z.lazy(() =>
  z
    .looseObject({
      type: z.unknown().optional(),
      properties: z.record(z.string(), strictJsonSchema).optional(),
      required: z.array(z.string()).optional(),
      items: strictJsonSchema.optional(),
      anyOf: z.array(strictJsonSchema).optional(),
    })
    .refine(
      (schema) => Object.keys(schema).every((keyword) => SUPPORTED_SCHEMA_KEYWORDS.has(keyword)),
      'The schema contains a keyword that is not permitted',
    )
    .refine(
      (schema) => schema.type !== 'object' || schema.additionalProperties === false,
      "'additionalProperties' is required to be supplied and to be false",
    )
    .refine(
      ({ properties = {}, required = [] }) =>
        Object.keys(properties).every((key) => required.includes(key)),
      "'required' must include every key in 'properties'",
    ),
);

/** Strict, because current models reject `max_tokens`, `n`, `stop`, `temperature` and `top_p`. */
export const completionRequestSchema = z.strictObject({
  model: z.string(),
  messages: z
    .array(z.strictObject({ role: z.enum(['system', 'user', 'assistant']), content: z.string() }))
    .min(1),
  store: z.boolean().optional(),
  stream: z.boolean().optional(),
  max_completion_tokens: z.int().positive().optional(),
  reasoning_effort: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
  response_format: z
    .strictObject({
      type: z.literal('json_schema'),
      json_schema: z.strictObject({
        name: z.string().regex(/^[\w-]{1,64}$/),
        strict: z.literal(true),
        schema: strictJsonSchema.refine(
          ({ type }) => type === 'object',
          "The root must have type 'object'",
        ),
      }),
    })
    .optional(),
});
export type CompletionRequest = z.infer<typeof completionRequestSchema>;
