import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { appendJsonProperty } from './append-json-property.js';
import { formatChangeTag, parseChangeTag } from './change-tag.js';
import { RecordCodecService } from './record-codec.service.js';
import { RecordWriterService } from './record-writer.service.js';
import { SyncRecordsRepository } from './sync-records.repository.js';
import { SyncStateService } from './sync-state.service.js';
import type { SyncState } from './sync-states.table.js';
import type { PullResponse, PushRequest, PushResponse, SyncQuery } from './sync.schemas.js';

/** `since` is the last change number that the device has seen. */
type SyncOperation<T> = (transaction: Transaction, state: SyncState, since: number) => Promise<T>;

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly recordCodecService: RecordCodecService,
    private readonly recordsRepository: SyncRecordsRepository,
    private readonly recordWriterService: RecordWriterService,
    private readonly syncStateService: SyncStateService,
  ) {}

  pushRecords(userId: string, query: SyncQuery, { records }: PushRequest): Promise<PushResponse> {
    return this.runOperation(userId, query, async (transaction, state, since) => {
      const { results, lastChangeNumber } = await this.recordWriterService.writeRecords(
        transaction,
        state,
        records,
      );
      // An up-to-date device skips its own changes and needs no pull.
      const hasMore = since < state.lastChangeNumber;
      const changeNumber = hasMore ? since : lastChangeNumber;
      return { results, tag: formatChangeTag({ epoch: state.epoch, changeNumber }), hasMore };
    });
  }

  /** Returns the JSON text of a `PullResponse`. */
  pullRecords(userId: string, query: SyncQuery): Promise<string> {
    return this.runOperation(userId, query, async (transaction, state, since) => {
      const rows = await this.recordsRepository.findPage(transaction, userId, since);
      const changeNumber = rows.at(-1)?.changeNumber ?? state.lastChangeNumber;
      const position: Omit<PullResponse, 'records'> = {
        tag: formatChangeTag({ epoch: state.epoch, changeNumber }),
        remainingChangeCount: state.lastChangeNumber - changeNumber,
      };
      const records = rows.map((row) => this.recordCodecService.decodeRecordJson(row));
      return appendJsonProperty(position, 'records', `[${records.join(',')}]`);
    });
  }

  /** Runs `operation` under the user's lock, or throws `sync_epoch_changed` for an obsolete tag. */
  private async runOperation<T>(
    userId: string,
    query: SyncQuery,
    operation: SyncOperation<T>,
  ): Promise<T> {
    const result = await this.database.transaction(async (transaction) => {
      const state = await this.syncStateService.lockState(transaction, userId, query);
      const { epoch, changeNumber } = query.since
        ? parseChangeTag(query.since)
        : { epoch: state.epoch, changeNumber: 0 };
      if (epoch !== state.epoch) {
        return null;
      }
      if (changeNumber > state.lastChangeNumber) {
        // The server has lost changes. Throwing here would roll the new epoch back.
        await this.syncStateService.saveState(transaction, { ...state, epoch: randomUUID() });
        return null;
      }
      return operation(transaction, state, changeNumber);
    });
    if (result === null) {
      throw new ApiError('sync_epoch_changed', 'since is obsolete. Sync again without it.');
    }
    return result;
  }
}
