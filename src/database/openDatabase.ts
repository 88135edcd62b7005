import type { SqliteConnection } from '@/platform/sqlite';

import { Database, runAtomically } from './Database';
import bundledMigrations from './migrations/bundle.json';

/** Configures and migrates `connection`, and closes it if either fails. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    // secure_delete overwrites deleted content, which would otherwise stay in free pages.
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    await applyMigrations(connection, bundledMigrations);
    return new Database(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** The schema version, kept in `user_version`, is the number of applied migrations. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: string[],
): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runAtomically(connection, async () => {
      await connection.execute(script);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
