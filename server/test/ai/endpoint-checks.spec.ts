import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { aiConfig, type AiConfig } from '../../src/ai/ai.config.js';
import { runCheck } from '../../src/ai/check/endpoint-check.js';
import { createTextChecks } from '../../src/ai/check/text-checks.js';
import { ModelClient } from '../../src/ai/model/model.client.js';
import { startAiTestApp, type AiTestApp } from './ai-test-support.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

function runTextChecks(overrides: Partial<AiConfig> = {}) {
  const config = { ...server.app.get<AiConfig>(aiConfig.KEY), ...overrides };
  return Promise.all(createTextChecks(config, new ModelClient(config)).map(runCheck));
}

describe('endpoint checks', () => {
  it('all pass against a working endpoint', async () => {
    const results = await runTextChecks();

    expect(new Set(results.map(({ failure }) => failure))).toEqual(new Set([undefined]));
  });

  it("all fail with a wrong API key, and report the vendor's message", async () => {
    const results = await runTextChecks({ apiKey: 'wrong' });

    expect(results.filter(({ passed }) => passed)).toEqual([]);
    expect(results[0]?.failure).toContain('Incorrect API key');
  });
});
