import { createStore, type StoreApi } from 'zustand';

import type { QueueSummary } from '@/database/repositories/syncQueueRepository';
import type { PullProgress } from '@/services/sync/pullChanges';

export interface SyncState {
  /** The account's screens are mounted only while this is `ready`. */
  stage: 'initialSync' | 'erasing' | 'ready';
  isSyncing: boolean;
  isCredentialActive: boolean;
  /** Set during a pull of more than one page. */
  pullProgress: PullProgress | null;
  queue: QueueSummary;
  lastSyncedAt: number | null;
  /** Null unless the last attempt failed. */
  syncError: unknown;
  photoError: unknown;
}

export function createSyncStore(
  initialState: Pick<SyncState, 'stage' | 'queue' | 'lastSyncedAt'>,
): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    isSyncing: false,
    isCredentialActive: true,
    pullProgress: null,
    syncError: null,
    photoError: null,
    ...initialState,
  }));
}
