import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, max, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { syncRecords, type SyncRecordRow } from './sync-records.table.js';
import { MAX_PAGE_RECORD_COUNT } from './sync.schemas.js';

const MAX_PAGE_BYTES = 2 * 1024 * 1024;

export type RecordSummary = Pick<SyncRecordRow, 'type' | 'id' | 'version' | 'sizeBytes'>;

@Injectable()
export class SyncRecordsRepository {
  findSummaries(transaction: Transaction, userId: string, ids: string[]): Promise<RecordSummary[]> {
    const { type, id, version, sizeBytes } = syncRecords;
    return transaction
      .select({ type, id, version, sizeBytes })
      .from(syncRecords)
      .where(and(eq(syncRecords.userId, userId), sql`${id} = any(${sql.param(ids)})`));
  }

  /** Returns the rows after `changeNumber` in change order, limited in count and in bytes. */
  findPage(
    transaction: Transaction,
    userId: string,
    changeNumber: number,
  ): Promise<SyncRecordRow[]> {
    const isChanged = and(
      eq(syncRecords.userId, userId),
      gt(syncRecords.changeNumber, changeNumber),
    );
    const cumulativeBytes = sql`sum(${syncRecords.sizeBytes}) over (order by ${syncRecords.changeNumber})`;
    const candidates = transaction
      .select({ changeNumber: syncRecords.changeNumber, bytes: cumulativeBytes.as('bytes') })
      .from(syncRecords)
      .where(isChanged)
      .orderBy(syncRecords.changeNumber)
      .limit(MAX_PAGE_RECORD_COUNT)
      .as('candidates');
    const lastChangeNumber = transaction
      .select({ value: max(candidates.changeNumber) })
      .from(candidates)
      .where(lte(candidates.bytes, MAX_PAGE_BYTES));
    return transaction
      .select()
      .from(syncRecords)
      .where(and(isChanged, lte(syncRecords.changeNumber, lastChangeNumber)))
      .orderBy(syncRecords.changeNumber);
  }

  /** One array parameter for each column is about twice as fast as a multi-row VALUES list. */
  async upsertRows(transaction: Transaction, rows: SyncRecordRow[]): Promise<void> {
    const bindColumn = (name: keyof SyncRecordRow): unknown =>
      sql.param(rows.map((row) => row[name]));
    await transaction.execute(sql`
      insert into ${syncRecords}
        (user_id, type, id, updated_at, version, change_number, size_bytes, encrypted_payload)
      select * from unnest(
        ${bindColumn('userId')}::text[],
        ${bindColumn('type')}::text[],
        ${bindColumn('id')}::text[],
        ${bindColumn('updatedAt')}::bigint[],
        ${bindColumn('version')}::jsonb[],
        ${bindColumn('changeNumber')}::bigint[],
        ${bindColumn('sizeBytes')}::integer[],
        ${bindColumn('encryptedPayload')}::bytea[]
      )
      on conflict (user_id, id, type) do update set
        updated_at = excluded.updated_at,
        version = excluded.version,
        change_number = excluded.change_number,
        size_bytes = excluded.size_bytes,
        encrypted_payload = excluded.encrypted_payload
    `);
  }
}
