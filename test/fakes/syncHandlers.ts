import type { ApiSchemas } from '@/services/api/types';

export function createPullResponse(
  overrides: Partial<ApiSchemas['PullResponse']> = {},
): ApiSchemas['PullResponse'] {
  return { records: [], tag: 'tag', remainingChangeCount: 0, ...overrides };
}

/** A server that accepts every record and has none to send. */
export function createSyncHandlers() {
  return {
    'GET /sync/pull': () => createPullResponse(),
    'POST /sync/push': ({ body }: { body: unknown }): ApiSchemas['PushResponse'] => ({
      results: (body as ApiSchemas['PushRequest']).records.map(() => 'accepted'),
      tag: 'tag',
      hasMore: false,
    }),
    'DELETE /me/data': (): ApiSchemas['DataDeletion'] => ({
      dataDeletedAt: Date.now(),
      serverTime: Date.now(),
    }),
    'DELETE /me': () => null,
  };
}
