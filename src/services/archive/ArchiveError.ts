export type ArchiveErrorCode =
  | 'not_zip'
  | 'not_norte'
  | 'multiple_exports'
  | 'newer_version'
  | 'truncated'
  | 'damaged'
  | 'damaged_member'
  | 'invalid_json'
  | 'invalid_record'
  | 'encrypted'
  | 'unsupported_compression'
  | 'archive_too_large'
  | 'too_many_members'
  | 'records_too_large'
  | 'photo_too_large';

/** The reason why a file cannot be imported. */
export class ArchiveError extends Error {
  override readonly name = 'ArchiveError';

  /** `location` is the ZIP member name or the JSON path that the error refers to. */
  constructor(
    readonly code: ArchiveErrorCode,
    readonly location = '',
  ) {
    super(`Cannot import the archive: ${code} ${location}`.trimEnd());
  }
}
