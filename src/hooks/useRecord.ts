import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findRecord, findRecords } from '@/database/records';
import type { RecordByType, RecordType } from '@/domain/records';

import { useAccount } from './useAccount';

/** The data is null if the record does not exist. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): UseQueryResult<RecordByType[Type] | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['record', type, id],
    queryFn: () => findRecord(database, type, id),
    meta: { recordTypes: [type] },
  });
}

/** The data holds the records that exist, in the order of `ids`. */
export function useRecords<Type extends RecordType>(
  type: Type,
  ids: string[],
): UseQueryResult<RecordByType[Type][]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['records', type, ids],
    queryFn: async () => {
      const records = await findRecords(database, type, ids);
      return records.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
    },
    meta: { recordTypes: [type] },
  });
}
