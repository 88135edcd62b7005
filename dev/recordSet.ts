import type { Database } from '@/database/Database';
import { saveRecords } from '@/database/records';
import { RECORD_TYPES, type RecordInput, type RecordType } from '@/domain/records';

export type RecordSet = { [Type in RecordType]?: RecordInput<Type>[] };

export function saveRecordSet(database: Database, records: RecordSet): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const type of RECORD_TYPES) await saveRecords(transaction, type, records[type] ?? []);
  });
}
