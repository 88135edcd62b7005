import { Logger } from '@nestjs/common';
import { Pool } from 'pg';
import { createConnectionError } from './create-connection-error.js';
import type { DatabaseConfig } from './database.config.js';
import { runMigrations } from './run-migrations.js';

/** Includes the wait for a free connection, so a burst of requests queues instead of failing. */
const CONNECTION_TIMEOUT_MS = 25_000;

const logger = new Logger('Database');

/** Returns a connection pool for a reachable, fully migrated database. */
export async function openPool(config: DatabaseConfig): Promise<Pool> {
  const pool = new Pool({
    connectionString: config.url,
    max: config.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits 'error' on the client, and also on the pool if the client was idle.
  // Either event ends the process unless it has a listener. The pool reconnects on demand.
  pool.on('connect', (client) =>
    client.on('error', (error) => {
      if (!pool.ending) {
        logger.warn(error);
      }
    }),
  );
  pool.on('error', () => undefined);

  const client = await pool.connect().catch((error: Error) => {
    throw createConnectionError(error);
  });
  try {
    await runMigrations(client);
  } finally {
    client.release(true);
  }
  return pool;
}
