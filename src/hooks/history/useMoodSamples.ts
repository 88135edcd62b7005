import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMoodSamples } from '@/database/repositories/moodHistoryRepository';
import type { MoodSample } from '@/domain/moodHistory';

import { useAccount } from '../useAccount';

export function useMoodSamples(startDay: string, endDay: string): UseQueryResult<MoodSample[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['moodSamples', startDay, endDay],
    queryFn: () => listMoodSamples(database, startDay, endDay),
    meta: { recordTypes: ['entry'] },
  });
}
