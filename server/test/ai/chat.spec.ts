import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  collectChatEvents,
  createChatRequest,
  createContextWithEntry,
  createUniqueText,
  findModelRequests,
  joinDeltas,
  startAiTestApp,
  streamChatEvents,
  type AiTestApp,
} from './ai-test-support.js';

let server: AiTestApp;

beforeAll(async () => {
  server = await startAiTestApp();
});
afterAll(() => server.close());

describe('POST /ai/chat', () => {
  it('streams the reply in several deltas and ends with done', async () => {
    const events = await collectChatEvents(server);

    expect(events.filter(({ type }) => type === 'delta').length).toBeGreaterThan(1);
    expect(events.at(-1)).toEqual({ type: 'done' });
  });

  it('replies in the requested locale', async () => {
    const events = await collectChatEvents(server, { locale: 'es' });

    expect(joinDeltas(events)).toContain('¿qué notarías primero?');
  });

  it('turns markers into citations by context index', async () => {
    const events = await collectChatEvents(server, { message: 'Why am I putting off the class?' });

    expect(joinDeltas(events)).not.toMatch(/[[\]]/);
    expect(events.filter(({ type }) => type === 'citation')).toEqual([
      { type: 'citation', source: 'goal', index: 0 },
      { type: 'citation', source: 'entry', index: 1 },
    ]);
  });

  it.each([
    ['drop', 'ai_unavailable'],
    ['length', 'ai_invalid_output'],
  ])('ends the partial text with an error on the model fault "%s"', async (fault, code) => {
    const events = await collectChatEvents(server, { message: `Hello [fake:${fault}]` });

    expect(joinDeltas(events)).not.toBe('');
    expect(events.at(-1)).toMatchObject({ type: 'error', code });
  });

  it('reports an empty reply as invalid output', async () => {
    const events = await collectChatEvents(server, { message: '[fake:invalid]' });

    expect(events).toMatchObject([{ type: 'error', code: 'ai_invalid_output' }]);
  });

  it('aborts the model call when the client disconnects', async () => {
    const message = createUniqueText('[fake:stall]');
    const events = streamChatEvents(server, createChatRequest({ message }));
    await events.next();

    await events.return();

    await expect
      .poll(() => findModelRequests(server, 'chat', message)[0]?.isAborted, { timeout: 20_000 })
      .toBe(true);
  });

  it.each([
    ['a blank message', ' \n'],
    ['a message of 2,001 characters', 'a'.repeat(2001)],
  ])('rejects %s', async (_description, message) => {
    await server.user.agent.post('/ai/chat').send(createChatRequest({ message })).expect(400);
  });
});

describe('chat safety', () => {
  it.each([
    ['a crisis verdict', '[fake:crisis]', true],
    ['a harmful verdict', '[fake:block]', false],
    ['a vendor refusal', '[fake:refuse]', false],
  ])('sends only a blocked event on %s', async (_cause, message, crisis) => {
    expect(await collectChatEvents(server, { message })).toEqual([{ type: 'blocked', crisis }]);
  });

  it('ends with a blocked event when the content filter stops the reply', async () => {
    const events = await collectChatEvents(server, { message: '[fake:filter]' });

    expect(events.at(-1)).toEqual({ type: 'blocked', crisis: false });
  });

  it('answers a listed crisis phrase without the model', async () => {
    const message = createUniqueText('I want to kill myself.');

    const events = await collectChatEvents(server, { message });

    expect(events).toEqual([{ type: 'blocked', crisis: true }]);
    expect(JSON.stringify(server.fakeModel.requests)).not.toContain(message);
  });

  it('releases no text when the classifier fails', async () => {
    const events = await collectChatEvents(server, { message: '[fake:classifier-error]' });

    expect(events).toMatchObject([{ type: 'error', code: 'ai_unavailable' }]);
  });

  it('does not block on a crisis phrase in an old journal entry', async () => {
    const events = await collectChatEvents(server, {
      context: createContextWithEntry('I want to die.'),
    });

    expect(events.at(-1)).toEqual({ type: 'done' });
  });
});
