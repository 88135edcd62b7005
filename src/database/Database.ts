import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { RecordType } from '@/domain/records';
import type { SqliteConnection, SqliteValue } from '@/platform/sqlite';

import { createSerialQueue } from './serialQueue';

/** What a read needs. Both the database and a transaction provide it. */
export interface Queryable {
  client: SqliteRemoteDatabase;
}

export interface Transaction extends Queryable {
  /** Reported to the database's subscribers after the commit. */
  changedTypes: Set<RecordType>;
  /** Runs one statement without the query builder. */
  query: SqliteConnection['query'];
}

type ChangeListener = (changedTypes: ReadonlySet<RecordType>) => void;

/**
 * One account's SQLite database. Access to its single connection is serialized: otherwise an
 * unrelated statement would join an open transaction and be discarded by its rollback.
 */
export class Database implements Queryable {
  readonly client: SqliteRemoteDatabase;
  private readonly query: SqliteConnection['query'];
  private readonly transactionClient: SqliteRemoteDatabase;
  private readonly listeners = new Set<ChangeListener>();
  private readonly enqueue = createSerialQueue();

  constructor(private readonly connection: SqliteConnection) {
    this.query = (sql, parameters) => connection.query(sql, parameters.map(removeNullCharacters));
    this.transactionClient = createClient(this.query);
    this.client = createClient((sql, parameters) =>
      this.enqueue(() => this.query(sql, parameters)),
    );
  }

  /** `operation` must query through its argument; `database.client` would deadlock. */
  async runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTypes = new Set<RecordType>();
    const result = await this.enqueue(() =>
      runAtomically(this.connection, () =>
        operation({ client: this.transactionClient, query: this.query, changedTypes }),
      ),
    );
    if (changedTypes.size > 0) this.listeners.forEach((listener) => listener(changedTypes));
    return result;
  }

  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Empties the write-ahead log, which otherwise keeps copies of deleted content. */
  truncateLog(): Promise<void> {
    return this.enqueue(() => this.connection.execute('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.close());
  }
}

export async function runAtomically<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails. Keep the first error.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function createClient(query: SqliteConnection['query']): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    const rows = await query(sql, parameters);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** expo-sqlite passes text as C strings, so a pasted U+0000 would discard all that follows it. */
function removeNullCharacters(value: SqliteValue): SqliteValue {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}
