import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqliteValue } from '@/platform/sqlite';

import type { Transaction } from './Database';

/**
 * Inserts or replaces complete rows in one statement. Drizzle's `values()` allocates several objects
 * for each parameter, which takes longer than the write itself.
 */
export async function upsertTableRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => `"${column.name}"`).join();
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;
  const parameters: SqliteValue[] = [];
  for (const row of rows) {
    for (const [key, column] of columns) {
      const value = row[key] ?? null;
      parameters.push(value === null ? null : (column.mapToDriverValue(value) as SqliteValue));
    }
  }
  await transaction.query(
    `insert or replace into "${getTableName(table)}" (${columnNames})
     values ${rows.map(() => rowPlaceholders).join()}`,
    parameters,
  );
}
