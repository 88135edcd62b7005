import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DIALOGUES } from '../../dev/fake-realtime/dialogue.js';
import { type AiTestApp, startAiTestApp } from '../ai/ai-test-support.js';
import { POLL_OPTIONS } from './voice-test-client.js';
import {
  listHistoryRoles,
  overrideTiming,
  startListeningConversation,
} from './voice-test-support.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

describe.each([
  { marker: 'crisis', expectedEvent: { type: 'blocked', crisis: true } },
  { marker: 'block', expectedEvent: { type: 'blocked', crisis: false } },
  { marker: 'contentFilter', expectedEvent: { type: 'blocked', crisis: false } },
  { marker: 'classifierError', expectedEvent: { type: 'turn_failed' } },
  { marker: 'transcriptionError', expectedEvent: { type: 'turn_failed' } },
] as const)('a user turn with the fault $marker', ({ marker, expectedEvent }) => {
  async function sendRejectedTurn() {
    const { client, model } = await startListeningConversation(server, { markers: [marker] });
    client.sendUserTurn();
    const event = await client.waitForEvent(expectedEvent.type);
    await client.waitForEvent('listening');
    return { client, model, event };
  }

  it(`is reported as ${expectedEvent.type}`, async () => {
    const { event } = await sendRejectedTurn();

    expect(event).toEqual(expectedEvent);
  });

  it("has no reply in the client's transcript", async () => {
    const { client } = await sendRejectedTurn();
    await client.endConversation();

    expect(client.getTranscript().map(({ role }) => role)).toEqual(['coach', 'user']);
  });

  it("is deleted from the model's history together with its reply", async () => {
    const { model } = await sendRejectedTurn();

    await expect.poll(() => listHistoryRoles(model), POLL_OPTIONS).toEqual(['assistant']);
  });
});

describe('a crisis', () => {
  it('cancels the reply in progress and stops its audio', async () => {
    const { client, model } = await startListeningConversation(server, {
      markers: ['crisis', 'longReply'],
    });

    client.sendUserTurn();

    await expect
      .poll(() => model.responses[1]?.status?.reason, POLL_OPTIONS)
      .toBe('client_cancelled');
    await client.endConversation();
    expect(client.frameTypes.slice(-4)).toEqual(['blocked', 'listening', 'ended', 'summary']);
  });

  it('is left out of the summary of a conversation that continues', async () => {
    const { client } = await startListeningConversation(server, { markers: ['crisis'] });
    client.sendUserTurn();
    await client.waitForEvent('listening');
    client.sendUserTurn();
    await expect.poll(() => client.getTranscript(), POLL_OPTIONS).toHaveLength(4);

    const summary = await client.endConversation();

    expect(summary).toBe(DIALOGUES.en.exchanges[1]?.summaryText);
    expect(JSON.stringify(server.fakeModel.requests)).not.toContain(DIALOGUES.en.crisisText);
  });

  it('is reported when it is spoken just before the end', async () => {
    const { client } = await startListeningConversation(server, {
      locale: 'es',
      markers: ['crisis'],
    });
    await client.startUserTurn();

    await client.endConversation();

    expect(client.listEvents('blocked')).toEqual([{ type: 'blocked', crisis: true }]);
  });
});

describe('a failure of the model', () => {
  it('deletes a user turn whose transcript never arrives', async () => {
    const { client, model } = await startListeningConversation(server, {
      markers: ['noTranscript'],
    });
    overrideTiming(server, { modelTimeoutMs: 10 });

    client.sendUserTurn();
    await client.waitForEvent('turn_failed');

    await expect.poll(() => listHistoryRoles(model), POLL_OPTIONS).toEqual(['assistant']);
  });

  it('does not summarize a turn that has no verdict at the end', async () => {
    overrideTiming(server, { drainTimeoutMs: 10 });
    const { client } = await startListeningConversation(server, { markers: ['noTranscript'] });
    client.sendUserTurn();
    await client.playCoachTurn();

    expect(await client.endConversation()).toBeNull();
  });

  it('keeps the user turn when only the reply fails', async () => {
    const { client, model } = await startListeningConversation(server, { markers: ['replyError'] });

    client.sendUserTurn();
    await client.waitForEvent('turn_failed');

    await expect.poll(() => listHistoryRoles(model), POLL_OPTIONS).toEqual(['assistant', 'user']);
  });
});
