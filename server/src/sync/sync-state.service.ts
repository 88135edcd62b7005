import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { users } from '../auth/users.table.js';
import { Database, type Transaction } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { syncStates, type SyncState } from './sync-states.table.js';
import { syncConfig, type SyncConfig } from './sync.config.js';
import type { DeletionQuery } from './sync.schemas.js';

@Injectable()
export class SyncStateService {
  constructor(
    private readonly database: Database,
    @Inject(syncConfig.KEY) private readonly config: SyncConfig,
  ) {}

  /**
   * Serializes access to one user's data across replicas until `transaction` ends, and returns the
   * user's `dataDeletedAt`. Changes therefore commit in the order of their change numbers.
   */
  async lockUser(transaction: Transaction, userId: string): Promise<number | null> {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    return user?.dataDeletedAt ?? null;
  }

  /** Locks the user and returns their state. Throws `data_deleted` for a stale device. */
  async lockState(
    transaction: Transaction,
    userId: string,
    query: DeletionQuery,
  ): Promise<SyncState> {
    assertDeletionIsKnown(await this.lockUser(transaction, userId), query);
    const [state] = await transaction
      .select()
      .from(syncStates)
      .where(eq(syncStates.userId, userId));
    if (state) {
      return state;
    }
    const initialState = { userId, epoch: randomUUID(), lastChangeNumber: 0, storedBytes: 0 };
    await transaction.insert(syncStates).values(initialState);
    return initialState;
  }

  async saveState(transaction: Transaction, { userId, ...values }: SyncState): Promise<void> {
    await transaction.update(syncStates).set(values).where(eq(syncStates.userId, userId));
  }

  async getDataDeletedAt(userId: string): Promise<number | null> {
    const [user] = await this.database.select().from(users).where(eq(users.id, userId));
    return user?.dataDeletedAt ?? null;
  }

  /** A write that frees storage never exceeds the quota, so a full account can still delete. */
  exceedsQuota(state: SyncState, addedBytes: number): boolean {
    return addedBytes > 0 && state.storedBytes + addedBytes > this.config.storageQuotaBytes;
  }
}

export function assertDeletionIsKnown(dataDeletedAt: number | null, query: DeletionQuery): void {
  if ((query.dataDeletedAt ?? null) !== dataDeletedAt) {
    throw new ApiError('data_deleted', 'dataDeletedAt differs from the value at GET /me/data.');
  }
}
