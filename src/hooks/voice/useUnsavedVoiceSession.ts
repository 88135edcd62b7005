import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listUnsavedVoiceSessions } from '@/database/repositories/voiceSessionRepository';
import type { VoiceSession } from '@/domain/voiceSession';

import { useAccount } from '../useAccount';

/** The newest finished conversation that was neither saved nor discarded. */
export function useUnsavedVoiceSession(): UseQueryResult<VoiceSession | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['unsavedVoiceSession'],
    queryFn: async () =>
      (await listUnsavedVoiceSessions(database)).find(({ endedAt }) => endedAt !== null) ?? null,
    meta: { recordTypes: ['voiceSession'] },
  });
}
