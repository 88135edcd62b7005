import { and, desc, eq, inArray, max, sql, type SQL } from 'drizzle-orm';

import { createThreadTitle, type ChatMessage } from '@/domain/chat';
import type { RecordInput } from '@/domain/records';

import type { Queryable, Transaction } from '../Database';
import { deleteRecords, findRecord, saveRecords } from '../records';
import { chatMessages, chatThreads } from '../schema/chat';
import { syncMetadata } from '../schema/sync';

export interface ThreadSummary {
  id: string;
  title: string;
  lastMessageAt: number;
}

export type ReplyContent = Pick<ChatMessage, 'text' | 'state' | 'blockReason' | 'sources'>;

export const PENDING_REPLY: ReplyContent = {
  text: '',
  state: 'sending',
  blockReason: null,
  sources: [],
};

/** Returns up to `limit` threads that follow `cursor`, most recently active first. */
export function listThreads(
  { client }: Queryable,
  limit: number,
  cursor?: ThreadSummary,
): Promise<ThreadSummary[]> {
  const { id, title, createdAt } = chatThreads;
  const newestMessageTime = client
    .select({ createdAt: max(chatMessages.createdAt) })
    .from(chatMessages)
    .where(eq(chatMessages.threadId, id));
  const lastMessageAt = sql<number>`coalesce(${newestMessageTime}, ${createdAt})`;
  return client
    .select({ id, title, lastMessageAt })
    .from(chatThreads)
    .where(cursor && sql`(${lastMessageAt}, ${id}) < (${cursor.lastMessageAt}, ${cursor.id})`)
    .orderBy(desc(lastMessageAt), desc(id))
    .limit(limit);
}

/** Returns up to `limit` messages that are older than `cursor`, newest first. */
export function listMessages(
  { client }: Queryable,
  threadId: string,
  limit: number,
  cursor?: Pick<ChatMessage, 'createdAt' | 'id'>,
): Promise<ChatMessage[]> {
  const { createdAt, id } = chatMessages;
  return client
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.threadId, threadId),
        cursor && sql`(${createdAt}, ${id}) < (${cursor.createdAt}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
}

/** Appends the person's message and a pending reply, and creates the thread if it is new. */
export async function addExchange(
  transaction: Transaction,
  {
    threadId,
    messageId,
    replyId,
    text,
  }: Record<'threadId' | 'messageId' | 'replyId' | 'text', string>,
): Promise<void> {
  const [lastMessage] = await listMessages(transaction, threadId, 1);
  // The last message may come from a device whose clock is ahead.
  const createdAt = Math.max(Date.now(), (lastMessage?.createdAt ?? 0) + 1);
  const thread = await findRecord(transaction, 'chatThread', threadId);
  // Saving an existing thread again lets it outlive an earlier deletion on another device.
  await saveRecords(transaction, 'chatThread', [
    thread ?? { id: threadId, title: createThreadTitle(text), createdAt },
  ]);
  const reply: RecordInput<'chatMessage'> = {
    ...PENDING_REPLY,
    id: replyId,
    threadId,
    role: 'assistant',
    createdAt: createdAt + 1,
  };
  await saveRecords(transaction, 'chatMessage', [
    { ...reply, id: messageId, role: 'user', text, state: 'done', createdAt },
    reply,
  ]);
}

/**
 * Replaces `reply` with a pending copy, whose text stays until new text arrives. The copy gets a new
 * id because `reply` may already be synced.
 */
export async function restartReply(
  transaction: Transaction,
  reply: ChatMessage,
  newReplyId: string,
): Promise<void> {
  await deleteRecords(transaction, 'chatMessage', [reply.id]);
  await saveRecords(transaction, 'chatMessage', [{ ...reply, id: newReplyId, state: 'sending' }]);
}

/** Keeps partial text in case the process is terminated. No query or sync is notified. */
export async function savePartialReply(
  { client }: Queryable,
  replyId: string,
  { text, sources }: ReplyContent,
): Promise<void> {
  await client.update(chatMessages).set({ text, sources }).where(eq(chatMessages.id, replyId));
}

/** Does nothing if the reply was deleted while it streamed. */
export async function finishReply(
  transaction: Transaction,
  replyId: string,
  { text, state, blockReason, sources }: ReplyContent,
): Promise<void> {
  const reply = await findRecord(transaction, 'chatMessage', replyId);
  if (reply)
    await saveRecords(transaction, 'chatMessage', [
      { ...reply, text, state, blockReason, sources },
    ]);
}

export async function failPendingReplies(transaction: Transaction): Promise<void> {
  const replies = await transaction.client
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.state, 'sending'));
  await saveRecords(
    transaction,
    'chatMessage',
    replies.map((reply) => ({ ...reply, state: 'error' })),
  );
}

export async function deleteThread(transaction: Transaction, threadId: string): Promise<void> {
  await deleteMessages(transaction, eq(chatMessages.threadId, threadId));
  await deleteRecords(transaction, 'chatThread', [threadId]);
}

/** Deletes messages that the device which deleted their thread had not yet received. */
export function deleteOrphanedMessages(transaction: Transaction): Promise<void> {
  const deletedThreadIds = transaction.client
    .select({ id: syncMetadata.recordId })
    .from(syncMetadata)
    .where(and(eq(syncMetadata.recordType, 'chatThread'), eq(syncMetadata.deleted, true)));
  return deleteMessages(transaction, inArray(chatMessages.threadId, deletedThreadIds));
}

async function deleteMessages(transaction: Transaction, condition: SQL): Promise<void> {
  const messages = await transaction.client
    .select({ id: chatMessages.id })
    .from(chatMessages)
    .where(condition);
  await deleteRecords(
    transaction,
    'chatMessage',
    messages.map(({ id }) => id),
  );
}
