import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiSchemas } from '@/services/api/types';

import { useAccount } from '../useAccount';
import { useDeviceState } from '../useAppServices';

const CONFIG_STALE_TIME_MS = 10 * 60_000;

export function useAiConfig(): UseQueryResult<ApiSchemas['AiConfig']> {
  const { api } = useAccount();
  const isOnline = useDeviceState('isOnline');
  return useQuery({
    queryKey: ['aiConfig'],
    queryFn: async () => (await api.http.get<ApiSchemas['AiConfig']>('/ai/config')).data,
    enabled: isOnline,
    staleTime: CONFIG_STALE_TIME_MS,
  });
}
