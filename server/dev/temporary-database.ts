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
  return {
    url: url.href,
    drop: () => executeStatement(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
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
