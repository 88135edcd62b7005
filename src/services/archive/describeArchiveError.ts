import type { TFunction } from 'i18next';

import type { ArchiveError, ArchiveErrorCode } from './ArchiveError';
import {
  BYTES_PER_GB,
  BYTES_PER_MB,
  MAX_ARCHIVE_BYTES,
  MAX_MEMBER_COUNT,
  MAX_PHOTO_BYTES,
  MAX_RECORDS_BYTES,
} from './archiveFormat';

const CATEGORIES = {
  not_zip: 'foreign',
  not_norte: 'foreign',
  newer_version: 'newer',
  truncated: 'damaged',
  damaged: 'damaged',
  damaged_member: 'damaged',
  invalid_json: 'damaged',
  invalid_record: 'damaged',
  multiple_exports: 'unsupported',
  encrypted: 'unsupported',
  unsupported_compression: 'unsupported',
  archive_too_large: 'oversized',
  too_many_members: 'oversized',
  records_too_large: 'oversized',
  photo_too_large: 'oversized',
} as const satisfies Record<ArchiveErrorCode, string>;

export function describeArchiveError(
  { code, location }: ArchiveError,
  t: TFunction,
): { title: string; message: string } {
  return {
    title: t(`archive.errorTitles.${CATEGORIES[code]}`),
    message: t(`archive.errors.${code}`, {
      location,
      maxArchiveGb: MAX_ARCHIVE_BYTES / BYTES_PER_GB,
      maxMemberCount: MAX_MEMBER_COUNT,
      maxRecordsMb: MAX_RECORDS_BYTES / BYTES_PER_MB,
      maxPhotoMb: MAX_PHOTO_BYTES / BYTES_PER_MB,
    }),
  };
}
