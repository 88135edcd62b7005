import { findRecord } from '@/database/records';
import { listPhotoUploads, saveUploadState } from '@/database/repositories/syncQueueRepository';
import type { SyncMetadata } from '@/database/schema/sync';
import { getPhotoFileName } from '@/domain/photo';

import type { ApiErrorCode } from '../api/ApiError';
import { hasErrorCode } from './hasErrorCode';
import { requestPhotoDownload, requestPhotoUpload } from './syncApi';
import type { SyncContext } from './syncContext';

const UPLOAD_WORKER_COUNT = 3;

/** The next photo would fail in the same way, so these errors end a worker. */
const WORKER_ERROR_CODES: ApiErrorCode[] = [
  'data_deleted',
  'network_error',
  'rate_limited',
  'service_unavailable',
  'storage_quota_exceeded',
  'unauthorized',
];

/** Moves photo files, independently of records, so that a slow photo delays no text. */
export class PhotoTransfer {
  private readonly activeDownloads = new Map<string, Promise<void>>();

  constructor(private readonly context: SyncContext) {}

  /** Uploads the pending and failed photos. Rejects with the first error once all have been tried. */
  async uploadFiles(onProgress: () => Promise<void>): Promise<void> {
    const { database } = this.context;
    const queue = await listPhotoUploads(database);
    const errors: unknown[] = [];

    const runWorker = async (): Promise<void> => {
      for (let upload = queue.shift(); upload; upload = queue.shift()) {
        try {
          await this.uploadFile(upload);
        } catch (error) {
          errors.push(error);
          await saveUploadState(database, upload, 'error');
          if (hasErrorCode(error, ...WORKER_ERROR_CODES)) return;
        }
        await onProgress();
      }
    };
    await Promise.all(Array.from({ length: UPLOAD_WORKER_COUNT }, runWorker));
    if (errors.length > 0) throw errors[0];
  }

  /** Returns the file's URI, after downloading it if necessary, or null if the server lacks it. */
  async ensurePhotoFile(photoId: string): Promise<string | null> {
    const { photoFiles } = this.context;
    const fileName = getPhotoFileName(photoId);
    const uri = await photoFiles.findUri(fileName);
    if (uri !== null) return uri;

    const download =
      this.activeDownloads.get(photoId) ??
      this.downloadFile(photoId).finally(() => this.activeDownloads.delete(photoId));
    this.activeDownloads.set(photoId, download);
    try {
      await download;
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    return photoFiles.findUri(fileName);
  }

  private async uploadFile(upload: SyncMetadata): Promise<void> {
    const { database, photoFiles } = this.context;
    const fileName = getPhotoFileName(upload.recordId);
    // An epoch change also queues the photos that this device never downloaded.
    const hasFile = (await photoFiles.findUri(fileName)) !== null;
    if (hasFile) {
      await requestPhotoUpload(this.context, upload.recordId, await photoFiles.readFile(fileName));
    }
    await saveUploadState(database, upload, hasFile ? 'synced' : null);
  }

  private async downloadFile(photoId: string): Promise<void> {
    const { database, photoFiles } = this.context;
    const bytes = await requestPhotoDownload(this.context, photoId);
    // The transaction keeps a deletion from committing between the check and the write.
    await database.runTransaction(async (transaction) => {
      if (await findRecord(transaction, 'photo', photoId)) {
        await photoFiles.writeFile(getPhotoFileName(photoId), bytes);
      }
    });
  }
}
