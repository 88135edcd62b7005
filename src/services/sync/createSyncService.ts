import { findCurrentPurpose } from '@/database/repositories/purposeRepository';
import { createCheckpoint, getCheckpoint } from '@/database/repositories/syncCheckpointRepository';
import { summarizeQueue } from '@/database/repositories/syncQueueRepository';
import type { PlatformServices } from '@/platform/PlatformServices';
import { createSyncStore } from '@/stores/syncStore';

import type { Account } from '../account/account';
import { loadDeviceId } from './deviceId';
import { SyncService, type SyncCallbacks } from './SyncService';

export async function createSyncService(
  platform: Pick<PlatformServices, 'createId' | 'secureStorage' | 'signIn'>,
  { session, ...account }: Account,
  onErased: SyncCallbacks['onErased'],
): Promise<SyncService> {
  const { database } = account;
  await createCheckpoint(database, session.dataDeletedAt);
  const { lastSyncedAt } = await getCheckpoint(database);
  const needsInitialSync = lastSyncedAt === null && !(await findCurrentPurpose(database));
  const store = createSyncStore({
    stage: needsInitialSync ? 'initialSync' : 'ready',
    lastSyncedAt,
    queue: await summarizeQueue(database),
  });

  return new SyncService({ ...account, deviceId: await loadDeviceId(platform) }, store, {
    onErased,
    // Only a definite answer turns sync off. The check itself can fail, for example offline.
    isCredentialActive: () =>
      platform.signIn.isCredentialActive(session.providerUserId).catch(() => true),
  });
}
