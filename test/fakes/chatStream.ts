import type { ApiSchemas } from '@/services/api/types';

type ChatEvent = ApiSchemas['ChatEvent'];

/** A reply of POST /ai/chat that the test writes event by event, one byte a chunk. */
export function createChatStream(initialEvents: ChatEvent[] = []) {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  const body = new ReadableStream<Uint8Array>({
    start: (streamController) => {
      controller = streamController;
    },
  });

  function sendEvent(event: ChatEvent) {
    for (const byte of new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`)) {
      controller.enqueue(Uint8Array.of(byte));
    }
  }
  initialEvents.forEach(sendEvent);

  return {
    sendEvent,
    close: () => controller.close(),
    handleRequest: ({ signal }: { signal?: AbortSignal | null }) => {
      if (signal?.aborted) throw new Error('The request was aborted');
      signal?.addEventListener('abort', () =>
        controller.error(new Error('The request was aborted')),
      );
      return new Response(body);
    },
  };
}

/** Returns a route handler that answers every request with the complete reply `text`. */
export function createReplyHandler(text: string, citations: ChatEvent[] = []) {
  return (request: { signal?: AbortSignal | null }) =>
    createChatStream([{ type: 'delta', text }, ...citations, { type: 'done' }]).handleRequest(
      request,
    );
}
