import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';

import type { Queryable } from '../Database';
import { syncCheckpoints, type SyncCheckpoint } from '../schema/sync';

/** Does nothing if the checkpoint exists. */
export async function createCheckpoint(
  { client }: Queryable,
  dataDeletedAt: number | null,
): Promise<void> {
  await client
    .insert(syncCheckpoints)
    .values({ id: SINGLETON_RECORD_ID, dataDeletedAt, needsReconciliation: false })
    .onConflictDoNothing();
}

export async function getCheckpoint({ client }: Queryable): Promise<SyncCheckpoint> {
  const [checkpoint] = await client.select().from(syncCheckpoints);
  if (!checkpoint) throw new Error('getCheckpoint requires a prior call to createCheckpoint');
  return checkpoint;
}

export async function updateCheckpoint(
  { client }: Queryable,
  changes: Partial<SyncCheckpoint>,
): Promise<void> {
  await client.update(syncCheckpoints).set(changes);
}
