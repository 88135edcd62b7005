import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { aiConfig, type AiConfig } from '../../src/ai/ai.config.js';
import { runCheck } from '../../src/ai/check/endpoint-check.js';
import { createVoiceChecks } from '../../src/voice/voice-checks.js';
import { voiceConfig } from '../../src/voice/voice.config.js';
import { type AiTestApp, startAiTestApp } from '../ai/ai-test-support.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

function runVoiceChecks(overrides: Partial<AiConfig> = {}) {
  const config = { ...server.app.get<AiConfig>(aiConfig.KEY), ...overrides };
  return Promise.all(createVoiceChecks(config, server.app.get(voiceConfig.KEY)).map(runCheck));
}

describe('voice checks', () => {
  it('pass in both languages against a working endpoint', async () => {
    expect(await runVoiceChecks()).toMatchObject([{ passed: true }, { passed: true }]);
  });

  it('report the HTTP status of a refused connection', async () => {
    const [result] = await runVoiceChecks({ apiKey: 'wrong' });

    expect(result?.failure).toContain('401');
  });

  it('are left out without a Realtime model', async () => {
    expect(await runVoiceChecks({ realtimeModel: undefined })).toEqual([]);
  });
});
