import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { RealtimeResponseStatus } from 'openai/resources/realtime/realtime';
import { BYTES_PER_MS } from '../../src/voice/pcm-audio.js';
import type { ServerEvent } from './server-events.js';
import type { SpeechChunk } from './speech-synthesizer.js';

export interface FakeItem {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  audioMs: number;
}

export interface StreamOptions {
  latencyMs: number;
  chunkIntervalMs: number;
  status?: RealtimeResponseStatus;
  onFirstChunk?: () => void;
}

/** One response, sent in the vendor's event order. */
export class FakeResponse {
  readonly item: FakeItem = { id: `item_${randomUUID()}`, role: 'assistant', text: '', audioMs: 0 };
  /** Null while the response is in progress. */
  status: RealtimeResponseStatus | null = null;
  private readonly id = `resp_${randomUUID()}`;
  private readonly outputFields = { response_id: this.id, output_index: 0 };
  private readonly partFields = { ...this.outputFields, item_id: this.item.id, content_index: 0 };
  private readonly itemFields = { id: this.item.id, type: 'message', role: 'assistant' } as const;

  constructor(private readonly sendEvent: (event: ServerEvent) => void) {}

  async streamChunks(chunks: SpeechChunk[], options: StreamOptions): Promise<void> {
    const { id, outputFields, partFields, sendEvent } = this;
    const item = { ...this.itemFields, status: 'in_progress' as const, content: [] };
    sendEvent({ type: 'response.created', response: { id, status: 'in_progress', output: [] } });
    sendEvent({ type: 'response.output_item.added', ...outputFields, item });
    sendEvent({ type: 'conversation.item.added', item });
    sendEvent({ type: 'response.content_part.added', ...partFields, part: { type: 'audio' } });
    await setTimeout(options.latencyMs, undefined, { ref: false });
    for (const [index, { text, audio }] of chunks.entries()) {
      if (this.status) return;
      this.item.text += text;
      this.item.audioMs += audio.length / BYTES_PER_MS;
      sendEvent({ type: 'response.output_audio_transcript.delta', ...partFields, delta: text });
      sendEvent({
        type: 'response.output_audio.delta',
        ...partFields,
        delta: audio.toString('base64'),
      });
      if (index === 0) options.onFirstChunk?.();
      await setTimeout(options.chunkIntervalMs);
    }
    this.finish(options.status ?? { type: 'completed' });
  }

  finish(status: RealtimeResponseStatus): void {
    if (this.status) return;
    this.status = status;
    const { id, outputFields, partFields, sendEvent } = this;
    const transcript = this.item.text;
    const item = {
      ...this.itemFields,
      status: status.type === 'completed' ? status.type : ('incomplete' as const),
      content: [{ type: 'output_audio' as const, transcript }],
    };
    sendEvent({ type: 'response.output_audio.done', ...partFields });
    sendEvent({ type: 'response.output_audio_transcript.done', ...partFields, transcript });
    sendEvent({
      type: 'response.content_part.done',
      ...partFields,
      part: { type: 'audio', transcript },
    });
    sendEvent({ type: 'conversation.item.done', item });
    sendEvent({ type: 'response.output_item.done', ...outputFields, item });
    sendEvent({
      type: 'response.done',
      response: { id, status: status.type, status_details: status, output: [item] },
    });
  }
}
