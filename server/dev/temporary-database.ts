import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { createConnectionError } from '../src/database/create-connection-error.js';
import { databaseConfig } from '../src/database/database.config.js';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = databaseConfig().url;
  const name = `norte_temporary_${randomBytes(8).toString('hex')}`;
  await executeStatement(serverUrl, `CREATE DATABASE ${name}`);

  const url = new URL(serverUrl);
  url.pathname = name;
  let dropResult: Promise<void> | undefined;
  return { url: url.href, drop: () => (dropResult ??= dropDatabase(serverUrl, name)) };
}

/** WITH (FORCE) fails for a role other than a superuser while autovacuum runs in the database. */
async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  await executeStatement(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await executeStatement(
    serverUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${name}' AND usename = current_user`,
  );
  await executeStatement(serverUrl, `DROP DATABASE ${name}`);
}

async function executeStatement(url: string, statement: string): Promise<void> {
  const client = new Client(url);
  await client.connect().catch((error: Error) => {
    throw createConnectionError(error);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
