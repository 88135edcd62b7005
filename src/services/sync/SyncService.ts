import type { StoreApi } from 'zustand';

import { getCheckpoint, updateCheckpoint } from '@/database/repositories/syncCheckpointRepository';
import { markAllPending } from '@/database/repositories/syncMetadataRepository';
import { summarizeQueue } from '@/database/repositories/syncQueueRepository';
import { createSerialQueue } from '@/database/serialQueue';
import type { SyncState } from '@/stores/syncStore';

import { eraseLocalData } from './eraseLocalData';
import { hasErrorCode } from './hasErrorCode';
import { PhotoTransfer } from './PhotoTransfer';
import { requestDataDeletion, requestLastDeletion } from './syncApi';
import type { SyncContext } from './syncContext';
import { syncRecords } from './syncRecords';

/** One sync can meet a deletion and then an epoch change. */
const MAX_RECOVERY_COUNT = 2;

export type ErasureOrigin = 'thisDevice' | 'server';

export interface SyncCallbacks {
  isCredentialActive: () => Promise<boolean>;
  /** Must discard every cached copy of the erased content. */
  onErased: (origin: ErasureOrigin) => Promise<void>;
}

/** Syncs and deletes one account's data. `SyncScheduler` decides when it runs. */
export class SyncService {
  readonly photos: PhotoTransfer;
  /** A deletion must not overlap a sync, which would store records after the erasure. */
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly context: SyncContext,
    readonly store: StoreApi<SyncState>,
    private readonly callbacks: SyncCallbacks,
  ) {
    this.photos = new PhotoTransfer(context);
  }

  syncRecords(): Promise<void> {
    return this.enqueue(async () => {
      const isCredentialActive = await this.callbacks.isCredentialActive();
      this.store.setState({ isCredentialActive, isSyncing: isCredentialActive });
      if (!isCredentialActive) return;
      try {
        await this.syncWithRecovery();
        await this.refreshStatus();
        this.store.setState({ stage: 'ready', syncError: null });
      } catch (error) {
        this.store.setState({ syncError: error });
        throw error;
      } finally {
        this.store.setState({ isSyncing: false, pullProgress: null });
      }
    });
  }

  async uploadPhotos(): Promise<void> {
    if (!this.store.getState().isCredentialActive) return;
    try {
      await this.photos.uploadFiles(() => this.refreshStatus());
      this.store.setState({ photoError: null });
    } catch (error) {
      this.store.setState({ photoError: error });
      await this.refreshStatus();
      throw error;
    }
  }

  /**
   * Deletes the data on the server, then on this device. Nothing is erased unless the server
   * confirms. `afterErasure` runs before the app's screens return.
   */
  deleteAllData(afterErasure?: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      const { dataDeletedAt } = await requestDataDeletion(this.context);
      try {
        await this.eraseData('thisDevice', dataDeletedAt, Number.MAX_SAFE_INTEGER);
        await updateCheckpoint(this.context.database, { lastSyncedAt: Date.now() });
        await this.refreshStatus();
        await afterErasure?.();
      } finally {
        this.store.setState({ stage: 'ready', syncError: null });
      }
    });
  }

  async refreshStatus(): Promise<void> {
    const { database } = this.context;
    const { lastSyncedAt } = await getCheckpoint(database);
    this.store.setState({ lastSyncedAt, queue: await summarizeQueue(database) });
  }

  private async syncWithRecovery(recoveryCount = 0): Promise<void> {
    try {
      await syncRecords(this.context, {
        onPullProgress: (pullProgress) => this.store.setState({ pullProgress }),
        onPagePushed: () => this.refreshStatus(),
      });
    } catch (error) {
      if (recoveryCount === MAX_RECOVERY_COUNT) throw error;
      if (hasErrorCode(error, 'data_deleted')) await this.applyLatestDeletion();
      else if (hasErrorCode(error, 'sync_epoch_changed')) await this.queueFullSync();
      else throw error;
      await this.syncWithRecovery(recoveryCount + 1);
    }
  }

  private queueFullSync(): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await markAllPending(transaction);
      await updateCheckpoint(transaction, { tag: null });
    });
  }

  /** The device and the server know of different deletions. The later one applies to both. */
  private async applyLatestDeletion(): Promise<void> {
    const knownDeletedAt = (await getCheckpoint(this.context.database)).dataDeletedAt ?? 0;
    const { dataDeletedAt, serverTime } = await requestLastDeletion(this.context);
    const serverDeletedAt = dataDeletedAt ?? 0;

    if (knownDeletedAt > serverDeletedAt) {
      // The server's database was restored to a state before the deletion.
      await requestDataDeletion(this.context, knownDeletedAt);
    } else if (knownDeletedAt < serverDeletedAt) {
      const clockOffset = Date.now() - serverTime;
      try {
        await this.eraseData('server', dataDeletedAt, serverDeletedAt + clockOffset);
      } finally {
        this.store.setState({ stage: 'initialSync' });
      }
    }
  }

  private async eraseData(
    origin: ErasureOrigin,
    dataDeletedAt: number | null,
    cutoff: number,
  ): Promise<void> {
    this.store.setState({ stage: 'erasing' });
    await eraseLocalData(this.context, cutoff);
    await this.callbacks.onErased(origin);
    // Saved last: after an interruption the server refuses the device again and the erasure repeats.
    await updateCheckpoint(this.context.database, { dataDeletedAt });
  }
}
