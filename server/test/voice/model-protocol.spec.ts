import { once } from 'node:events';
import type { Socket } from 'node:net';
import type { RealtimeClientEvent } from 'openai/resources/realtime/realtime';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { DIALOGUES } from '../../dev/fake-realtime/dialogue.js';
import { FakeTranscription } from '../../dev/fake-realtime/fake-transcription.js';
import { sendErrorEvent, sendServerEvent } from '../../dev/fake-realtime/server-events.js';
import { BYTES_PER_MS } from '../../src/voice/pcm-audio.js';
import { startTestApp, type TestApp } from '../support/test-app.js';
import {
  completeResponse,
  sendResponseAudio,
  skipGreeting,
  startResponse,
  startStubRealtimeServer,
  type StubRealtimeServer,
} from './stub-realtime-server.js';
import { POLL_OPTIONS } from './voice-test-client.js';
import { requestConversation } from './voice-test-support.js';

const ONE_SECOND_AUDIO = Buffer.alloc(1_000 * BYTES_PER_MS);
/** About 29 MB of audio, more than the kernel's socket buffers hold. */
const BURST_FRAME_COUNT = 600;

let stub: StubRealtimeServer;
let server: TestApp;

beforeAll(async () => {
  stub = await startStubRealtimeServer();
  server = await startTestApp({ environment: stub.environment });
});
afterAll(async () => {
  stub.close();
  await server.close();
});

async function connectPeers() {
  const [client, model, [, relaySocket]] = await Promise.all([
    requestConversation(server),
    stub.acceptConnection(),
    once(server.app.getHttpServer(), 'upgrade') as Promise<[unknown, Socket]>,
  ]);
  const requests: RealtimeClientEvent[] = [];
  model.on('message', (frame: Buffer) => requests.push(JSON.parse(frame.toString())));
  const listRequests = (type: RealtimeClientEvent['type']) =>
    requests.filter((event) => event.type === type);
  return { client, model, relaySocket, listRequests };
}

async function connectListeningPeers() {
  const peers = await connectPeers();
  skipGreeting(peers.model);
  await peers.client.waitForEvent('listening');
  return peers;
}

describe('backpressure', () => {
  it('pauses the client while the model is stalled, and loses no audio', async () => {
    const { client, model, relaySocket, listRequests } = await connectListeningPeers();
    model.pause();

    for (let index = 0; index < BURST_FRAME_COUNT; index += 1) client.socket.send(ONE_SECOND_AUDIO);
    await vi.waitUntil(() => relaySocket.isPaused(), POLL_OPTIONS);
    model.resume();

    await expect
      .poll(() => listRequests('input_audio_buffer.append').length, POLL_OPTIONS)
      .toBe(BURST_FRAME_COUNT);
  });

  it('buffers less than 1 MB for a stalled client, and loses no audio', async () => {
    const { client, model, relaySocket } = await connectListeningPeers();
    let peakByteCount = 0;
    const samplePeak = () => (peakByteCount = Math.max(peakByteCount, relaySocket.writableLength));
    client.socket.on('message', samplePeak);
    client.socket.pause();

    startResponse(model);
    for (let index = 0; index < BURST_FRAME_COUNT; index += 1)
      sendResponseAudio(model, ONE_SECOND_AUDIO);
    completeResponse(model);
    await vi.waitUntil(() => samplePeak() > 0, POLL_OPTIONS);
    client.socket.resume();
    await client.waitForEvent('audio_end');

    expect(peakByteCount).toBeLessThan(1024 * 1024);
    expect(client.receivedAudioMs).toBe(BURST_FRAME_COUNT * 1_000);
  });
});

describe('model events', () => {
  it('reports ai_unavailable when the model rejects the session settings', async () => {
    const { client, model } = await connectPeers();

    sendErrorEvent(model, 'invalid_value');

    expect(await client.waitForErrorCode()).toBe('ai_unavailable');
  });

  it('continues after an error event about one request', async () => {
    const { client, model } = await connectListeningPeers();

    sendErrorEvent(model, 'response_cancel_not_active');
    startResponse(model);
    sendResponseAudio(model, ONE_SECOND_AUDIO);

    await expect.poll(() => client.receivedAudioMs, POLL_OPTIONS).toBe(1_000);
  });

  it('reports ai_invalid_output for a frame that is not JSON', async () => {
    const { client, model } = await connectListeningPeers();

    model.send('<html>');

    expect(await client.waitForErrorCode()).toBe('ai_invalid_output');
  });

  it('truncates each unplayed item of a reply with several items', async () => {
    const { client, model, listRequests } = await connectListeningPeers();
    startResponse(model);
    for (const itemId of ['first', 'second', 'third'])
      sendResponseAudio(model, ONE_SECOND_AUDIO, itemId);
    completeResponse(model);
    await client.waitForEvent('audio_end');

    await client.interruptCoachTurn(1_400);

    await expect
      .poll(() => listRequests('conversation.item.truncate'), POLL_OPTIONS)
      .toMatchObject([
        { item_id: 'second', audio_end_ms: 400 },
        { item_id: 'third', audio_end_ms: 0 },
      ]);
  });

  it('relays no audio of a reply that begins after the crisis verdict', async () => {
    const { client, model, listRequests } = await connectListeningPeers();
    sendServerEvent(model, { type: 'input_audio_buffer.committed', item_id: 'user' });
    const item = { id: 'user', role: 'user', text: DIALOGUES.en.crisisText, audioMs: 0 } as const;
    new FakeTranscription(item, (event) => sendServerEvent(model, event)).complete();
    await client.waitForEvent('blocked');

    startResponse(model);
    sendResponseAudio(model, ONE_SECOND_AUDIO);
    await vi.waitUntil(() => listRequests('response.cancel').length > 0, POLL_OPTIONS);
    model.close();
    await client.closed;

    expect(client.receivedAudioMs).toBe(0);
  });
});
