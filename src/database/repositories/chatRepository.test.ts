import { createChatMessage, createChatThread } from '@test/factories';
import { createTestDatabase } from '@test/sqlite';

import { deleteRecords } from '../records';
import {
  addExchange,
  deleteOrphanedMessages,
  deleteThread,
  listMessages,
  listThreads,
} from './chatRepository';

const threadId = 'thread';
const exchange = { threadId, messageId: 'message', replyId: 'reply', text: 'Where\ndo I start?' };

function createThreadDatabase(messageTimes: number[]) {
  return createTestDatabase({
    chatThread: [createChatThread({ id: threadId })],
    chatMessage: messageTimes.map((createdAt, index) =>
      createChatMessage({ id: `stored-${index}`, threadId, createdAt }),
    ),
  });
}

function getIds(records: { id: string }[]) {
  return records.map(({ id }) => id);
}

describe('chat repository', () => {
  it('titles a new thread with its first message', async () => {
    const database = await createTestDatabase();
    await database.runTransaction((transaction) => addExchange(transaction, exchange));
    expect(await listThreads(database, 10)).toMatchObject([{ title: 'Where do I start?' }]);
  });

  it('appends after a message from a device whose clock is ahead', async () => {
    const database = await createThreadDatabase([Date.now() + 3_600_000]);
    await database.runTransaction((transaction) => addExchange(transaction, exchange));
    expect(getIds(await listMessages(database, threadId, 10))).toEqual([
      'reply',
      'message',
      'stored-0',
    ]);
  });

  it('pages messages with equal timestamps without a gap', async () => {
    const database = await createThreadDatabase([1, 1, 1]);
    const firstPage = await listMessages(database, threadId, 2);
    const secondPage = await listMessages(database, threadId, 2, firstPage.at(-1));
    expect(getIds([...firstPage, ...secondPage])).toEqual(['stored-2', 'stored-1', 'stored-0']);
  });

  it('pages threads by their latest message', async () => {
    const database = await createTestDatabase({
      chatThread: [
        createChatThread({ id: 'resumed', createdAt: 1 }),
        createChatThread({ id: 'idle', createdAt: 2 }),
      ],
      chatMessage: [
        createChatMessage({ threadId: 'resumed', createdAt: 4 }),
        createChatMessage({ threadId: 'idle', createdAt: 3 }),
      ],
    });
    const firstPage = await listThreads(database, 1);
    const secondPage = await listThreads(database, 10, firstPage[0]);
    expect([...firstPage, ...secondPage]).toMatchObject([
      { id: 'resumed', lastMessageAt: 4 },
      { id: 'idle', lastMessageAt: 3 },
    ]);
  });

  it('deletes the messages with their thread', async () => {
    const database = await createThreadDatabase([1, 2]);
    await database.runTransaction((transaction) => deleteThread(transaction, threadId));
    expect(await listMessages(database, threadId, 10)).toEqual([]);
  });

  it('deletes messages that outlived their thread', async () => {
    const database = await createThreadDatabase([1]);
    await database.runTransaction((transaction) =>
      deleteRecords(transaction, 'chatThread', [threadId]),
    );
    await database.runTransaction(deleteOrphanedMessages);
    expect(await listMessages(database, threadId, 10)).toEqual([]);
  });

  it('keeps messages whose thread has not been pulled yet', async () => {
    const database = await createTestDatabase({ chatMessage: [createChatMessage({ threadId })] });
    await database.runTransaction(deleteOrphanedMessages);
    expect(await listMessages(database, threadId, 10)).toHaveLength(1);
  });
});
