import { deleteOrphanedMessages, failPendingReplies } from '@/database/repositories/chatRepository';

import type { AccountStorage } from '../account/accountStorage';

export function recoverChat({ database }: Pick<AccountStorage, 'database'>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteOrphanedMessages(transaction);
    await failPendingReplies(transaction);
  });
}
