import { randomUUID } from 'node:crypto';

import type { Database } from '@/database/Database';
import { findRecords, saveTimestampedRecords } from '@/database/records';
import { listRecordIds } from '@/database/repositories/archiveRepository';
import { getPhotoFileName } from '@/domain/photo';
import type { Locale } from '@/domain/profile';
import { RECORD_TYPES } from '@/domain/records';
import { createTranslations } from '@/locales/createTranslations';
import { createFormatters } from '@/locales/formatters';
import type { FileDirectory } from '@/platform/files';
import { buildArchiveRecords, type ArchiveRecords } from '@/services/archive/archiveFormat';
import { exportArchive, type ExportSource } from '@/services/archive/exportArchive';
import { importArchive } from '@/services/archive/importArchive';
import type { ReportProgress } from '@/services/archive/progress';
import { readArchive } from '@/services/archive/readArchive';

import { createEntry, createPhoto } from './factories';
import { createReadableFile, createWritableFile } from './fakes/archive';
import { createMemoryDirectory } from './fakes/storage';
import { createTestDatabase } from './sqlite';

export interface TestAccount {
  database: Database;
  photoFiles: FileDirectory;
}

export const ignoreProgress: ReportProgress = async () => undefined;

/** Starts with the JPEG signature, which is all that an archive checks. */
export function createPhotoBytes(content: string | Uint8Array) {
  return new Uint8Array(Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(content)]));
}

export function createEntryWithPhotos(...photoIds: string[]) {
  const entry = createEntry({ photoIds });
  return { entry: [entry], photo: photoIds.map((id) => createPhoto({ id, entryId: entry.id })) };
}

/** Keeps the `updatedAt` of `records`, and writes a file for each photo. */
export async function createTestAccount(
  records: Partial<ArchiveRecords> = {},
): Promise<TestAccount> {
  const database = await createTestDatabase();
  const photoFiles = createMemoryDirectory();
  for (const { id } of records.photo ?? []) {
    await photoFiles.writeFile(getPhotoFileName(id), createPhotoBytes(`content of ${id}`));
  }
  await database.runTransaction(async (transaction) => {
    for (const type of RECORD_TYPES)
      await saveTimestampedRecords(transaction, type, records[type] ?? []);
  });
  return { database, photoFiles };
}

export function readAllRecords(database: Database) {
  return buildArchiveRecords(async (type) =>
    findRecords(database, type, await listRecordIds(database, type)),
  );
}

export async function readAccountContent({ database, photoFiles }: TestAccount) {
  const records = await readAllRecords(database);
  const files: Record<string, string> = {};
  for (const name of await photoFiles.listFileNames()) {
    files[name] = Buffer.from(await photoFiles.readFile(name)).toString('base64');
  }
  return { ...records, files };
}

export function createExportSource(account: TestAccount, locale: Locale = 'en'): ExportSource {
  const { t } = createTranslations(locale);
  const formatters = createFormatters(t, locale, false);
  return { ...account, downloadPhoto: async () => null, t, formatters };
}

export async function exportToBytes(source: ExportSource, reportProgress = ignoreProgress) {
  const file = createWritableFile();
  const summary = await exportArchive(source, file, reportProgress);
  return { summary, bytes: file.getBytes() };
}

export async function createArchiveBytes(records: Partial<ArchiveRecords>, locale: Locale = 'en') {
  const { bytes } = await exportToBytes(
    createExportSource(await createTestAccount(records), locale),
  );
  return bytes;
}

export async function importBytes(
  account: TestAccount,
  bytes: Uint8Array,
  reportProgress = ignoreProgress,
) {
  const pickedFile = { sizeBytes: bytes.length, openFile: async () => createReadableFile(bytes) };
  return importArchive(
    { ...account, createId: randomUUID },
    await readArchive(pickedFile, ignoreProgress),
    reportProgress,
  );
}
