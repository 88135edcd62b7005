import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { DIALOGUES } from '../../dev/fake-realtime/dialogue.js';
import { voiceLeases } from '../../src/voice/leases/voice-leases.table.js';
import { VoiceTiming } from '../../src/voice/voice-timing.js';
import { type AiTestApp, startAiTestApp } from '../ai/ai-test-support.js';
import { startTestApp } from '../support/test-app.js';
import { signInTestUser, type TestUser } from '../support/test-user.js';
import { POLL_OPTIONS, type VoiceTestClient } from './voice-test-client.js';
import {
  isModelConnected,
  overrideTiming,
  requestConversation,
  connectClient,
  startConversation,
  startListeningConversation,
} from './voice-test-support.js';

/** Long enough that a responsive peer answers one of three pings on a loaded machine. */
const HEARTBEAT_INTERVAL_MS = 300;

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

function listLeases({ userId }: TestUser) {
  return server.database.select().from(voiceLeases).where(eq(voiceLeases.userId, userId));
}

function startReplica(environment: Record<string, string> = {}) {
  return startTestApp({
    environment: { ...server.fakeModel.environment, ...environment },
    databaseUrl: server.databaseUrl,
  });
}

describe.each<[string, (client: VoiceTestClient) => void]>([
  ['ends the conversation', (client) => client.sendEvent({ type: 'end' })],
  ['closes the socket', (client) => client.socket.close()],
  ['loses the connection', (client) => client.socket.terminate()],
  ['sends an invalid frame', (client) => client.socket.send('{')],
])('when the client %s', (_description, exitConversation) => {
  it('closes both sockets', async () => {
    const { client, model } = await startConversation(server);

    exitConversation(client);
    await client.closed;

    await expect.poll(() => isModelConnected(server, model), POLL_OPTIONS).toBe(false);
  });

  it('releases the lease', async () => {
    const user = await signInTestUser(server);
    const { client } = await startConversation(server, { user });

    exitConversation(client);

    await expect.poll(() => listLeases(user), POLL_OPTIONS).toEqual([]);
  });
});

describe('connection failures', () => {
  it.each([
    { marker: 'drop', expectedCode: 'ai_unavailable' },
    { marker: 'silent', expectedCode: 'ai_timeout' },
  ] as const)(
    'reports $expectedCode for the model fault $marker',
    async ({ marker, expectedCode }) => {
      overrideTiming(server, { heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS });
      const { client } = await startListeningConversation(server, { markers: [marker] });
      client.sendUserTurn();
      await client.playCoachTurn();

      client.sendSpeech();

      expect(await client.waitForErrorCode()).toBe(expectedCode);
    },
  );

  it('reports ai_timeout when a reply stalls', async () => {
    overrideTiming(server, { modelTimeoutMs: 5_000 });
    const { client } = await startListeningConversation(server, { markers: ['stalledReply'] });

    client.sendUserTurn();

    expect(await client.waitForErrorCode()).toBe('ai_timeout');
  });

  it('keeps sending heartbeat events to an idle client', async () => {
    overrideTiming(server, { heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS });

    const { client } = await startListeningConversation(server);

    await expect.poll(() => client.listEvents('heartbeat').length, POLL_OPTIONS).toBeGreaterThan(5);
  });

  it('disconnects a client that answers no ping', async () => {
    overrideTiming(server, { heartbeatIntervalMs: 10, startTimeoutMs: 600_000 });

    const client = await connectClient(server, { socketOptions: { autoPong: false } });
    await client.closed;

    expect(client.listEvents('heartbeat')).toHaveLength(3);
  });
});

describe('time limit', () => {
  it('is 30 minutes, with the warning at 28', () => {
    expect(server.app.get(VoiceTiming)).toMatchObject({
      warningDelayMs: 1_680_000,
      maxDurationMs: 1_800_000,
    });
  });

  it('warns, then ends the conversation', async () => {
    overrideTiming(server, { warningDelayMs: 28, maxDurationMs: 300 });

    const client = await requestConversation(server);
    await client.closed;

    expect(client.listEvents('time_warning')).toMatchObject([{ remainingMs: 272 }]);
    expect(client.listEvents('ended')).toMatchObject([{ reason: 'time_limit' }]);
  });
});

describe('concurrent session limit', () => {
  it('admits two of four simultaneous sessions on two replicas', async () => {
    const replica = await startReplica();
    onTestFinished(() => replica.close());
    const user = await signInTestUser(server);

    const clients = await Promise.all(
      [server, replica, server, replica].map((target) => requestConversation(target, { user })),
    );

    await expect
      .poll(() => clients.flatMap(({ frameTypes }) => frameTypes.slice(0, 1)).sort(), POLL_OPTIONS)
      .toEqual(['error', 'error', 'ready', 'ready']);
  });

  it('refuses a third session with voice_session_limit', async () => {
    const user = await signInTestUser(server);
    await startConversation(server, { user });
    await startConversation(server, { user });

    const client = await requestConversation(server, { user });

    expect(await client.waitForErrorCode()).toBe('voice_session_limit');
  });

  it('replaces the expired leases of a crashed process', async () => {
    const user = await signInTestUser(server);
    const lease = { userId: user.userId, leaseId: randomUUID(), expiresAt: new Date(0) };
    await server.database
      .insert(voiceLeases)
      .values([0, 1].map((slotIndex) => ({ ...lease, slotIndex })));

    const client = await requestConversation(server, { user });

    expect(await client.waitForEvent('ready')).toEqual({ type: 'ready' });
  });

  it('renews the lease of a live session', async () => {
    overrideTiming(server, { leaseRenewalIntervalMs: 20 });
    const user = await signInTestUser(server);
    const getExpiryMs = async () => Number((await listLeases(user))[0]?.expiresAt);

    await startConversation(server, { user });

    const initialExpiryMs = await getExpiryMs();
    await expect.poll(getExpiryMs, POLL_OPTIONS).toBeGreaterThan(initialExpiryMs);
  });

  it('closes a session whose lease was replaced', async () => {
    overrideTiming(server, { leaseRenewalIntervalMs: 20 });
    const user = await signInTestUser(server);
    const { client } = await startConversation(server, { user });

    await server.database
      .update(voiceLeases)
      .set({ leaseId: randomUUID() })
      .where(eq(voiceLeases.userId, user.userId));

    expect(await client.waitForErrorCode()).toBe('voice_session_limit');
  });
});

describe('shutdown', () => {
  it('ends a live conversation with its summary', async () => {
    const replica = await startReplica();
    const client = await requestConversation(replica);
    await client.playCoachTurn();
    await client.startUserTurn();

    await replica.close();
    await client.closed;

    expect(client.listEvents('ended')).toMatchObject([{ reason: 'server_shutdown' }]);
    expect(client.listEvents('summary')).toMatchObject([
      { text: DIALOGUES.en.exchanges[0].summaryText },
    ]);
  });

  it('closes a conversation that has not drained within SHUTDOWN_TIMEOUT_MS', async () => {
    const replica = await startReplica({ SHUTDOWN_TIMEOUT_MS: '10' });
    const client = await requestConversation(replica, { markers: ['noTranscript'] });
    await client.playCoachTurn();
    await client.startUserTurn();

    await replica.close();
    await client.closed;

    expect(client.frameTypes.at(-1)).toBe('ended');
  });

  it('releases leases before the database pool closes', async () => {
    const replica = await startReplica();
    const user = await signInTestUser(server);
    const client = await requestConversation(replica, { user });
    await client.waitForEvent('ready');

    await replica.close();

    expect(await listLeases(user)).toEqual([]);
  });
});
