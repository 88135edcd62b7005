import { openDatabaseAsync } from 'expo-sqlite';

export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query: (sql: string, parameters: SqliteValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export async function openSqliteConnection(fileName: string): Promise<SqliteConnection> {
  // A cached connection could still be closing after a sign-out.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    execute: (sql) => database.execAsync(sql),
    query: async (sql, parameters) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
