import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';

import type { RecordType } from '@/domain/records';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query runs again after a transaction changes one of these types. */
      recordTypes: RecordType[];
    };
    mutationMeta: {
      /** Set when the screen displays the error itself instead of the default toast. */
      showsOwnError: boolean;
    };
  }
}

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.showsOwnError) onMutationError(error);
      },
    }),
  });
}

export async function invalidateRecordQueries(
  queryClient: QueryClient,
  changedTypes: ReadonlySet<RecordType>,
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.recordTypes.some((type) => changedTypes.has(type)) ?? false;
  // Invalidation alone does not restart a first fetch, which may have read the previous rows.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
