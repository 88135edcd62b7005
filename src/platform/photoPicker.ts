import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { limitPhotoSize, type PhotoSize } from '@/domain/photo';

import { runWithoutAppLock } from './appLockExemption';
import { openDirectory } from './files';

const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';
export type PickerFailure = 'cameraDenied' | 'unreadable';

/** An upright JPEG within the size limit, without the metadata of its original. */
interface EncodedPhoto extends PhotoSize {
  bytes: Uint8Array<ArrayBuffer>;
}

/** `photos` holds the readable part of the selection, and is empty if the person cancelled. */
export interface PhotoSelection {
  photos: EncodedPhoto[];
  failure: PickerFailure | null;
}

export interface PhotoPicker {
  /** `maxCount` must be at least 1: the system pickers treat 0 as unlimited. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PhotoSelection>;
  /** Deletes the copies that a terminated process left behind. */
  deleteTemporaryFiles: () => Promise<void>;
}

/** The copies that the picker and the encoder create. Originals among them still hold GPS tags. */
interface TemporaryFiles {
  readFile: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  deleteFile: (uri: string) => void;
  deleteAllFiles: () => Promise<void>;
}

const FAILURES_BY_ERROR_CODE: Record<string, PickerFailure> = {
  // Android 9 and earlier also ask for storage access when the camera opens.
  ERR_USER_REJECTED_PERMISSIONS: 'cameraDenied',
  ERR_FAILED_TO_READ_FILE: 'unreadable',
  ERR_FAILED_TO_READ_IMAGE: 'unreadable',
};

export function createPhotoPicker(temporaryFiles: TemporaryFiles): PhotoPicker {
  async function encodePhoto(originalUri: string): Promise<EncodedPhoto | null> {
    const jpeg = await renderJpeg(originalUri);
    if (!jpeg) return null;
    const { uri, width, height } = jpeg;
    const bytes = await temporaryFiles.readFile(uri).finally(() => temporaryFiles.deleteFile(uri));
    return { bytes, width, height };
  }

  async function encodeSelection(originalUris: string[]): Promise<PhotoSelection> {
    const photos: EncodedPhoto[] = [];
    try {
      // One at a time: a decoded 48-megapixel image takes about 200 MB.
      for (const uri of originalUris) {
        const photo = await encodePhoto(uri);
        if (photo) photos.push(photo);
      }
    } finally {
      originalUris.forEach((uri) => temporaryFiles.deleteFile(uri));
    }
    return { photos, failure: photos.length < originalUris.length ? 'unreadable' : null };
  }

  return {
    deleteTemporaryFiles: temporaryFiles.deleteAllFiles,
    pickPhotos: async (source, maxCount) => {
      const result = await runWithoutAppLock(() => launchPicker(source, maxCount)).catch(mapError);
      if (typeof result === 'string') return { photos: [], failure: result };
      return encodeSelection(result.assets?.map(({ uri }) => uri) ?? []);
    },
  };
}

export const photoPicker = createPhotoPicker({
  readFile: (uri) => new File(uri).bytes(),
  deleteFile: (uri) => {
    // For an unknown media type, Android returns the content URI of the person's own file.
    if (!uri.startsWith('file:')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  deleteAllFiles: async () => {
    await openDirectory('cache', 'ImagePicker').deleteAllFiles();
    await openDirectory('cache', 'ImageManipulator').deleteAllFiles();
  },
});

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePickerResult | PickerFailure> {
  if (source === 'camera') {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? launchCameraAsync({ mediaTypes: 'images' }) : 'cameraDenied';
  }
  // The system's library picker needs no permission.
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
}

function mapError(error: Error & { code?: string }): PickerFailure {
  const failure = FAILURES_BY_ERROR_CODE[error.code ?? ''];
  if (!failure) throw error;
  return failure;
}

/** Writes the pixels of `uri` to a new file. Returns null if `uri` cannot be decoded. */
async function renderJpeg(uri: string): Promise<ImageResult | null> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Decoding applies the EXIF orientation, so this is the upright size.
    const original = await context.renderAsync().catch(() => null);
    if (!original) return null;
    const size = limitPhotoSize(original);
    original.release();
    const resized = await context.resize(size).renderAsync();
    return await resized
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => resized.release());
  } finally {
    context.release();
  }
}
