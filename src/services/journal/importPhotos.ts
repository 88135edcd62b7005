import type { EntryDraft } from '@/domain/entryDraft';
import { getPhotoFileName } from '@/domain/photo';
import type { PhotoPicker, PhotoSource, PickerFailure } from '@/platform/photoPicker';

import type { Account } from '../account/account';

export interface PhotoImport {
  photos: EntryDraft['addedPhotos'];
  failure: PickerFailure | 'limitReached' | null;
}

/** Lets the person pick up to `maxCount` photos, and writes their files to the account. */
export async function importPhotos(
  { photoFiles, createId }: Pick<Account, 'photoFiles' | 'createId'>,
  photoPicker: PhotoPicker,
  { source, maxCount }: { source: PhotoSource; maxCount: number },
): Promise<PhotoImport> {
  if (maxCount === 0) return { photos: [], failure: 'limitReached' };
  const selection = await photoPicker.pickPhotos(source, maxCount);
  const photos: PhotoImport['photos'] = [];
  for (const { bytes, width, height } of selection.photos.slice(0, maxCount)) {
    const id = createId();
    await photoFiles.writeFile(getPhotoFileName(id), bytes);
    photos.push({ id, width, height });
  }
  const isOverLimit = selection.photos.length > maxCount;
  return { photos, failure: isOverLimit ? 'limitReached' : selection.failure };
}
