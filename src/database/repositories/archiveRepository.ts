import type { RecordType } from '@/domain/records';

import type { Queryable } from '../Database';
import { RECORD_TABLES } from '../recordTables';

export async function listRecordIds({ client }: Queryable, type: RecordType): Promise<string[]> {
  const { table } = RECORD_TABLES[type];
  const rows = await client.select({ id: table.id }).from(table).orderBy(table.id);
  return rows.map(({ id }) => String(id));
}
