import { once } from 'node:events';
import { Logger } from '@nestjs/common';
import type { Pool } from 'pg';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/temporary-database.js';
import { openPool } from '../../src/database/open-pool.js';

Logger.overrideLogger(false);

let database: TemporaryDatabase;
let pools: Pool[];

beforeEach(async () => {
  database = await createTemporaryDatabase();
  pools = [];
});
afterEach(async () => {
  await Promise.all(pools.map((pool) => pool.end()));
  await database.drop();
});

async function openTestPool() {
  const pool = await openPool({ url: database.url, poolSize: 2 });
  pools.push(pool);
  return pool;
}

async function terminateOtherConnections() {
  const pool = await openTestPool();
  await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}

it('migrates an empty database when several replicas start together', async () => {
  const results = await Promise.allSettled(Array.from({ length: 4 }, openTestPool));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

it('reconnects after an idle connection is lost', async () => {
  const pool = await openTestPool();
  await pool.query('SELECT 1');

  await terminateOtherConnections();
  await expect.poll(() => pool.totalCount).toBe(0);

  expect((await pool.query('SELECT 1')).rowCount).toBe(1);
});

it('reconnects after a checked-out connection is lost', async () => {
  const pool = await openTestPool();
  const client = await pool.connect();

  await Promise.all([once(client.connection, 'end'), terminateOtherConnections()]);
  client.release();

  expect((await pool.query('SELECT 1')).rowCount).toBe(1);
});
