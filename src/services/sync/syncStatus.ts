import type { SyncState } from '@/stores/syncStore';

export type SyncStatus =
  | { kind: 'off'; reason: 'offline' | 'credential' | 'error' }
  | { kind: 'syncing'; pendingCount: number }
  | { kind: 'incomplete'; failedCount: number }
  | { kind: 'synced'; syncedAt: number };

/** Reduces the state to the one status that Settings shows. */
export function getSyncStatus(state: SyncState, isOnline: boolean): SyncStatus {
  if (!isOnline) return { kind: 'off', reason: 'offline' };
  if (!state.isCredentialActive) return { kind: 'off', reason: 'credential' };
  if (state.syncError !== null && !state.isSyncing) return { kind: 'off', reason: 'error' };

  const { records, photos } = state.queue;
  const pendingCount = records.pendingCount + photos.pendingCount;
  const failedCount = records.failedCount + photos.failedCount;
  if (failedCount > 0 && !state.isSyncing) return { kind: 'incomplete', failedCount };
  if (state.isSyncing || pendingCount > 0 || state.lastSyncedAt === null) {
    return { kind: 'syncing', pendingCount };
  }
  return { kind: 'synced', syncedAt: state.lastSyncedAt };
}
