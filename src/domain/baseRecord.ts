import { z } from 'zod';

/** The id of a record that exists once per account, so that all devices edit the same record. */
export const SINGLETON_RECORD_ID = 'current';

/** Ids appear in file names and URL paths, so they contain no separators. */
export const recordIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,100}$/);

/** Milliseconds since the Unix epoch, up to the end of the year 9999. */
export const timestampSchema = z.int().min(0).max(253_402_300_799_999);

export const baseRecordSchema = z.object({ id: recordIdSchema, updatedAt: timestampSchema });
