import { z } from 'zod';

import { baseRecordSchema, recordIdSchema } from './baseRecord';

const PHOTO_MAX_SIDE_PX = 2048;

export const photoSchema = baseRecordSchema.extend({
  entryId: recordIdSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoSize = Pick<Photo, 'width' | 'height'>;

/** The name is relative to the account's photo directory, which the system may move. */
export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** Scales a size down until its longest side is at most `PHOTO_MAX_SIDE_PX`. */
export function limitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, PHOTO_MAX_SIDE_PX / Math.max(width, height));
  const scaleSide = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
