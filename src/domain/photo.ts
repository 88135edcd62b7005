import { z } from 'zod';

import { baseRecordSchema, recordIdSchema } from './baseRecord';

export const photoSchema = baseRecordSchema.extend({
  entryId: recordIdSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});

export type Photo = z.infer<typeof photoSchema>;

/** The name is relative to the account's photo directory, which the system may move. */
export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}
