import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildCoachContext, type CoachContextWithIds } from '@/services/coach/coachContext';

import { useAccount } from '../useAccount';
import { useToday } from '../useClock';

export function useCoachContext(): UseQueryResult<CoachContextWithIds> {
  const { database } = useAccount();
  const today = useToday();
  return useQuery({
    queryKey: ['coachContext', today],
    queryFn: () => buildCoachContext(database),
    meta: { recordTypes: ['purpose', 'goal', 'entry'] },
  });
}
