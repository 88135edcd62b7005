import { ApiError } from '../errors/api-error.js';

const MAX_CAUSE_DEPTH = 5;

interface ErrorDescription {
  type: string;
  code?: string;
  status?: number;
  message?: string;
  frames?: string[];
  cause?: ErrorDescription;
}

/**
 * Reduces `error` to fields that cannot hold user text. Library messages are dropped: Drizzle's
 * contain the query parameters, and JSON, PostgreSQL and model vendor messages quote their input.
 */
export function describeError(error: unknown, depth = 0): ErrorDescription {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    status: 'status' in error && typeof error.status === 'number' ? error.status : undefined,
    message: error instanceof ApiError ? error.message : undefined,
    frames: getStackFrames(error),
    cause: hasCause ? describeError(error.cause, depth + 1) : undefined,
  };
}

function getStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose lines can look like frames.
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
}
