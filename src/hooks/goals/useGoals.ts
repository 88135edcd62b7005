import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  COMPLETED_GOAL_PAGE_SIZE,
  countGoals,
  listActiveGoals,
  listCompletedGoals,
} from '@/database/repositories/goalRepository';
import { isGoalLimitReached, type Goal, type GoalListStatus } from '@/domain/goal';

import { useAccount } from '../useAccount';

/** The active goals are limited in number, so they load as a single page. */
export function useGoals(status: GoalListStatus): UseInfiniteQueryResult<Goal[]> {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: ['goals', status],
    queryFn: ({ pageParam }) =>
      status === 'active' ? listActiveGoals(database) : listCompletedGoals(database, pageParam),
    initialPageParam: undefined as Goal | undefined,
    getNextPageParam: (page) =>
      status === 'completed' ? page[COMPLETED_GOAL_PAGE_SIZE - 1] : undefined,
    select: ({ pages }) => pages.flat(),
    meta: { recordTypes: ['goal'] },
  });
}

export function useGoalCounts(): UseQueryResult<Record<GoalListStatus, number>> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['goalCounts'],
    queryFn: async () => ({
      active: await countGoals(database, 'active'),
      completed: await countGoals(database, 'completed'),
    }),
    meta: { recordTypes: ['goal'] },
  });
}

export function useIsGoalLimitReached(): boolean {
  return isGoalLimitReached(useGoalCounts().data?.active ?? 0);
}
