import type { TFunction } from 'i18next';

import { ApiError } from './api/ApiError';

/** Native modules report a full disk only in their message text. */
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space/i;

/** Returns the sentence that explains `error` to the person. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof ApiError) return t([`errors.${error.code}`, 'errors.unknown']);
  return t(isDiskFullError(error) ? 'errors.disk_full' : 'errors.unknown');
}

function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  return (
    DISK_FULL_PATTERN.test(String(error)) || ('cause' in error && isDiskFullError(error.cause))
  );
}
