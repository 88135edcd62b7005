import { deleteRecords, saveRecords } from '@/database/records';
import { listUnsavedVoiceSessions } from '@/database/repositories/voiceSessionRepository';

import type { AccountStorage } from '../account/accountStorage';

/** Marks the sessions of a terminated process as failed, so that Home offers to save them. */
export function recoverVoiceSessions({
  database,
}: Pick<AccountStorage, 'database'>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const session of await listUnsavedVoiceSessions(transaction)) {
      if (session.transcript.length === 0) {
        await deleteRecords(transaction, 'voiceSession', [session.id]);
      } else if (session.endedAt === null) {
        await saveRecords(transaction, 'voiceSession', [
          { ...session, state: 'failed', endedAt: session.updatedAt },
        ]);
      }
    }
  });
}
