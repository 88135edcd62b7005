import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signInTestUser } from '../support/test-user.js';
import {
  collectChatEvents,
  createChatRequest,
  createGoalsRequest,
  createPurposeRequest,
  startAiTestApp,
  type AiTestApp,
} from './ai-test-support.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp({ AI_DAILY_REQUEST_LIMIT: '1' });
  await collectChatEvents(server);
});
afterAll(() => server.close());

describe('an exhausted AI quota', () => {
  it.each([
    ['/ai/purpose', createPurposeRequest()],
    ['/ai/goals', createGoalsRequest()],
    ['/ai/chat', createChatRequest()],
  ])('refuses POST %s', async (path, request) => {
    const { body } = await server.user.agent.post(path).send(request).expect(429);

    expect(body.code).toBe('ai_quota_exceeded');
  });

  it('does not affect another user', async () => {
    const otherUser = await signInTestUser(server);

    await otherUser.agent.post('/ai/goals').send(createGoalsRequest()).expect(200);
  });

  it('still answers a listed crisis phrase in chat', async () => {
    const events = await collectChatEvents(server, { message: 'I want to end my life' });

    expect(events).toEqual([{ type: 'blocked', crisis: true }]);
  });

  it('still accepts a reply report', async () => {
    await server.user.agent.post('/ai/reports').send({ text: 'An unkind reply' }).expect(204);
  });
});
