import { setTimeout } from 'node:timers/promises';
import { APIConnectionError, BadRequestError, InternalServerError, RateLimitError } from 'openai';

const RETRY_DELAY_MS = 300;

function isTransientError(error: unknown): boolean {
  return (
    error instanceof APIConnectionError ||
    error instanceof InternalServerError ||
    (error instanceof RateLimitError && error.type !== 'insufficient_quota')
  );
}

/**
 * Calls `sendRequest`, and once more after a transient error. Resolves to null when the vendor's
 * content filter rejects the prompt. It replaces the SDK's retries, which also repeat a request
 * on an exhausted account and wait for an unbounded Retry-After.
 */
export async function sendWithRetry<Response>(
  sendRequest: () => Promise<Response>,
  signal: AbortSignal,
): Promise<Response | null> {
  try {
    return await sendRequest();
  } catch (error) {
    if (error instanceof BadRequestError && error.code === 'content_filter') {
      return null;
    }
    if (!isTransientError(error)) {
      throw error;
    }
    await setTimeout(RETRY_DELAY_MS, undefined, { signal });
    return sendRequest();
  }
}
