import type { PhotoPicker } from '@/platform/photoPicker';

export const browserPhotoPicker: PhotoPicker = {};
