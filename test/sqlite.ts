import BetterSqlite from 'better-sqlite3';

import { openDatabase } from '@/database/openDatabase';
import type { SqliteConnection } from '@/platform/sqlite';

import { saveRecordSet, type RecordSet } from '../dev/recordSet';

export function openNodeSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const sqlite = new BetterSqlite(filePath);
  return {
    execute: async (sql) => void sqlite.exec(sql),
    query: async (sql, parameters) => {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters) as unknown[][];
      statement.run(parameters);
      return [];
    },
    close: async () => void sqlite.close(),
  };
}

export async function createTestDatabase(records: RecordSet = {}) {
  const database = await openDatabase(openNodeSqliteConnection());
  await saveRecordSet(database, records);
  return database;
}
