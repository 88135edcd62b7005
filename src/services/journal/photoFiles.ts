import { getPhotoFileName } from '@/domain/photo';
import type { FileDirectory } from '@/platform/files';

export async function deletePhotoFiles(
  photoFiles: FileDirectory,
  photoIds: string[],
): Promise<void> {
  await Promise.all(photoIds.map((id) => photoFiles.deleteFile(getPhotoFileName(id))));
}
