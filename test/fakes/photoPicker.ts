import type { PhotoPicker, PhotoSelection } from '@/platform/photoPicker';

export function createPhotoSelection(
  photoCount: number,
  failure: PhotoSelection['failure'] = null,
): PhotoSelection {
  const photo = { bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9), width: 800, height: 600 };
  return { photos: Array.from({ length: photoCount }, () => photo), failure };
}

export function createFakePhotoPicker() {
  return {
    deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    pickPhotos: jest
      .fn<Promise<PhotoSelection>, Parameters<PhotoPicker['pickPhotos']>>()
      .mockResolvedValue(createPhotoSelection(1)),
  };
}
