import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { EncryptionService } from '../encryption/encryption.service.js';
import { ApiError } from '../errors/api-error.js';
import { assertDeletionIsKnown, SyncStateService } from '../sync/sync-state.service.js';
import type { DeletionQuery } from '../sync/sync.schemas.js';
import { PhotosRepository } from './photos.repository.js';

@Injectable()
export class PhotosService {
  constructor(
    private readonly database: Database,
    private readonly encryptionService: EncryptionService,
    private readonly photosRepository: PhotosRepository,
    private readonly syncStateService: SyncStateService,
  ) {}

  async savePhoto(userId: string, id: string, query: DeletionQuery, jpeg: Buffer): Promise<void> {
    const encryptedContent = this.encryptionService.encrypt(jpeg, getAssociatedData(userId, id));
    const photo = { userId, id, sizeBytes: jpeg.length, encryptedContent };

    await this.database.transaction(async (transaction) => {
      const state = await this.syncStateService.lockState(transaction, userId, query);
      // Without this check, a late upload would restore the bytes of a deleted photo.
      if (!(await this.photosRepository.hasPhotoRecord(transaction, userId, id))) {
        throw new ApiError('not_found', 'No photo record has this id. Push the record first.');
      }
      const freedBytes = await this.photosRepository.deletePhotos(transaction, userId, [id]);
      const addedBytes = photo.sizeBytes - freedBytes;
      if (this.syncStateService.exceedsQuota(state, addedBytes)) {
        throw new ApiError('storage_quota_exceeded', 'The photo exceeds STORAGE_QUOTA_MB.');
      }
      await this.photosRepository.insertPhoto(transaction, photo);
      const storedBytes = state.storedBytes + addedBytes;
      await this.syncStateService.saveState(transaction, { ...state, storedBytes });
    });
  }

  async readPhoto(userId: string, id: string, query: DeletionQuery): Promise<Buffer> {
    assertDeletionIsKnown(await this.syncStateService.getDataDeletedAt(userId), query);
    const photo = await this.photosRepository.findPhoto(userId, id);
    if (!photo) {
      throw new ApiError('not_found', 'No uploaded photo has this id.');
    }
    return this.encryptionService.decrypt(photo.encryptedContent, getAssociatedData(userId, id));
  }
}

function getAssociatedData(userId: string, id: string): string {
  return `photo:${userId}:${id}`;
}
