import type { Database } from '@/database/Database';
import type { PlatformServices } from '@/platform/PlatformServices';

import { RetryingTask } from './RetryingTask';
import type { SyncService } from './SyncService';

const WRITE_DEBOUNCE_MS = 1000;
/** Brings changes to a device that stays open while another one is in use. */
const POLL_INTERVAL_MS = 60_000;

/** Syncs after a write, on foreground, on reconnect and periodically. */
export class SyncScheduler {
  private readonly recordTask: RetryingTask;
  private readonly photoTask: RetryingTask;
  private isEnabled = false;

  constructor(private readonly service: SyncService) {
    this.photoTask = new RetryingTask(() => service.uploadPhotos());
    this.recordTask = new RetryingTask(async () => {
      await service.syncRecords();
      if (service.store.getState().queue.photos.pendingCount > 0) this.photoTask.scheduleRun(0);
    }, POLL_INTERVAL_MS);
  }

  /** Returns a function that stops the scheduler. */
  startTriggers(
    database: Database,
    { connectivity, lifecycle }: Pick<PlatformServices, 'connectivity' | 'lifecycle'>,
  ): () => void {
    const unsubscribeFunctions = [
      connectivity.subscribe((isOnline) => this.setEnabled(isOnline)),
      database.subscribe(() => void this.schedulePush(WRITE_DEBOUNCE_MS)),
      lifecycle.subscribe((state) => {
        if (state === 'active') this.syncNow();
        if (state === 'background') void this.schedulePush(0);
      }),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.setEnabled(false);
    };
  }

  /** Also retries the failed photos. */
  syncNow(): void {
    this.recordTask.scheduleRun(0);
    if (this.service.store.getState().queue.photos.failedCount > 0) this.photoTask.scheduleRun(0);
  }

  private setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.recordTask.setEnabled(isEnabled);
    this.photoTask.setEnabled(isEnabled);
    if (isEnabled) this.syncNow();
  }

  /** A pull also changes the database, but it leaves nothing pending and so schedules no sync. */
  private async schedulePush(delayMs: number): Promise<void> {
    await this.service.refreshStatus();
    const { pendingCount } = this.service.store.getState().queue.records;
    if (pendingCount > 0) this.recordTask.scheduleRun(delayMs);
  }
}
