import type { TFunction } from 'i18next';

import type { Database } from '@/database/Database';
import { findRecords, splitIntoBatches } from '@/database/records';
import { listRecordIds } from '@/database/repositories/archiveRepository';
import { getPhotoFileName } from '@/domain/photo';
import { isLocalOnly, RECORD_TYPES, type RecordType } from '@/domain/records';
import type { Formatters } from '@/locales/formatters';
import type { WritableFile } from '@/platform/archive';
import type { FileDirectory } from '@/platform/files';

import { ApiError } from '../api/ApiError';
import {
  buildArchiveRecords,
  countRecords,
  getPhotoMemberName,
  hasJpegSignature,
  MAX_ARCHIVE_BYTES,
  MAX_MEMBER_COUNT,
  MAX_RECORDS_BYTES,
  RECORDS_MEMBER_NAME,
  type ArchiveRecords,
} from './archiveFormat';
import { createMarkdownDocuments, type MarkdownContext } from './markdown/documents';
import { serializeDocument } from './markdown/markdownSyntax';
import { createProgressCounter, splitProgress, type ReportProgress } from './progress';
import { serializeRecordsJson } from './recordsJson';
import { ZipWriter } from './zip/ZipWriter';

export interface ExportSource {
  database: Database;
  photoFiles: FileDirectory;
  /** Stores the photo in `photoFiles` if the server has it. Rejects if the request fails. */
  downloadPhoto: (photoId: string) => Promise<unknown>;
  t: TFunction;
  formatters: Formatters;
}

export interface ExportSummary {
  /** The photo count is the number of photo files in the archive. */
  counts: Record<RecordType, number>;
  missingPhotoCount: number;
  sizeBytes: number;
  /** Export has no limit, so that nobody is ever refused a copy of their data. */
  exceedsImportLimits: boolean;
}

export async function exportArchive(
  source: ExportSource,
  file: WritableFile,
  reportProgress: ReportProgress,
): Promise<ExportSummary> {
  const records = await loadRecords(source.database, () => reportProgress(0));
  const { reportPhotoProgress, reportRecordProgress } = splitProgress(reportProgress, records);
  const writer = new ZipWriter(file);

  const photoIds = listPhotoIds(records);
  const missingPhotoIds = await writePhotos(writer, source, photoIds, reportPhotoProgress);
  const context = { ...source, records, missingPhotoIds, exportedAt: Date.now() };
  const recordsSizeBytes = await writeTextMembers(writer, context, reportRecordProgress);
  writer.writeCentralDirectory();

  const counts = Object.fromEntries(RECORD_TYPES.map((type) => [type, records[type].length]));
  return {
    counts: { ...counts, photo: photoIds.length - missingPhotoIds.size } as ExportSummary['counts'],
    missingPhotoCount: missingPhotoIds.size,
    sizeBytes: writer.sizeBytes,
    exceedsImportLimits:
      recordsSizeBytes > MAX_RECORDS_BYTES ||
      writer.sizeBytes > MAX_ARCHIVE_BYTES ||
      writer.memberCount > MAX_MEMBER_COUNT,
  };
}

/** Reads in one transaction, so that a concurrent sync cannot change the records halfway. */
function loadRecords(
  database: Database,
  onBatchLoaded: () => Promise<void>,
): Promise<ArchiveRecords> {
  return database.runTransaction((transaction) =>
    buildArchiveRecords(async (type) => {
      const records = [];
      for (const ids of splitIntoBatches(await listRecordIds(transaction, type))) {
        records.push(...(await findRecords(transaction, type, ids)));
        await onBatchLoaded();
      }
      return records.filter((record) => !isLocalOnly(type, record));
    }),
  );
}

/** An entry can name a photo whose record has not reached this device. */
function listPhotoIds({ photo, entry, entryRevision }: ArchiveRecords): string[] {
  const referencedIds = [...entry, ...entryRevision].flatMap(({ photoIds }) => photoIds);
  return [...new Set([...photo.map(({ id }) => id), ...referencedIds])];
}

/** Returns the ids of the photos that are not on the device and could not be downloaded. */
async function writePhotos(
  writer: ZipWriter,
  { photoFiles, downloadPhoto }: ExportSource,
  photoIds: string[],
  reportProgress: ReportProgress,
): Promise<Set<string>> {
  const missingPhotoIds = new Set<string>();
  let canDownload = true;
  for (const [index, photoId] of photoIds.entries()) {
    let bytes = await readPhoto(photoFiles, photoId);
    if (!bytes && canDownload) {
      try {
        await downloadPhoto(photoId);
        bytes = await readPhoto(photoFiles, photoId);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // Every further request could wait for its own timeout.
        canDownload = false;
      }
    }
    await reportProgress(index / photoIds.length);
    if (bytes && hasJpegSignature(bytes))
      writer.addStoredMember(getPhotoMemberName(photoId), bytes);
    else missingPhotoIds.add(photoId);
  }
  return missingPhotoIds;
}

async function readPhoto(photoFiles: FileDirectory, photoId: string): Promise<Uint8Array | null> {
  const fileName = getPhotoFileName(photoId);
  return (await photoFiles.findUri(fileName)) ? photoFiles.readFile(fileName) : null;
}

/** Returns the uncompressed size of the JSON member. */
async function writeTextMembers(
  writer: ZipWriter,
  context: MarkdownContext,
  reportProgress: ReportProgress,
): Promise<number> {
  // A record is written once as JSON and once as Markdown.
  const advanceProgress = createProgressCounter(reportProgress, 2 * countRecords(context.records));
  const onPartAdded = (): Promise<void> => advanceProgress(1);
  for (const document of createMarkdownDocuments(context)) {
    await writer.addTextMember(document.name, serializeDocument(document), onPartAdded);
  }
  return writer.addTextMember(RECORDS_MEMBER_NAME, serializeRecordsJson(context), onPartAdded);
}
