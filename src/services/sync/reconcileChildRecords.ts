import type { Transaction } from '@/database/Database';
import { deleteRecords, findRecord, saveRecords } from '@/database/records';
import { CHILD_RELATIONS } from '@/database/recordTables';
import {
  listOrphanIds,
  listRemotelyDeletedPhotos,
} from '@/database/repositories/childRecordRepository';
import { updateCheckpoint } from '@/database/repositories/syncCheckpointRepository';
import { getPhotoFileName } from '@/domain/photo';
import type { FileDirectory } from '@/platform/files';

import { deletePhotoFiles } from '../journal/photoFiles';
import type { SyncContext } from './syncContext';

/**
 * Makes child records consistent with their parents after concurrent changes. The device must be up
 * to date, because a parent can arrive pages later than its children.
 */
export function reconcileChildRecords({ database, photoFiles }: SyncContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await applyPhotoTombstones(transaction, photoFiles);
    await deleteOrphans(transaction, photoFiles);
    await updateCheckpoint(transaction, { needsReconciliation: false });
  });
}

/** An entry that outlived a concurrent deletion keeps the photos whose files are on this device. */
async function applyPhotoTombstones(
  transaction: Transaction,
  photoFiles: FileDirectory,
): Promise<void> {
  for (const photo of await listRemotelyDeletedPhotos(transaction)) {
    const fileName = getPhotoFileName(photo.id);
    const entry = await findRecord(transaction, 'entry', photo.entryId);
    if (entry?.photoIds.includes(photo.id) && (await photoFiles.findUri(fileName))) {
      await saveRecords(transaction, 'photo', [photo]);
    } else {
      await photoFiles.deleteFile(fileName);
      await deleteRecords(transaction, 'photo', [photo.id]);
    }
  }
}

async function deleteOrphans(transaction: Transaction, photoFiles: FileDirectory): Promise<void> {
  for (const relation of CHILD_RELATIONS) {
    const ids = await listOrphanIds(transaction, relation);
    if (relation.type === 'photo') await deletePhotoFiles(photoFiles, ids);
    await deleteRecords(transaction, relation.type, ids);
  }
}
