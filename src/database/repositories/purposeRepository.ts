import { desc } from 'drizzle-orm';

import type { Purpose } from '@/domain/purpose';

import type { Queryable, Transaction } from '../Database';
import { saveRecords } from '../records';
import { purposes } from '../schema/purpose';

/** Two devices can create the same version number, so `createdAt` and `id` break the tie. */
const NEWEST_FIRST = [desc(purposes.version), desc(purposes.createdAt), desc(purposes.id)];

/** Returns every version, the current one first. */
export function listPurposes({ client }: Queryable): Promise<Purpose[]> {
  return client
    .select()
    .from(purposes)
    .orderBy(...NEWEST_FIRST);
}

export async function findCurrentPurpose({ client }: Queryable): Promise<Purpose | null> {
  const [purpose] = await client
    .select()
    .from(purposes)
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return purpose ?? null;
}

export async function addPurposeVersion(
  transaction: Transaction,
  content: Pick<Purpose, 'id' | 'statement' | 'analysis' | 'sourceEntryIds'>,
): Promise<void> {
  const currentPurpose = await findCurrentPurpose(transaction);
  const version = (currentPurpose?.version ?? 0) + 1;
  await saveRecords(transaction, 'purpose', [{ ...content, version, createdAt: Date.now() }]);
}
