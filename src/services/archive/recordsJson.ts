import { z } from 'zod';

import { timestampSchema } from '@/domain/baseRecord';
import {
  isLocalOnly,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
} from '@/domain/records';

import { ArchiveError } from './ArchiveError';
import {
  buildArchiveRecords,
  countRecords,
  FORMAT_NAME,
  FORMAT_VERSION,
  type ArchiveContent,
} from './archiveFormat';
import { createProgressCounter, type ReportProgress } from './progress';

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const versionSchema = z.object({ version: z.int().positive() });
const contentSchema = z.object({
  exportedAt: timestampSchema,
  records: z.record(z.enum(RECORD_TYPES), z.array(z.unknown())),
});

/** Yields the JSON text in parts, with one record on each line. */
export function* serializeRecordsJson({ exportedAt, records }: ArchiveContent): Generator<string> {
  yield `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"exportedAt":${exportedAt},"records":{`;
  for (const [typeIndex, type] of RECORD_TYPES.entries()) {
    yield `${getSeparator(typeIndex)}"${type}":[`;
    for (const [index, record] of records[type].entries()) {
      yield getSeparator(index) + JSON.stringify(record);
    }
    yield '\n]';
  }
  yield '\n}}\n';
}

/** Returns the importable records of `json`: all but AI consent and unfinished records. */
export async function parseRecordsJson(
  json: string,
  reportProgress: ReportProgress,
): Promise<ArchiveContent> {
  const root = parseJson(json);
  if (!formatSchema.safeParse(root).success) throw new ArchiveError('not_norte');
  const { version } = validateValue(versionSchema, root, []);
  if (version > FORMAT_VERSION) throw new ArchiveError('newer_version');
  const content = validateValue(contentSchema, root, []);
  const advanceProgress = createProgressCounter(reportProgress, countRecords(content.records));

  async function parseRecords<Type extends RecordType>(type: Type): Promise<RecordByType[Type][]> {
    // Consent is given in the app, to the provider that it names. A file cannot give it.
    if (type === 'aiConsent') return [];
    const recordsById = new Map<string, RecordByType[Type]>();
    for (const [index, value] of content.records[type].entries()) {
      const path = ['records', type, index];
      const record = validateValue(RECORD_SCHEMAS[type], value, path);
      if (recordsById.has(record.id)) throw createValidationError([...path, 'id']);
      recordsById.set(record.id, record);
      await advanceProgress(1);
    }
    return [...recordsById.values()].filter((record) => !isLocalOnly(type, record));
  }

  return { exportedAt: content.exportedAt, records: await buildArchiveRecords(parseRecords) };
}

function getSeparator(index: number): string {
  return index === 0 ? '\n' : ',\n';
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new ArchiveError('invalid_json');
  }
}

function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: PropertyKey[],
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createValidationError([...path, ...(result.error.issues[0]?.path ?? [])]);
}

function createValidationError(path: PropertyKey[]): ArchiveError {
  return new ArchiveError('invalid_record', z.core.toDotPath(path));
}
