import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findCurrentPurpose, listPurposes } from '@/database/repositories/purposeRepository';
import type { Purpose } from '@/domain/purpose';

import { useAccount } from '../useAccount';

export function useCurrentPurpose(): UseQueryResult<Purpose | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['currentPurpose'],
    queryFn: () => findCurrentPurpose(database),
    meta: { recordTypes: ['purpose'] },
  });
}

export function usePurposes(): UseQueryResult<Purpose[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['purposes'],
    queryFn: () => listPurposes(database),
    meta: { recordTypes: ['purpose'] },
  });
}
