import type { Queryable } from '@/database/Database';
import { findRecords, splitIntoBatches } from '@/database/records';
import { getPhotoFileName } from '@/domain/photo';
import { RECORD_TYPES, type RecordByType, type RecordType } from '@/domain/records';
import type { FileDirectory } from '@/platform/files';

import { buildArchiveRecords, countRecords, type ArchiveRecords } from './archiveFormat';
import { createProgressCounter, type ReportProgress } from './progress';
import type { Archive } from './readArchive';

/** `kept` means that the account has a different, later version of the record. */
export const IMPORT_OUTCOMES = ['added', 'updated', 'kept', 'unchanged'] as const;

type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];
type AnyRecord = RecordByType[RecordType];

export interface ImportSummary {
  counts: Record<RecordType, Record<ImportOutcome, number>>;
  /** Photos that have no file in the archive and no record in the account. */
  missingPhotoCount: number;
  hasChanges: boolean;
}

interface ImportPlan {
  summary: ImportSummary;
  recordsToSave: ArchiveRecords;
}

/** Compares `archive` with the account, and changes nothing. */
export async function planImport(
  { database, photoFiles }: { database: Queryable; photoFiles: FileDirectory },
  { records, photoMembers }: Archive,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const advanceProgress = createProgressCounter(reportProgress, countRecords(records));
  const counts = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, { added: 0, updated: 0, kept: 0, unchanged: 0 }]),
  ) as ImportSummary['counts'];
  let missingPhotoCount = 0;
  // Complete before any photo is compared: entries and revisions come first in RECORD_TYPES.
  const referencedPhotoIds = new Set<string>();

  async function getPhotoOutcome(
    id: string,
    recordOutcome: ImportOutcome,
  ): Promise<ImportOutcome | 'missing'> {
    // A newer edit has removed the photo from its entry.
    if (recordOutcome === 'added' && !referencedPhotoIds.has(id)) return 'kept';
    if (!photoMembers.has(id)) return recordOutcome === 'added' ? 'missing' : 'unchanged';
    // A record without a file is saved again, which uploads the file: the server may never have had it.
    return (await photoFiles.findUri(getPhotoFileName(id))) ? recordOutcome : 'added';
  }

  async function selectRecords<Type extends RecordType>(type: Type): Promise<RecordByType[Type][]> {
    const selectedRecords: RecordByType[Type][] = [];
    for (const batch of splitIntoBatches<RecordByType[Type]>(records[type])) {
      const ids = batch.map(({ id }) => id);
      const storedRecords = await findRecords(database, type, ids);
      const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
      for (const record of batch) {
        const storedRecord = storedRecordsById.get(record.id);
        const recordOutcome = getOutcome(record, storedRecord);
        for (const photoId of getPhotoIds(recordOutcome === 'kept' ? storedRecord : record)) {
          referencedPhotoIds.add(photoId);
        }
        const outcome =
          type === 'photo' ? await getPhotoOutcome(record.id, recordOutcome) : recordOutcome;
        if (outcome === 'missing') {
          // Its entry keeps the photo id, so importing a complete archive later adds the photo.
          missingPhotoCount += 1;
          continue;
        }
        counts[type][outcome] += 1;
        if (outcome === 'added' || outcome === 'updated') selectedRecords.push(record);
      }
      await advanceProgress(batch.length);
    }
    return selectedRecords;
  }

  const recordsToSave = await buildArchiveRecords(selectRecords);
  const hasChanges = countRecords(recordsToSave) > 0;
  return { recordsToSave, summary: { counts, missingPhotoCount, hasChanges } };
}

/** Tombstones are ignored on purpose: a record that was deleted since the export is added. */
function getOutcome(archived: AnyRecord, stored: AnyRecord | undefined): ImportOutcome {
  if (!stored) return 'added';
  if (hasSameContent(archived, stored)) return 'unchanged';
  return archived.updatedAt > stored.updatedAt ? 'updated' : 'kept';
}

function getPhotoIds(record: AnyRecord | undefined): string[] {
  return record && 'photoIds' in record ? record.photoIds : [];
}

function hasSameContent(first: Record<string, unknown>, second: Record<string, unknown>): boolean {
  return Object.keys(first).every(
    (key) =>
      key === 'updatedAt' ||
      first[key] === second[key] ||
      JSON.stringify(first[key]) === JSON.stringify(second[key]),
  );
}
