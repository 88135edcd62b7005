import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import type { RealtimeServerEvent } from 'openai/resources/realtime/realtime';
import type { AiConfig } from '../ai/ai.config.js';
import { CHECK_SAMPLES } from '../ai/check/check-samples.js';
import type { EndpointCheck } from '../ai/check/endpoint-check.js';
import { type Locale, localeSchema } from '../ai/coach-context.schema.js';
import { PERSONAS } from './personas/personas.js';
import { buildSampleSession } from './prompts/sample.prompt.js';
import { buildConversationSession } from './prompts/voice.prompt.js';
import type { RealtimeConnection } from './realtime/realtime-connection.js';
import { RealtimeClient } from './realtime/realtime.client.js';
import type { VoiceConfig } from './voice.config.js';

type WaitForEvent = <Type extends RealtimeServerEvent['type']>(
  type: Type,
) => Promise<Extract<RealtimeServerEvent, { type: Type }>>;

/** Exercises every Realtime request that the relay depends on. */
async function runConversation(
  connection: RealtimeConnection,
  waitForEvent: WaitForEvent,
  userSpeech: Buffer,
): Promise<void> {
  await waitForEvent('session.updated');
  connection.sendEvent({ type: 'response.create' });
  const [greetingAudio] = await Promise.all([
    waitForEvent('response.output_audio.delta'),
    waitForEvent('response.output_audio_transcript.delta'),
    waitForEvent('response.done'),
  ]);

  connection.sendEvent({
    type: 'conversation.item.truncate',
    item_id: greetingAudio.item_id,
    content_index: 0,
    audio_end_ms: 500,
  });
  await waitForEvent('conversation.item.truncated');

  connection.sendAudio(userSpeech);
  connection.sendEndOfTurnSilence();
  const [transcription, reply] = await Promise.all([
    waitForEvent('conversation.item.input_audio_transcription.completed'),
    waitForEvent('response.done'),
  ]);
  assert.notEqual(transcription.transcript.trim(), '', 'The user transcript is empty.');
  assert.notEqual(reply.response.status, 'failed', 'The reply has status "failed".');

  connection.sendEvent({ type: 'conversation.item.delete', item_id: transcription.item_id });
  await waitForEvent('conversation.item.deleted');
}

async function checkVoice(
  client: RealtimeClient,
  locale: Locale,
  timeoutMs: number,
): Promise<void> {
  // A persona sample serves as the user's speech, so the check needs no recording.
  const userSpeech = await client.generateSpeech(buildSampleSession(PERSONAS.leo, locale));

  const emitter = new EventEmitter();
  // `once` rejects on an error event. This listener covers errors while nothing is waiting.
  emitter.on('error', () => undefined);
  const options = buildConversationSession(PERSONAS.alma, locale, CHECK_SAMPLES[locale].context);
  const connection = client.openConnection(options, {
    onReady: () => emitter.emit('session.updated'),
    onEvent: (event) => emitter.emit(event.type, event),
    onError: (error) => emitter.emit('error', error),
  });
  const waitForEvent: WaitForEvent = async (type) => {
    try {
      const [event] = await once(emitter, type, { signal: AbortSignal.timeout(timeoutMs) });
      return event;
    } catch (cause) {
      throw new Error(`No ${type} event.`, { cause });
    }
  };

  try {
    await runConversation(connection, waitForEvent, userSpeech);
  } finally {
    await connection.close();
  }
}

/** Returns no checks when voice is not configured. */
export function createVoiceChecks(ai: AiConfig, voice: VoiceConfig): EndpointCheck[] {
  if (!ai.realtimeModel) return [];
  const client = new RealtimeClient(ai, voice);
  return localeSchema.options.map((locale) => ({
    name: `voice (${locale})`,
    run: () => checkVoice(client, locale, ai.timeoutMs),
  }));
}
