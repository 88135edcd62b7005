import type { ResponseFormatJSONSchema } from 'openai/resources/shared';
import { z } from 'zod';

/** The SDK's zod helper is not used because it keeps string lengths, which strict mode rejects. */
export function createResponseFormat(name: string, schema: z.ZodType): ResponseFormatJSONSchema {
  const jsonSchema = z.toJSONSchema(schema, {
    override: ({ jsonSchema: subschema }) => {
      delete subschema.minLength;
      delete subschema.maxLength;
    },
  });
  return { type: 'json_schema', json_schema: { name, strict: true, schema: jsonSchema } };
}

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('The output is not complete, valid JSON');
    return z.NEVER;
  }
});

export function parseOutput<Output>(
  text: string,
  schema: z.ZodType<Output>,
): z.ZodSafeParseResult<Output> {
  return jsonTextSchema.pipe(schema).safeParse(text);
}
