import { describe, expect, it, onTestFinished } from 'vitest';
import { startAiTestApp } from './ai-test-support.js';

async function getAiConfig(environment: Record<string, string>) {
  const server = await startAiTestApp(environment);
  onTestFinished(() => server.close());
  const response = await server.user.agent.get('/ai/config').expect(200);
  return response.body;
}

describe('GET /ai/config', () => {
  it('returns the provider name and voice availability', async () => {
    expect(await getAiConfig({ AI_PROVIDER_NAME: 'Example AI' })).toEqual({
      providerName: 'Example AI',
      voiceAvailable: true,
    });
  });

  it("names the provider by the endpoint's host by default", async () => {
    expect(await getAiConfig({ AI_PROVIDER_NAME: '' })).toMatchObject({
      providerName: '127.0.0.1',
    });
  });

  it('reports voice as unavailable without a Realtime model', async () => {
    expect(await getAiConfig({ AI_REALTIME_MODEL: '' })).toMatchObject({ voiceAvailable: false });
  });
});
