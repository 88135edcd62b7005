import { createParser } from 'eventsource-parser';

import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import type { ApiSchemas } from '../api/types';

type ChatEvent = ApiSchemas['ChatEvent'];

/**
 * Yields the events of one reply, up to its `done` or `blocked` event. Any other ending throws an
 * `ApiError`: an `error` event, a cut stream, a gap longer than the timeout, or an abort.
 */
export async function* streamChatEvents(
  api: ApiClient,
  request: ApiSchemas['ChatRequest'],
  signal: AbortSignal,
): AsyncGenerator<Exclude<ChatEvent, { type: 'error' }>, void> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  try {
    const response = await api.fetch('/ai/chat', {
      method: 'POST',
      headers: { Accept: 'text/event-stream', 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
      signal: controller.signal,
    });
    for await (const event of readEvents(response)) {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      if (event.type === 'error') throw new ApiError(event.code, event.message);
      yield event;
      if (event.type === 'done' || event.type === 'blocked') return;
    }
    throw new Error('The stream ended without a final event');
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const isTimeout = controller.signal.aborted && !signal.aborted;
    throw new ApiError(isTimeout ? 'timeout' : 'network_error', 'The chat stream failed', {
      cause: error,
    });
  } finally {
    clearTimeout(timer);
  }
}

async function* readEvents(response: Response): AsyncGenerator<ChatEvent, void> {
  const reader = response.body?.getReader();
  if (!reader) return;

  const decoder = new TextDecoder();
  const events: ChatEvent[] = [];
  const parser = createParser({
    onEvent: ({ data }) => events.push(JSON.parse(data) as ChatEvent),
  });
  while (true) {
    const { done, value } = await reader.read();
    if (done) return;
    parser.feed(decoder.decode(value, { stream: true }));
    yield* events.splice(0);
  }
}
