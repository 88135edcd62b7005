import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  ENTRY_PAGE_SIZE,
  listEntryPage,
  type EntryCursor,
} from '@/database/repositories/entryRepository';
import type { EntryFilter, EntrySummary } from '@/domain/entry';

import { useAccount } from '../useAccount';

export type EntriesQuery = UseInfiniteQueryResult<EntrySummary[]>;

/** The loaded pages of matching entries. The previous result stays while a new `filter` loads. */
export function useEntries(filter: EntryFilter): EntriesQuery {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: ['entries', filter],
    queryFn: ({ pageParam }) => listEntryPage(database, filter, pageParam),
    initialPageParam: undefined as EntryCursor | undefined,
    getNextPageParam: (page) => page[ENTRY_PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { recordTypes: ['entry'] },
  });
}

function flattenPages({ pages }: InfiniteData<EntrySummary[]>): EntrySummary[] {
  return pages.flat();
}
