import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DIALOGUES } from '../../dev/fake-realtime/dialogue.js';
import { PERSONAS } from '../../src/voice/personas/personas.js';
import { type AiTestApp, SAMPLE_CONTEXT, startAiTestApp } from '../ai/ai-test-support.js';
import { POLL_OPTIONS } from './voice-test-client.js';
import {
  listHistoryRoles,
  startConversation,
  startListeningConversation,
  startTestScopedApp,
} from './voice-test-support.js';

const [FIRST_EXCHANGE] = DIALOGUES.en.exchanges;

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

describe('session settings', () => {
  it('opens with a greeting that refers to the purpose', async () => {
    const { client } = await startListeningConversation(server);

    expect(client.getTranscript()[0]?.text).toContain(SAMPLE_CONTEXT.purpose?.statement);
  });

  it('uses the voice and style of the requested persona', async () => {
    const { model } = await startConversation(server, { persona: 'vera', locale: 'es' });

    expect(model.settings.audio.output.voice).toBe(PERSONAS.vera.voiceName);
    expect(model.settings.instructions).toContain(PERSONAS.vera.systemStyle.es);
  });

  it('names Spanish in the instructions and the transcription settings', async () => {
    const { model } = await startConversation(server, { locale: 'es' });

    expect(model.settings.instructions).toContain('Respond in Spanish');
    expect(model.settings.audio.input.transcription).toMatchObject({ languages: ['es'] });
  });

  it('applies the optional Realtime variables', async () => {
    const configuredServer = await startTestScopedApp({
      AI_REALTIME_REASONING_EFFORT: 'low',
      AI_REALTIME_TURN_DETECTION: 'server_vad',
      AI_TRANSCRIPTION_LANGUAGE_PARAMETER: 'language',
    });

    const { model } = await startConversation(configuredServer);

    expect(model.settings).toMatchObject({
      reasoning: { effort: 'low' },
      audio: {
        input: { transcription: { language: 'en' }, turn_detection: { type: 'server_vad' } },
      },
    });
  });
});

describe('turn-taking', () => {
  it('sends the events of an exchange in protocol order', async () => {
    const { client } = await startListeningConversation(server);

    client.sendUserTurn();
    await client.playCoachTurn();
    await client.endConversation();

    const coachTurn = ['speaking', 'audio', 'audio_end', 'listening'];
    expect(client.frameTypes).toEqual([
      'ready',
      ...coachTurn,
      'thinking',
      ...coachTurn,
      'ended',
      'summary',
    ]);
  });

  it('relays all audio of a coach turn', async () => {
    const { client, model } = await startListeningConversation(server);

    expect(client.receivedAudioMs).toBe(model.responses[0]?.item.audioMs);
  });

  it('ignores microphone audio during a 20-second coach turn', async () => {
    const { client, model } = await startConversation(server, { markers: ['longReply'] });
    await client.waitForEvent('speaking');

    client.sendUserTurn();
    await client.playCoachTurn();

    expect(client.receivedAudioMs).toBeGreaterThanOrEqual(20_000);
    expect(model.receivedAudioMs).toBe(0);
  });

  it('ignores microphone audio until the current coach turn is played', async () => {
    const { client, model } = await startConversation(server);
    const { turnIndex } = await client.waitForEvent('audio_end');

    client.sendEvent({ type: 'played', turnIndex: turnIndex + 1 });
    client.sendUserTurn();
    client.sendEvent({ type: 'played', turnIndex });
    client.sendSilence(100);

    await expect.poll(() => model.receivedAudioMs, POLL_OPTIONS).toBe(100);
  });

  it('keeps one user turn across a one-second pause', async () => {
    const { client, model } = await startListeningConversation(server);

    client.sendSpeech();
    client.sendSilence(1_000);
    client.sendUserTurn();
    await client.playCoachTurn();

    expect(listHistoryRoles(model)).toEqual(['assistant', 'user', 'assistant']);
  });

  it('drops a pending reply when the user continues before the coach speaks', async () => {
    const { client } = await startListeningConversation(server, { markers: ['stalledReply'] });
    client.sendUserTurn();
    await client.waitForEvent('thinking');

    client.sendUserTurn();
    await client.waitForEvent('listening');
    await client.playCoachTurn();

    expect(client.getTranscript().map(({ role }) => role)).toEqual([
      'coach',
      'user',
      'user',
      'coach',
    ]);
  });

  it('answers a turn that the user ends by muting', async () => {
    const { client } = await startListeningConversation(server);
    await client.startUserTurn();

    client.sendEvent({ type: 'mute' });
    await client.playCoachTurn();

    expect(client.getTranscript().at(-1)?.text).toBe(FIRST_EXCHANGE.coachText);
  });

  it('sends the model no audio for a mute between turns', async () => {
    const { client, model } = await startListeningConversation(server);

    client.sendEvent({ type: 'mute' });
    client.sendSilence(100);

    await expect.poll(() => model.receivedAudioMs, POLL_OPTIONS).toBe(100);
  });
});

describe('interruption', () => {
  it('cancels a reply that is still being generated', async () => {
    const { client, model } = await startConversation(server, { markers: ['longReply'] });

    await client.interruptCoachTurn(100);

    await expect
      .poll(() => model.responses[0]?.status?.reason, POLL_OPTIONS)
      .toBe('client_cancelled');
  });

  it("truncates the model's item to the played audio", async () => {
    const { client, model } = await startConversation(server);
    await client.waitForEvent('audio_end');

    await client.interruptCoachTurn(1_000.5);

    await expect.poll(() => model.responses[0]?.item.audioMs, POLL_OPTIONS).toBe(1_000);
  });

  it('shortens the transcript to the played words', async () => {
    const { client } = await startConversation(server);
    await client.waitForEvent('audio_end');

    await client.interruptCoachTurn(500);

    expect(client.getTranscript()).toEqual([{ role: 'coach', text: 'Hi, I’m Sol…' }]);
  });

  it('sends no invalid request when playedMs exceeds the audio', async () => {
    const { client, model } = await startConversation(server);
    const { turnIndex } = await client.waitForEvent('audio_end');

    client.sendEvent({ type: 'interrupt', turnIndex, playedMs: 600_000 });
    await client.startUserTurn();

    expect(model.errorCodes).toEqual([]);
  });
});

describe('transcript', () => {
  it('sends the whole text so far in each partial event', async () => {
    const { client } = await startListeningConversation(server);

    const texts = client.listEvents('partial').map(({ text }) => text);
    expect(texts.slice(0, 3)).toEqual(['Hi,', 'Hi, I’m', 'Hi, I’m Sol,']);
  });

  it('indexes a late user transcript before the reply to it', async () => {
    const { client } = await startListeningConversation(server, { markers: ['lateTranscript'] });

    client.sendUserTurn();
    await client.playCoachTurn();
    await client.endConversation();

    expect(client.listEvents('final')).toMatchObject([
      { role: 'coach', turnIndex: 0 },
      { role: 'coach', turnIndex: 2 },
      { role: 'user', turnIndex: 1 },
    ]);
  });

  it('includes speech that was in progress at the end', async () => {
    const { client } = await startListeningConversation(server);
    await client.startUserTurn();

    await client.endConversation();

    expect(client.getTranscript().at(-1)).toEqual({ role: 'user', text: FIRST_EXCHANGE.userText });
  });
});

describe('summary', () => {
  it.each(['en', 'es'] as const)('has the language of the transcript: %s', async (locale) => {
    const { client } = await startListeningConversation(server, { locale });
    client.sendUserTurn();
    await client.playCoachTurn();

    const summary = await client.endConversation();

    const [{ userText, coachText, summaryText }] = DIALOGUES[locale].exchanges;
    expect(client.getTranscript().slice(1)).toMatchObject([
      { text: userText },
      { text: coachText },
    ]);
    expect(summary).toBe(summaryText);
  });

  it('is null when the user said nothing', async () => {
    const { client } = await startListeningConversation(server);

    expect(await client.endConversation()).toBeNull();
  });

  it('is null when the text model fails', async () => {
    const { client } = await startListeningConversation(server, { markers: ['summaryError'] });
    client.sendUserTurn();
    await client.playCoachTurn();

    expect(await client.endConversation()).toBeNull();
  });
});
