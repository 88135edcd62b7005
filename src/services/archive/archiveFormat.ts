import { getPhotoFileName } from '@/domain/photo';
import { RECORD_TYPES, type RecordByType, type RecordType } from '@/domain/records';

export const FORMAT_NAME = 'norte-archive';
/** Increase it whenever a record type or field is added, removed or changed. */
export const FORMAT_VERSION = 1;
export const RECORDS_MEMBER_NAME = 'norte.json';

export const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;
export const BYTES_PER_GB = 1024 * BYTES_PER_MB;

/** Applies to the file and to its uncompressed content. Above the default storage quota. */
export const MAX_ARCHIVE_BYTES = 25 * BYTES_PER_GB;
export const MAX_MEMBER_COUNT = 200_000;
/** The records are parsed in memory. */
export const MAX_RECORDS_BYTES = 100 * BYTES_PER_MB;
/** The server accepts no larger photo. */
export const MAX_PHOTO_BYTES = 8 * BYTES_PER_MB;

export type ArchiveRecords = { [Type in RecordType]: RecordByType[Type][] };

export interface ArchiveContent {
  exportedAt: number;
  records: ArchiveRecords;
}

export async function buildArchiveRecords(
  getRecords: <Type extends RecordType>(type: Type) => Promise<RecordByType[Type][]>,
): Promise<ArchiveRecords> {
  const records: Partial<Record<RecordType, unknown>> = {};
  for (const type of RECORD_TYPES) records[type] = await getRecords(type);
  return records as ArchiveRecords;
}

export function countRecords(records: Record<RecordType, unknown[]>): number {
  return RECORD_TYPES.reduce((count, type) => count + records[type].length, 0);
}

export function getPhotoMemberName(photoId: string): string {
  return `photos/${getPhotoFileName(photoId)}`;
}

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}
