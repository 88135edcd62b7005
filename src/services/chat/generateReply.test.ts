import { EventEmitter, once } from 'node:events';

import { findRecord } from '@/database/records';
import { addExchange, deleteThread } from '@/database/repositories/chatRepository';
import type { ChatMessage } from '@/domain/chat';
import { createChatMessage, createEntry, createGoal } from '@test/factories';
import { createChatStream } from '@test/fakes/chatStream';
import { createAiConfigHandler, createErrorResponse, createFakeNetwork } from '@test/fakes/network';
import { createTestDatabase } from '@test/sqlite';

import type { RecordSet } from '../../../dev/recordSet';
import { createApiClient, REQUEST_TIMEOUT_MS } from '../api/apiClient';
import type { ApiSchemas } from '../api/types';
import { saveAiConsent } from '../coach/aiConsent';
import { generateReply } from './generateReply';
import { recoverChat } from './recoverChat';

const threadId = 'thread';
const replyId = 'reply';
const DONE = { type: 'done' } as const;
const PARTIAL_DELTA = { type: 'delta', text: 'That counts' } as const;

/** Arranges a pending reply whose stream has sent `events` and is still open. */
async function arrangeReply(events: ApiSchemas['ChatEvent'][], records: RecordSet = {}) {
  const database = await createTestDatabase(records);
  await saveAiConsent(database, { granted: true, providerName: 'Test Provider' });
  await database.runTransaction((transaction) =>
    addExchange(transaction, { threadId, messageId: 'message', replyId, text: 'Hello' }),
  );
  const stream = createChatStream(events);
  const network = createFakeNetwork({
    ...createAiConfigHandler(),
    'POST /ai/chat': stream.handleRequest,
  });
  const abortController = new AbortController();
  const textEvents = new EventEmitter();
  const onText = (text: string) => textEvents.emit(text);
  return {
    database,
    stream,
    network,
    abortController,
    waitForText: (text: string) => once(textEvents, text),
    runReply: (previousContent?: ChatMessage) =>
      generateReply(
        { api: createApiClient(network), database },
        { replyId, previousContent, locale: 'es', signal: abortController.signal, onText },
      ),
    findReply: () => findRecord(database, 'chatMessage', replyId),
    getRequests: () => network.getRequestBodies('POST /ai/chat') as ApiSchemas['ChatRequest'][],
  };
}

function createExchange(index: number, reply: Partial<ChatMessage> = {}) {
  return [
    createChatMessage({ threadId, text: `Message ${index}`, createdAt: index * 2 }),
    createChatMessage({
      threadId,
      role: 'assistant',
      text: `Reply ${index}`,
      createdAt: index * 2 + 1,
      ...reply,
    }),
  ];
}

afterEach(() => jest.useRealTimers());

describe('a streamed reply', () => {
  it('is stored exactly when it arrives one byte a chunk', async () => {
    const text = '¿Qué tal, señora? 🌱';
    const { runReply, findReply } = await arrangeReply([{ type: 'delta', text }, DONE]);
    await runReply();
    expect(await findReply()).toMatchObject({ text, state: 'done' });
  });

  it('maps citations to records and drops an invalid index', async () => {
    const { runReply, findReply } = await arrangeReply(
      [
        { type: 'citation', source: 'goal', index: 0 },
        { type: 'citation', source: 'entry', index: 1 },
        { type: 'citation', source: 'entry', index: 0 },
        DONE,
      ],
      { entry: [createEntry({ id: 'walk' })], goal: [createGoal({ id: 'class' })] },
    );
    await runReply();
    expect((await findReply())?.sources).toEqual([
      { type: 'goal', id: 'class' },
      { type: 'entry', id: 'walk' },
    ]);
  });

  it('discards its text when it is blocked', async () => {
    const { runReply, findReply } = await arrangeReply([
      PARTIAL_DELTA,
      { type: 'blocked', crisis: false },
    ]);
    await runReply();
    expect(await findReply()).toMatchObject({ text: '', blockReason: 'refusal' });
  });

  it('keeps its partial text as an error when the stream is cut', async () => {
    const { runReply, findReply, stream } = await arrangeReply([PARTIAL_DELTA]);
    stream.close();
    await expect(runReply()).rejects.toMatchObject({ code: 'network_error' });
    expect(await findReply()).toMatchObject({ text: 'That counts', state: 'error' });
  });

  it('fails with the code of a refused request', async () => {
    const { runReply, network } = await arrangeReply([]);
    network.handlers['POST /ai/chat'] = () => createErrorResponse(429, 'ai_quota_exceeded');
    await expect(runReply()).rejects.toMatchObject({ code: 'ai_quota_exceeded' });
  });

  it('times out when the stream stalls', async () => {
    const { runReply, waitForText } = await arrangeReply([PARTIAL_DELTA]);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const result = runReply();
    await waitForText('That counts');
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });

  it('keeps its partial text without an error when it is stopped', async () => {
    const { runReply, findReply, waitForText, abortController } = await arrangeReply([
      PARTIAL_DELTA,
    ]);
    const result = runReply();
    await waitForText('That counts');
    abortController.abort();
    await result;
    expect(await findReply()).toMatchObject({ text: 'That counts', state: 'done' });
  });

  it('is recovered as an error with its partial text after process termination', async () => {
    const { runReply, findReply, waitForText, database, abortController } = await arrangeReply([
      PARTIAL_DELTA,
    ]);
    const result = runReply();
    await waitForText('That counts');
    await recoverChat({ database });
    expect(await findReply()).toMatchObject({ text: 'That counts', state: 'error' });
    abortController.abort();
    await result;
  });

  it('is not stored once its thread has been deleted', async () => {
    const { runReply, findReply, waitForText, database, stream } = await arrangeReply([
      PARTIAL_DELTA,
    ]);
    const result = runReply();
    await waitForText('That counts');
    await database.runTransaction((transaction) => deleteThread(transaction, threadId));
    stream.sendEvent(DONE);
    await result;
    expect(await findReply()).toBeNull();
  });
});

describe('an interrupted reply', () => {
  it('keeps its sources after process termination', async () => {
    const { runReply, findReply, database, abortController, waitForText } = await arrangeReply(
      [
        PARTIAL_DELTA,
        { type: 'citation', source: 'entry', index: 0 },
        { type: 'delta', text: '.' },
      ],
      { entry: [createEntry({ id: 'walk' })] },
    );
    const result = runReply();
    await waitForText('That counts.');
    await recoverChat({ database });
    expect((await findReply())?.sources).toEqual([{ type: 'entry', id: 'walk' }]);
    abortController.abort();
    await result;
  });
});

describe('a regenerated reply', () => {
  const previousReply = createChatMessage({ role: 'assistant', text: 'The first reply' });

  it('keeps the previous content when the server is unreachable', async () => {
    const { runReply, findReply, network } = await arrangeReply([]);
    network.handlers['POST /ai/chat'] = () => Promise.reject(new Error('Connection refused'));
    await expect(runReply(previousReply)).rejects.toMatchObject({ code: 'network_error' });
    expect(await findReply()).toMatchObject({ text: 'The first reply', state: 'done' });
  });

  it('replaces the previous content with new text', async () => {
    const { runReply, findReply } = await arrangeReply([PARTIAL_DELTA, DONE]);
    await runReply(previousReply);
    expect(await findReply()).toMatchObject({ text: 'That counts' });
  });

  it('replaces the previous content with a block', async () => {
    const { runReply, findReply } = await arrangeReply([{ type: 'blocked', crisis: true }]);
    await runReply(previousReply);
    expect(await findReply()).toMatchObject({ text: '', blockReason: 'crisis' });
  });
});

describe('the chat request', () => {
  it('is not sent without consent', async () => {
    const { runReply, getRequests, database } = await arrangeReply([DONE]);
    await saveAiConsent(database, { granted: false, providerName: '' });
    await expect(runReply()).rejects.toMatchObject({ code: 'consent_required' });
    expect(getRequests()).toEqual([]);
  });

  it('holds only the locale, context, history and message', async () => {
    const { runReply, getRequests } = await arrangeReply([DONE], {
      chatMessage: [...createExchange(0), createChatMessage({ threadId: 'other-thread' })],
    });
    await runReply();
    expect(getRequests()).toEqual([
      {
        locale: 'es',
        context: { purpose: null, goals: [], entries: [] },
        history: [
          { role: 'user', text: 'Message 0' },
          { role: 'assistant', text: 'Reply 0' },
        ],
        message: 'Hello',
      },
    ]);
  });

  it('holds the last 20 messages of a longer thread', async () => {
    const chatMessage = Array.from({ length: 15 }, (_, index) => createExchange(index)).flat();
    const { runReply, getRequests } = await arrangeReply([DONE], { chatMessage });
    await runReply();
    expect(getRequests()[0]?.history).toEqual(
      chatMessage.slice(-20).map(({ role, text }) => ({ role, text })),
    );
  });

  it.each<[string, Partial<ChatMessage>]>([
    ['was blocked', { text: '', blockReason: 'crisis' }],
    ['failed before the safety verdict', { text: '', state: 'error' }],
    ['drew on an entry that is now hidden', { sources: [{ type: 'entry', id: 'hidden' }] }],
    ['drew on an entry that is now deleted', { sources: [{ type: 'entry', id: 'deleted' }] }],
  ])('leaves out an exchange whose reply %s', async (_description, reply) => {
    const { runReply, getRequests } = await arrangeReply([DONE], {
      chatMessage: createExchange(0, reply),
      entry: [createEntry({ id: 'hidden', hiddenFromCoach: true })],
    });
    await runReply();
    expect(getRequests()[0]?.history).toEqual([]);
  });
});
