import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import { syncRecords } from '../sync/sync-records.table.js';
import { photos, type PhotoRow } from './photos.table.js';

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  async findPhoto(userId: string, id: string): Promise<PhotoRow | undefined> {
    const [photo] = await this.database
      .select()
      .from(photos)
      .where(and(eq(photos.userId, userId), eq(photos.id, id)));
    return photo;
  }

  async hasPhotoRecord(transaction: Transaction, userId: string, id: string): Promise<boolean> {
    const recordCount = await transaction.$count(
      syncRecords,
      and(
        eq(syncRecords.userId, userId),
        eq(syncRecords.type, 'photo'),
        eq(syncRecords.id, id),
        isNotNull(syncRecords.encryptedPayload),
      ),
    );
    return recordCount > 0;
  }

  async insertPhoto(transaction: Transaction, photo: PhotoRow): Promise<void> {
    await transaction.insert(photos).values(photo);
  }

  /** Returns the number of bytes freed. */
  async deletePhotos(transaction: Transaction, userId: string, ids: string[]): Promise<number> {
    const deletedPhotos = await transaction
      .delete(photos)
      .where(and(eq(photos.userId, userId), inArray(photos.id, ids)))
      .returning({ sizeBytes: photos.sizeBytes });
    return deletedPhotos.reduce((total, photo) => total + photo.sizeBytes, 0);
  }
}
