import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  collectChatEvents,
  createPurposeRequest,
  startAiTestApp,
  type AiTestApp,
} from './ai-test-support.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp({ AI_TIMEOUT_MS: '500' });
});
afterAll(() => server.close());

describe('model timeout', () => {
  it('fails a JSON reply that stalls', async () => {
    const request = createPurposeRequest({ vision: 'A workshop open to everyone. [fake:stall]' });

    const { body } = await server.user.agent.post('/ai/purpose').send(request).expect(504);

    expect(body.code).toBe('ai_timeout');
  });

  it('ends a stream that stalls with an error event', async () => {
    const events = await collectChatEvents(server, { message: '[fake:stall]' });

    expect(events.at(-1)).toMatchObject({ type: 'error', code: 'ai_timeout' });
  });

  it('releases no text while the classifier has no verdict', async () => {
    const events = await collectChatEvents(server, { message: '[fake:classifier-stall]' });

    expect(events).toMatchObject([{ type: 'error', code: 'ai_timeout' }]);
  });
});
