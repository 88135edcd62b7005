import { desc, isNull } from 'drizzle-orm';

import type { VoiceSession } from '@/domain/voiceSession';

import type { Queryable } from '../Database';
import { voiceSessions } from '../schema/voice';

/** Returns the sessions that have no journal entry, newest first. */
export function listUnsavedVoiceSessions({ client }: Queryable): Promise<VoiceSession[]> {
  return client
    .select()
    .from(voiceSessions)
    .where(isNull(voiceSessions.entryId))
    .orderBy(desc(voiceSessions.startedAt));
}
