import type { z } from 'zod';
import { StartupError } from '../errors/startup-error.js';

/** Validates `process.env` against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}
