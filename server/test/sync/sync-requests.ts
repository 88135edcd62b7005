import { randomUUID } from 'node:crypto';
import {
  pullResponseSchema,
  pushResponseSchema,
  type SyncQuery,
  type SyncRecord,
} from '../../src/sync/sync.schemas.js';
import type { TestUser } from '../support/test-user.js';

export function createRecord(overrides: Partial<SyncRecord> = {}): SyncRecord {
  const version = overrides.version ?? { phone: 1 };
  return {
    type: 'entry',
    id: randomUUID(),
    updatedAt: Math.max(...Object.values(version)),
    version,
    payload: { body: 'A walk by the river' },
    ...overrides,
  };
}

export function createRecords(count: number, overrides: Partial<SyncRecord> = {}): SyncRecord[] {
  return Array.from({ length: count }, () => createRecord(overrides));
}

export async function pushRecords(user: TestUser, records: unknown[], query: SyncQuery = {}) {
  const response = await user.agent.post('/sync/push').query(query).send({ records }).expect(200);
  return pushResponseSchema.parse(response.body);
}

export async function pullPage(user: TestUser, query: SyncQuery = {}) {
  const response = await user.agent.get('/sync/pull').query(query).expect(200);
  return pullResponseSchema.parse(response.body);
}

export async function pullAllRecords(user: TestUser, query: SyncQuery = {}): Promise<SyncRecord[]> {
  const { records, tag, remainingChangeCount } = await pullPage(user, query);
  return remainingChangeCount > 0
    ? [...records, ...(await pullAllRecords(user, { ...query, since: tag }))]
    : records;
}
