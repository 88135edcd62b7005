import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, lte, notInArray, sql } from 'drizzle-orm';
import { replyReports } from '../ai/reports/reply-reports.table.js';
import { users } from '../auth/users.table.js';
import type { Transaction } from '../database/database.js';
import { photos } from '../photos/photos.table.js';
import { syncRecords } from '../sync/sync-records.table.js';
import { syncStates } from '../sync/sync-states.table.js';

const USER_DATA_TABLES = [syncRecords, photos, syncStates, replyReports];

@Injectable()
export class AccountRepository {
  async saveDataDeletedAt(
    transaction: Transaction,
    userId: string,
    dataDeletedAt: number,
  ): Promise<void> {
    await transaction.update(users).set({ dataDeletedAt }).where(eq(users.id, userId));
  }

  async deleteAllData(transaction: Transaction, userId: string): Promise<void> {
    for (const table of USER_DATA_TABLES) {
      await transaction.delete(table).where(eq(table.userId, userId));
    }
  }

  /** Deletes the records last updated up to `time`, and their photos, and renews the epoch. */
  async deleteDataBefore(transaction: Transaction, userId: string, time: number): Promise<void> {
    const deletedRecords = await transaction
      .delete(syncRecords)
      .where(and(eq(syncRecords.userId, userId), lte(syncRecords.updatedAt, time)))
      .returning({ sizeBytes: syncRecords.sizeBytes });
    const remainingPhotoIds = transaction
      .select({ id: syncRecords.id })
      .from(syncRecords)
      .where(and(eq(syncRecords.userId, userId), eq(syncRecords.type, 'photo')));
    const deletedPhotos = await transaction
      .delete(photos)
      .where(and(eq(photos.userId, userId), notInArray(photos.id, remainingPhotoIds)))
      .returning({ sizeBytes: photos.sizeBytes });

    const freedBytes = [...deletedRecords, ...deletedPhotos].reduce(
      (total, row) => total + row.sizeBytes,
      0,
    );
    await transaction
      .update(syncStates)
      .set({ epoch: randomUUID(), storedBytes: sql`${syncStates.storedBytes} - ${freedBytes}` })
      .where(eq(syncStates.userId, userId));
  }
}
