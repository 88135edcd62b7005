import type { Transaction } from '@/database/Database';
import {
  findRecords,
  saveRecords,
  saveTimestampedRecords,
  splitIntoBatches,
} from '@/database/records';
import { createRevisionFromEntry, resolveEntryConflict } from '@/domain/conflicts';
import type { Entry } from '@/domain/entry';
import { getPhotoFileName, type Photo } from '@/domain/photo';
import { RECORD_TYPES, type RecordByType, type RecordType } from '@/domain/records';
import type { ReadableFile } from '@/platform/archive';

import type { Account } from '../account/account';
import { deletePhotoFiles } from '../journal/photoFiles';
import { ArchiveError } from './ArchiveError';
import { countRecords, hasJpegSignature, type ArchiveRecords } from './archiveFormat';
import { planImport, type ImportSummary } from './planImport';
import {
  createProgressCounter,
  scaleProgress,
  splitProgress,
  type ReportProgress,
} from './progress';
import type { Archive } from './readArchive';
import type { ZipMember } from './zip/centralDirectory';
import { readZipMember } from './zip/readZipMember';

const PLANNING_FRACTION = 0.05;

/**
 * Imports all of `archive` or nothing. The photo files are written inside the transaction, so no
 * record is committed without its file, and sync cannot delete a photo between the two steps.
 */
export async function importArchive(
  { database, photoFiles, createId }: Pick<Account, 'database' | 'photoFiles' | 'createId'>,
  archive: Archive,
  reportProgress: ReportProgress,
): Promise<ImportSummary> {
  const { reportPhotoProgress, reportRecordProgress } = splitProgress(
    scaleProgress(reportProgress, PLANNING_FRACTION, 1),
    archive.records,
  );
  const writtenPhotoIds: string[] = [];

  async function writePhotoFiles(photos: Photo[]): Promise<void> {
    const advanceProgress = createProgressCounter(reportPhotoProgress, photos.length);
    for (const { id: photoId } of photos) {
      const member = archive.photoMembers.get(photoId);
      const fileName = getPhotoFileName(photoId);
      if (member && !(await photoFiles.findUri(fileName))) {
        const bytes = await extractPhoto(archive.file, member, () => advanceProgress(0));
        await photoFiles.writeFile(fileName, bytes);
        writtenPhotoIds.push(photoId);
      }
      await advanceProgress(1);
    }
  }

  try {
    return await database.runTransaction(async (transaction) => {
      // Planned again, because sync may have changed the account since the preview.
      const { summary, recordsToSave } = await planImport(
        { database: transaction, photoFiles },
        archive,
        scaleProgress(reportProgress, 0, PLANNING_FRACTION),
      );
      await writePhotoFiles(recordsToSave.photo);
      await saveArchiveRecords(transaction, recordsToSave, createId, reportRecordProgress);
      return summary;
    });
  } catch (error) {
    await deletePhotoFiles(photoFiles, writtenPhotoIds);
    throw error;
  }
}

async function extractPhoto(
  file: ReadableFile,
  member: ZipMember,
  onChunkRead: () => Promise<void>,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(member.sizeBytes);
  await readZipMember(file, member, (chunk, offset) => {
    bytes.set(chunk, offset);
    return onChunkRead();
  });
  if (!hasJpegSignature(bytes)) throw new ArchiveError('damaged_member', member.name);
  return bytes;
}

async function saveArchiveRecords(
  transaction: Transaction,
  records: ArchiveRecords,
  createId: () => string,
  reportProgress: ReportProgress,
): Promise<void> {
  const advanceProgress = createProgressCounter(reportProgress, countRecords(records));
  for (const type of RECORD_TYPES) {
    for (const batch of splitIntoBatches<RecordByType[RecordType]>(records[type])) {
      if (type === 'entry') await saveEntries(transaction, batch as Entry[], createId);
      else await saveTimestampedRecords<RecordType>(transaction, type, batch);
      await advanceProgress(batch.length);
    }
  }
}

/** Replacing an entry is resolved like a sync conflict, so that its text is not discarded. */
async function saveEntries(
  transaction: Transaction,
  entries: Entry[],
  createId: () => string,
): Promise<void> {
  const storedEntries = await findRecords(
    transaction,
    'entry',
    entries.map(({ id }) => id),
  );
  const storedEntriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const resolutions = entries.map((entry) =>
    resolveEntryConflict(storedEntriesById.get(entry.id) ?? null, entry),
  );
  const winners = resolutions.flatMap(({ winner }) => winner ?? []);
  const revisions = resolutions.flatMap(({ loser }) =>
    loser ? createRevisionFromEntry(createId(), loser) : [],
  );
  await saveTimestampedRecords(transaction, 'entry', winners);
  await saveRecords(transaction, 'entryRevision', revisions);
}
