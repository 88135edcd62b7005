import type { Database } from '@/database/Database';
import { deleteRecords, findRecord, saveRecords } from '@/database/records';
import { toEntryDate } from '@/domain/dates';
import type { Entry } from '@/domain/entry';
import type { VoiceSessionInput } from '@/domain/voiceSession';

export function insertVoiceSession(database: Database, session: VoiceSessionInput): Promise<void> {
  return database.runTransaction((transaction) =>
    saveRecords(transaction, 'voiceSession', [session]),
  );
}

/** Does nothing once the session was saved or discarded, so a late event cannot undo either. */
export function updateVoiceSession(database: Database, session: VoiceSessionInput): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const storedSession = await findRecord(transaction, 'voiceSession', session.id);
    if (storedSession?.entryId === null) await saveRecords(transaction, 'voiceSession', [session]);
  });
}

export function deleteVoiceSession(database: Database, { id }: VoiceSessionInput): Promise<void> {
  return database.runTransaction((transaction) => deleteRecords(transaction, 'voiceSession', [id]));
}

/** Creates the entry and links `session` to it, which queues both for sync. */
export function saveVoiceEntry(
  database: Database,
  session: VoiceSessionInput,
  content: Pick<Entry, 'id' | 'area' | 'mood' | 'title' | 'body'>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await saveRecords(transaction, 'entry', [
      {
        ...content,
        photoIds: [],
        source: 'voice',
        voiceSessionId: session.id,
        hiddenFromCoach: session.transcript.some(({ isBlocked }) => isBlocked),
        entryDate: toEntryDate(session.startedAt),
        createdAt: Date.now(),
      },
    ]);
    await saveRecords(transaction, 'voiceSession', [{ ...session, entryId: content.id }]);
  });
}
