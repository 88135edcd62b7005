import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiSchemas } from '@/services/api/types';
import { requestAiConfig } from '@/services/coach/aiConsent';

import { useAccount } from '../useAccount';
import { useDeviceState } from '../useAppServices';

export function useAiConfig(): UseQueryResult<ApiSchemas['AiConfig']> {
  const { api } = useAccount();
  const isOnline = useDeviceState('isOnline');
  return useQuery({
    queryKey: ['aiConfig'],
    queryFn: () => requestAiConfig(api),
    enabled: isOnline,
    staleTime: 0,
  });
}
