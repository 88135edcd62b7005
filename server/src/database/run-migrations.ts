import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PoolClient } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 7_406_001;

/**
 * Applies pending migrations. An advisory lock serializes replicas that start together; the caller
 * releases it by closing `client`.
 */
export async function runMigrations(client: PoolClient): Promise<void> {
  await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
  await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
}
