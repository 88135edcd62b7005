import { readMigrationFiles } from 'drizzle-orm/migrator';

import { openNodeSqliteConnection } from '@test/sqlite';

import bundledMigrations from './migrations/bundle.json';
import { applyMigrations } from './openDatabase';

const CREATE_TABLE = "CREATE TABLE notes (body text); INSERT INTO notes VALUES ('kept');";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN title text;';

describe('applyMigrations', () => {
  it('applies only the migrations that the database lacks', async () => {
    const connection = openNodeSqliteConnection();
    await applyMigrations(connection, [CREATE_TABLE]);
    await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);
    expect(await connection.query('SELECT body, title FROM notes', [])).toEqual([['kept', null]]);
  });

  it('rolls back a migration that fails halfway', async () => {
    const connection = openNodeSqliteConnection();
    await expect(
      applyMigrations(connection, [CREATE_TABLE, 'DELETE FROM notes; INVALID']),
    ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await connection.query('SELECT body FROM notes', [])).toEqual([['kept']]);
  });

  it('refuses a database from a newer release', async () => {
    const connection = openNodeSqliteConnection();
    await applyMigrations(connection, [CREATE_TABLE, ADD_COLUMN]);
    await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow(
      'version 2 is newer than supported version 1',
    );
  });
});

it('bundles every generated migration', () => {
  const migrations = readMigrationFiles({ migrationsFolder: `${__dirname}/migrations` });
  expect(bundledMigrations).toEqual(migrations.map(({ sql }) => sql.join('')));
});
