import { getPhotoFileName } from '@/domain/photo';
import type { FileDirectory } from '@/platform/files';

/** Never rejects: `recoverJournal` deletes any file that remains. */
export async function deletePhotoFiles(
  photoFiles: FileDirectory,
  photoIds: string[],
): Promise<void> {
  await Promise.allSettled(photoIds.map((id) => photoFiles.deleteFile(getPhotoFileName(id))));
}
