import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.js';
import { PhotosRepository } from '../photos/photos.repository.js';
import { getRecordKey, RecordCodecService, type EncodedRecord } from './record-codec.service.js';
import { SyncRecordsRepository, type RecordSummary } from './sync-records.repository.js';
import type { SyncRecordRow } from './sync-records.table.js';
import { SyncStateService } from './sync-state.service.js';
import type { SyncState } from './sync-states.table.js';
import type { PushRequest, PushResult } from './sync.schemas.js';
import { includesVersion } from './version-vector.js';

const MAX_RECORD_BYTES = 1024 * 1024;

/** The uncommitted effect of one push. Both maps are keyed by `getRecordKey`. */
interface WriteBatch {
  state: SyncState;
  storedRecords: Map<string, RecordSummary>;
  changedRows: Map<string, SyncRecordRow>;
}

@Injectable()
export class RecordWriterService {
  constructor(
    private readonly photosRepository: PhotosRepository,
    private readonly recordCodecService: RecordCodecService,
    private readonly recordsRepository: SyncRecordsRepository,
    private readonly syncStateService: SyncStateService,
  ) {}

  /** Writes each record whose version includes the stored one. The caller has locked `state`. */
  async writeRecords(
    transaction: Transaction,
    state: SyncState,
    records: PushRequest['records'],
  ): Promise<{ results: PushResult[]; lastChangeNumber: number }> {
    const { userId } = state;
    const ids = records.flatMap((record) => record?.id ?? []);
    const summaries = await this.recordsRepository.findSummaries(transaction, userId, ids);
    const batch: WriteBatch = {
      state: { ...state },
      storedRecords: new Map(summaries.map((summary) => [getRecordKey(summary), summary])),
      changedRows: new Map(),
    };

    const results = records.map((record) => {
      const encodedRecord = record && this.recordCodecService.encodeRecord(userId, record);
      return encodedRecord ? this.addToBatch(batch, encodedRecord) : 'invalid_request';
    });
    await this.saveBatch(transaction, batch);
    return { results, lastChangeNumber: batch.state.lastChangeNumber };
  }

  private addToBatch(batch: WriteBatch, record: EncodedRecord): PushResult {
    if (record.sizeBytes > MAX_RECORD_BYTES) {
      return 'payload_too_large';
    }
    const key = getRecordKey(record);
    const stored = batch.changedRows.get(key) ?? batch.storedRecords.get(key);
    if (stored && !includesVersion(record.version, stored.version)) {
      return 'conflict';
    }
    const isRetry = stored && includesVersion(stored.version, record.version);
    if (isRetry) {
      return 'accepted';
    }
    const addedBytes = record.sizeBytes - (stored?.sizeBytes ?? 0);
    if (this.syncStateService.exceedsQuota(batch.state, addedBytes)) {
      return 'storage_quota_exceeded';
    }
    batch.state.storedBytes += addedBytes;
    batch.state.lastChangeNumber += 1;
    batch.changedRows.set(key, { ...record, changeNumber: batch.state.lastChangeNumber });
    return 'accepted';
  }

  private async saveBatch(transaction: Transaction, batch: WriteBatch): Promise<void> {
    const { state } = batch;
    const rows = [...batch.changedRows.values()];
    await this.recordsRepository.upsertRows(transaction, rows);

    const photoIds = rows
      .filter((row) => row.type === 'photo' && !row.encryptedPayload)
      .map((row) => row.id);
    if (photoIds.length > 0) {
      state.storedBytes -= await this.photosRepository.deletePhotos(
        transaction,
        state.userId,
        photoIds,
      );
    }
    await this.syncStateService.saveState(transaction, state);
  }
}
