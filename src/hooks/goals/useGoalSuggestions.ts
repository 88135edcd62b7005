import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { dismissOpenSuggestions, suggestGoals } from '@/services/goals/goalSuggestions';

import { useAiConfig } from '../coach/useAiConfig';
import { useCoachAvailability } from '../coach/useCoachAvailability';
import { useAccount } from '../useAccount';
import { useLocale } from '../useLocale';
import { useIsGoalLimitReached } from './useGoals';

type SuggestionState =
  | { status: 'loading' | 'limitReached' | 'unavailable' }
  | { status: 'failed'; error: Error }
  | { status: 'blocked'; isCrisis: boolean }
  | { status: 'ready'; goalIds: string[] };

interface GoalSuggestions {
  state: SuggestionState;
  canRequest: boolean;
  requestSuggestions: () => void;
}

/**
 * Requests suggestions as soon as the coach is available. Unmounting aborts the request and
 * dismisses the suggestions that were not accepted.
 */
export function useGoalSuggestions(): GoalSuggestions {
  const account = useAccount();
  const locale = useLocale();
  const mountId = useId();
  const availability = useCoachAvailability();
  const isLimitReached = useIsGoalLimitReached();
  // The configuration may name a new provider, which the stored consent does not cover.
  const isCheckingProvider = useAiConfig().isFetching;
  const canRequest = availability === 'available' && !isLimitReached;

  const { data, error, isFetching, isSuccess, refetch } = useQuery({
    queryKey: ['goalSuggestions', mountId],
    queryFn: ({ signal }) => suggestGoals(account, locale, signal),
    enabled: canRequest && !isCheckingProvider,
    gcTime: 0,
  });

  const { mutate: dismissSuggestions } = useMutation({
    mutationFn: () => account.database.runTransaction(dismissOpenSuggestions),
  });
  useEffect(() => () => dismissSuggestions(), [dismissSuggestions]);

  function getState(): SuggestionState {
    if (isFetching) return { status: 'loading' };
    if (isSuccess) {
      return data.blocked
        ? { status: 'blocked', isCrisis: data.crisis }
        : { status: 'ready', goalIds: data.goalIds };
    }
    if (isLimitReached) return { status: 'limitReached' };
    if (availability === 'loading') return { status: 'loading' };
    if (availability !== 'available') return { status: 'unavailable' };
    return error ? { status: 'failed', error } : { status: 'loading' };
  }

  return { state: getState(), canRequest, requestSuggestions: () => void refetch() };
}
