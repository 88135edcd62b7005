import { sql } from 'drizzle-orm';
import type { Database } from '../../src/database/database.js';

/** Returns the names of the tables in which `value` occurs, as text or as hex-encoded bytes. */
export async function findTablesContaining(database: Database, value: string | Buffer) {
  const hexValue = Buffer.from(value).toString('hex');
  const { rows: tables } = await database.execute<{ tablename: string }>(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  const tableNames: string[] = [];
  for (const { tablename } of tables) {
    const { rows } = await database.execute(
      sql`SELECT t::text FROM ${sql.identifier(tablename)} t`,
    );
    const dump = JSON.stringify(rows);
    if (dump.includes(value.toString()) || dump.includes(hexValue)) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}
