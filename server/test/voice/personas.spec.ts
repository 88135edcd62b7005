import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FAKE_API_KEY } from '../../dev/fake-model/fake-model-server.js';
import { synthesizeSpeech } from '../../dev/fake-realtime/speech-synthesizer.js';
import { aiConfig, type AiConfig } from '../../src/ai/ai.config.js';
import { type Persona, personaIdSchema, PERSONAS } from '../../src/voice/personas/personas.js';
import { type AiTestApp, startAiTestApp } from '../ai/ai-test-support.js';
import { startTestScopedApp } from './voice-test-support.js';

const WAV_HEADER_BYTES = 44;

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

function requestSample({ user }: AiTestApp, personaId = 'sol', locale = 'en') {
  return user.agent.get(`/ai/personas/${personaId}/sample`).query({ locale });
}

describe('personas', () => {
  it.each<[string, (persona: Persona) => string]>([
    ['voices', ({ voiceName }) => voiceName],
    ['English styles', ({ systemStyle }) => systemStyle.en],
    ['Spanish styles', ({ systemStyle }) => systemStyle.es],
  ])('have eight different %s', (_description, getValue) => {
    expect(new Set(Object.values(PERSONAS).map(getValue)).size).toBe(8);
  });
});

describe('GET /ai/personas/:id/sample', () => {
  it.each(personaIdSchema.options)('returns the spoken sample line of %s', async (personaId) => {
    const response = await requestSample(server, personaId, 'es').expect(200);

    const chunks = synthesizeSpeech(PERSONAS[personaId].sampleLine.es, 200);
    const expectedAudio = Buffer.concat(chunks.map(({ audio }) => audio));
    expect(response.body.length).toBe(WAV_HEADER_BYTES + expectedAudio.length);
  });

  it('returns a PCM16 mono WAV file at 24 kHz', async () => {
    const response = await requestSample(server).expect('Content-Type', 'audio/wav');

    const wav: Buffer = response.body;
    expect({
      chunkIds: wav.toString('ascii', 0, 4) + wav.toString('ascii', 8, 16),
      channelCount: wav.readUInt16LE(22),
      sampleRateHz: wav.readUInt32LE(24),
      bitDepth: wav.readUInt16LE(34),
      dataByteCount: wav.readUInt32LE(40),
    }).toEqual({
      chunkIds: 'RIFFWAVEfmt ',
      channelCount: 1,
      sampleRateHz: 24_000,
      bitDepth: 16,
      dataByteCount: wav.length - WAV_HEADER_BYTES,
    });
  });

  it('generates a sample once for concurrent and later requests', async () => {
    const newServer = await startTestScopedApp({});

    await Promise.all([requestSample(newServer).expect(200), requestSample(newServer).expect(200)]);
    await requestSample(newServer).expect(200);

    expect(newServer.fakeModel.realtime.connectionCount).toBe(1);
  });

  it('does not cache a failure', async () => {
    const newServer = await startTestScopedApp({ AI_API_KEY: 'wrong' });
    await requestSample(newServer).expect(502);
    newServer.app.get<AiConfig>(aiConfig.KEY).apiKey = FAKE_API_KEY;

    const response = await requestSample(newServer);

    expect(response.status).toBe(200);
  });

  it('applies the AI quota only to a sample that is not cached', async () => {
    const limitedServer = await startTestScopedApp({ AI_DAILY_REQUEST_LIMIT: '1' });
    await requestSample(limitedServer, 'sol');

    expect((await requestSample(limitedServer, 'sol')).status).toBe(200);
    expect((await requestSample(limitedServer, 'leo')).body.code).toBe('ai_quota_exceeded');
  });

  it('reports voice_unavailable without a Realtime model', async () => {
    const response = await requestSample(await startTestScopedApp({ AI_REALTIME_MODEL: '' }));

    expect(response.body.code).toBe('voice_unavailable');
  });

  it.each([
    { personaId: 'unknown', locale: 'en' },
    { personaId: 'sol', locale: 'fr' },
  ])('rejects persona $personaId with locale $locale', async ({ personaId, locale }) => {
    const response = await requestSample(server, personaId, locale);

    expect(response.body.code).toBe('invalid_request');
  });

  it('requires a bearer token', async () => {
    const response = await request(server.url).get('/ai/personas/sol/sample?locale=en');

    expect(response.status).toBe(401);
  });
});
