import { Injectable } from '@nestjs/common';
import { EncryptionService } from '../encryption/encryption.service.js';
import { appendJsonProperty } from './append-json-property.js';
import type { SyncRecordRow } from './sync-records.table.js';
import type { SyncRecord } from './sync.schemas.js';

/** The approximate size of a row's other columns, so that tombstones count toward the quota. */
const ROW_OVERHEAD_BYTES = 200;

export type EncodedRecord = Omit<SyncRecordRow, 'changeNumber'>;

/**
 * Converts between records and encrypted rows. `JSON.stringify` escapes U+0000 and lone surrogates,
 * so every string survives the round trip.
 */
@Injectable()
export class RecordCodecService {
  constructor(private readonly encryptionService: EncryptionService) {}

  /** Returns null for a payload that is nested too deeply to serialize. */
  encodeRecord(userId: string, record: SyncRecord): EncodedRecord | null {
    const { type, id, updatedAt, version, payload } = record;
    const json = serializePayload(payload);
    if (json === null) {
      return null;
    }
    const encryptedPayload =
      payload && this.encryptionService.encrypt(json, getAssociatedData(userId, record));
    const sizeBytes =
      ROW_OVERHEAD_BYTES + JSON.stringify(version).length + (encryptedPayload?.length ?? 0);
    return { userId, type, id, updatedAt, version, sizeBytes, encryptedPayload };
  }

  /** Returns the JSON text of a `SyncRecord`. The stored payload is spliced in without parsing. */
  decodeRecordJson(row: SyncRecordRow): string {
    const { userId, type, id, updatedAt, version, encryptedPayload } = row;
    const payloadJson = encryptedPayload
      ? this.encryptionService.decrypt(encryptedPayload, getAssociatedData(userId, row)).toString()
      : 'null';
    return appendJsonProperty({ type, id, updatedAt, version }, 'payload', payloadJson);
  }
}

export function getRecordKey({ type, id }: Pick<SyncRecord, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

function getAssociatedData(userId: string, record: Pick<SyncRecord, 'type' | 'id'>): string {
  return `record:${userId}:${getRecordKey(record)}`;
}

function serializePayload(payload: SyncRecord['payload']): string | null {
  try {
    return JSON.stringify(payload);
  } catch {
    return null;
  }
}
