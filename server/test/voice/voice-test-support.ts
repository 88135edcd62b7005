import { assert, onTestFinished } from 'vitest';
import type { ClientOptions } from 'ws';
import type { FakeRealtimeSession } from '../../dev/fake-realtime/fake-realtime-session.js';
import { VOICE_MARKERS, type VoiceMarkerName } from '../../dev/fake-realtime/voice-markers.js';
import type { Locale } from '../../src/ai/coach-context.schema.js';
import { VoiceTiming } from '../../src/voice/voice-timing.js';
import { type AiTestApp, createContextWithEntry, startAiTestApp } from '../ai/ai-test-support.js';
import type { TestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';
import { VoiceTestClient } from './voice-test-client.js';

interface ConnectOptions {
  /** The default is a new user. */
  user?: TestUser;
  persona?: string;
  socketOptions?: ClientOptions;
}

interface ConversationOptions extends ConnectOptions {
  locale?: Locale;
  markers?: VoiceMarkerName[];
}

/** Starts a server that closes when the current test finishes. */
export async function startTestScopedApp(environment: Record<string, string>) {
  const server = await startAiTestApp(environment);
  onTestFinished(() => server.close());
  return server;
}

export function overrideTiming(server: TestApp, overrides: Partial<VoiceTiming>) {
  const timing = server.app.get(VoiceTiming);
  const originalTiming = structuredClone(timing);
  Object.assign(timing, overrides);
  onTestFinished(() => void Object.assign(timing, originalTiming));
}

export async function connectClient(server: TestApp, options: ConnectOptions = {}) {
  const { headers } = options.user ?? (await signInTestUser(server));
  const url = `${server.url}/ai/voice?persona=${options.persona ?? 'sol'}`;
  const client = new VoiceTestClient(url, { headers, ...options.socketOptions });
  await client.waitUntilOpen();
  onTestFinished(() => client.socket.terminate());
  return client;
}

/** Connects and sends `start`, without waiting for the server's answer. */
export async function requestConversation(server: TestApp, options: ConversationOptions = {}) {
  const { locale = 'en', markers = [] } = options;
  const client = await connectClient(server, options);
  const excerpt = [client.id, ...markers.map((name) => VOICE_MARKERS[name])].join(' ');
  client.sendEvent({ type: 'start', locale, context: createContextWithEntry(excerpt) });
  return client;
}

/** Returns when the session is ready and the greeting has not been played. */
export async function startConversation(server: AiTestApp, options?: ConversationOptions) {
  const client = await requestConversation(server, options);
  await client.waitForEvent('ready');
  const model = [...server.fakeModel.realtime.sessions].find(({ settings }) =>
    settings.instructions.includes(client.id),
  );
  assert(model, `No fake Realtime session has client id ${client.id}`);
  return { client, model };
}

/** Returns when the greeting is over and the server is listening. */
export async function startListeningConversation(server: AiTestApp, options?: ConversationOptions) {
  const conversation = await startConversation(server, options);
  if (options?.markers?.includes('longReply')) await conversation.client.interruptCoachTurn(100);
  else await conversation.client.playCoachTurn();
  return conversation;
}

export function listHistoryRoles(model: FakeRealtimeSession) {
  return [...model.history.values()].map(({ role }) => role);
}

export function isModelConnected(server: AiTestApp, model: FakeRealtimeSession) {
  return server.fakeModel.realtime.sessions.has(model);
}
