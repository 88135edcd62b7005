import type { Database } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import type { FileDirectory } from '@/platform/files';
import type { PlatformServices } from '@/platform/PlatformServices';

import { createDraftStorage, type DraftStorage } from './draftStorage';

/** Everything that one account keeps on this device. */
export interface AccountStorage {
  database: Database;
  drafts: DraftStorage;
  photoFiles: FileDirectory;
}

export async function openAccountStorage(
  platform: Pick<PlatformServices, 'openSqliteConnection' | 'keyValueStorage' | 'openDirectory'>,
  userId: string,
): Promise<AccountStorage> {
  return {
    database: await openDatabase(await platform.openSqliteConnection(`${userId}.db`)),
    drafts: createDraftStorage(platform.keyValueStorage, userId),
    photoFiles: platform.openDirectory('document', `photos-${userId}`),
  };
}
