import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { ChatCompletion, ChatCompletionChunk } from 'openai/resources/chat/completions';
import type { FakeCompletion } from './fake-completion.js';

const INTERRUPTED_STREAM_WORD_COUNT = 8;

function createEnvelope(model: string): Pick<ChatCompletion, 'id' | 'created' | 'model'> {
  return { id: `chatcmpl-${randomUUID()}`, created: Math.floor(Date.now() / 1000), model };
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function sendCompletion(
  response: ServerResponse,
  model: string,
  { content, outcome }: FakeCompletion,
): void {
  if (outcome === 'stall') {
    return;
  }
  if (outcome === 'drop') {
    response.destroy();
    return;
  }
  const isRefusal = outcome === 'refusal';
  sendJson(response, 200, {
    ...createEnvelope(model),
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        message: {
          role: 'assistant',
          content: isRefusal ? null : content,
          refusal: isRefusal ? content : null,
        },
        finish_reason: isRefusal ? 'stop' : outcome,
        logprobs: null,
      },
    ],
  } satisfies ChatCompletion);
}

export async function streamCompletion(
  response: ServerResponse,
  model: string,
  { content, outcome }: FakeCompletion,
  chunkIntervalMs: number,
): Promise<void> {
  const envelope = createEnvelope(model);
  const writeChunk = (
    delta: ChatCompletionChunk.Choice.Delta,
    finishReason: ChatCompletionChunk.Choice['finish_reason'] = null,
  ): void => {
    const chunk: ChatCompletionChunk = {
      ...envelope,
      object: 'chat.completion.chunk',
      choices: [{ index: 0, delta, finish_reason: finishReason }],
    };
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  };

  response.writeHead(200, { 'content-type': 'text/event-stream' });
  writeChunk({ role: 'assistant', content: '' });

  const isInterrupted = outcome === 'stall' || outcome === 'drop';
  // Like real tokens, chunks start with their space and cut through citation markers.
  const tokens = content.split(/(?= )|(?<=\[[EG])/);
  for (const token of isInterrupted ? tokens.slice(0, INTERRUPTED_STREAM_WORD_COUNT) : tokens) {
    if (response.destroyed) {
      return;
    }
    writeChunk(outcome === 'refusal' ? { refusal: token } : { content: token });
    await (chunkIntervalMs > 0 ? setTimeout(chunkIntervalMs) : setImmediate());
  }

  if (outcome === 'drop') {
    // Ends without a finish_reason, as when a proxy loses its upstream connection.
    response.end();
  } else if (outcome !== 'stall') {
    writeChunk({}, outcome === 'refusal' ? 'stop' : outcome);
    response.end('data: [DONE]\n\n');
  }
}
