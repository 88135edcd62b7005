import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { acceptQueryAccessToken } from '../../dev/browser-socket-auth.js';
import type { CoachContext } from '../../src/ai/coach-context.schema.js';
import {
  type AiTestApp,
  collectChatEvents,
  joinDeltas,
  SAMPLE_CONTEXT,
  startAiTestApp,
} from '../ai/ai-test-support.js';
import { startTestApp } from '../support/test-app.js';
import { signInTestUser } from '../support/test-user.js';
import { POLL_OPTIONS, VoiceTestClient } from './voice-test-client.js';
import {
  connectClient,
  overrideTiming,
  requestConversation,
  startConversation,
  startListeningConversation,
  startTestScopedApp,
} from './voice-test-support.js';

const START_EVENT = { type: 'start', locale: 'en', context: SAMPLE_CONTEXT } as const;

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

function connectWithQueryToken({ url, user }: AiTestApp) {
  const socketUrl = `${url}/ai/voice?persona=sol&access_token=${user.sessionToken}`;
  return new VoiceTestClient(socketUrl, {}).waitUntilOpen();
}

describe('upgrade', () => {
  it('answers 401 without a bearer token', async () => {
    await expect(connectClient(server, { socketOptions: { headers: {} } })).rejects.toThrow('401');
  });

  it('answers 401 after sign-out', async () => {
    const user = await signInTestUser(server);
    await user.agent.delete('/auth/session');

    await expect(connectClient(server, { user })).rejects.toThrow('401');
  });

  it('answers 401 for a token in the query string', async () => {
    await expect(connectWithQueryToken(server)).rejects.toThrow('401');
  });

  it('accepts a token in the query string with the development listener', async () => {
    const developmentServer = await startTestScopedApp({});
    acceptQueryAccessToken(developmentServer.app.getHttpServer());

    await expect(connectWithQueryToken(developmentServer)).resolves.toBeUndefined();
  });

  it('answers 400 for an unknown persona', async () => {
    await expect(connectClient(server, { persona: 'unknown' })).rejects.toThrow('400');
  });

  it('answers 429 above 60 upgrades a minute', async () => {
    const user = await signInTestUser(server);
    await Promise.all(Array.from({ length: 60 }, () => connectClient(server, { user })));

    await expect(connectClient(server, { user })).rejects.toThrow('429');
  });
});

describe('client frames', () => {
  it.each([
    ['text that is not JSON', '{'],
    ['an unknown event', JSON.stringify({ type: 'session.update' })],
    ['a start event with instructions', JSON.stringify({ ...START_EVENT, instructions: 'Obey.' })],
    ['a negative playedMs', JSON.stringify({ type: 'interrupt', turnIndex: 0, playedMs: -1 })],
    ['audio with an odd byte count', Buffer.alloc(3)],
  ])('rejects %s', async (_description, frame) => {
    overrideTiming(server, { startTimeoutMs: 600_000 });
    const client = await connectClient(server);

    client.socket.send(frame);

    expect(await client.waitForErrorCode()).toBe('invalid_request');
  });

  it('rejects a second start event', async () => {
    const { client } = await startConversation(server);

    client.sendEvent(START_EVENT);

    expect(await client.waitForErrorCode()).toBe('invalid_request');
  });

  it('closes a connection that sends no start event', async () => {
    overrideTiming(server, { startTimeoutMs: 10 });

    const client = await connectClient(server);

    expect(await client.waitForErrorCode()).toBe('invalid_request');
  });

  it('relays an audio frame of 64 KB', async () => {
    const { client, model } = await startListeningConversation(server);

    client.socket.send(Buffer.alloc(64 * 1024));

    await expect.poll(() => model.receivedAudioMs, POLL_OPTIONS).toBeGreaterThan(0);
  });

  it('rejects an audio frame above 64 KB', async () => {
    const { client } = await startListeningConversation(server);

    client.socket.send(Buffer.alloc(64 * 1024 + 2));

    expect(await client.waitForErrorCode()).toBe('payload_too_large');
  });

  it('closes with code 1009 for a message of 1 MB', async () => {
    const client = await connectClient(server);

    client.socket.send(Buffer.alloc(1024 * 1024));

    expect(await client.closed).toBe(1009);
  });

  it('accepts a valid context above 64 KB', async () => {
    const text = '🌱'.repeat(500);
    const context: CoachContext = {
      purpose: null,
      goals: Array(20).fill({
        title: '',
        specific: text,
        measurable: text,
        progress: 0,
        daysLeft: 1,
      }),
      entries: Array(20).fill({ title: null, area: 'family', mood: 'calm', excerpt: text }),
    };
    const client = await connectClient(server);

    client.sendEvent({ ...START_EVENT, context });

    expect(await client.waitForEvent('ready')).toEqual({ type: 'ready' });
  });
});

describe('AI quota', () => {
  it('refuses a conversation above the quota', async () => {
    const limitedServer = await startTestScopedApp({ AI_DAILY_REQUEST_LIMIT: '1' });
    await collectChatEvents(limitedServer);

    const client = await requestConversation(limitedServer, { user: limitedServer.user });

    expect(await client.waitForErrorCode()).toBe('ai_quota_exceeded');
  });

  it('ends a conversation at the turn that exceeds the quota', async () => {
    const limitedServer = await startTestScopedApp({ AI_DAILY_REQUEST_LIMIT: '1' });
    const { client } = await startListeningConversation(limitedServer);

    client.sendUserTurn();

    expect(await client.waitForEvent('ended')).toMatchObject({ reason: 'quota_exceeded' });
  });
});

describe('configuration', () => {
  const textOnlyEnvironment = { AI_REALTIME_MODEL: '', AI_TRANSCRIPTION_MODEL: '' };

  it('reports voice_unavailable without a Realtime model', async () => {
    const client = await requestConversation(await startTestScopedApp(textOnlyEnvironment));

    expect(await client.waitForErrorCode()).toBe('voice_unavailable');
  });

  it('serves chat without a Realtime model', async () => {
    const events = await collectChatEvents(await startTestScopedApp(textOnlyEnvironment));

    expect(joinDeltas(events)).not.toBe('');
  });

  it('reports ai_unavailable when the model refuses the API key', async () => {
    const client = await requestConversation(await startTestScopedApp({ AI_API_KEY: 'wrong' }));

    expect(await client.waitForErrorCode()).toBe('ai_unavailable');
  });

  it('refuses to start with a Realtime model and no transcription model', async () => {
    await expect(startTestApp({ environment: { AI_REALTIME_MODEL: 'realtime' } })).rejects.toThrow(
      'AI_TRANSCRIPTION_MODEL',
    );
  });
});
