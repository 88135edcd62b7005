import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { runWithoutAppLock } from './appLockExemption';

export interface WritableFile {
  appendBytes: (bytes: Uint8Array) => void;
}

export interface ReadableFile {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface TemporaryFile {
  /** Deletes the app's copy of the file. Call it once. */
  dispose: () => void;
}

export interface ExportFile extends WritableFile, TemporaryFile {
  /** On Android the receiving app can still be opening the file when this resolves. */
  openShareSheet: () => Promise<void>;
}

export interface PickedFile extends TemporaryFile {
  name: string;
  /** Null when the document provider does not report it. */
  sizeBytes: number | null;
  openFile: () => Promise<ReadableFile>;
}

export interface ArchiveServices {
  createExportFile: (fileName: string) => ExportFile;
  /** Resolves to null when the picker is dismissed. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the files that a terminated process did not dispose of. */
  deleteTemporaryFiles: () => Promise<void>;
}

const TEMPORARY_DIRECTORY_NAME = 'archives';
const ZIP_MIME_TYPE = 'application/zip';
/** Android providers report a ZIP file from Windows or from an email under the other two types. */
const PICKER_MIME_TYPES = [
  ZIP_MIME_TYPE,
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const archiveServices: ArchiveServices = {
  createExportFile,
  pickFile,
  deleteTemporaryFiles: async () =>
    deleteDirectory(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME)),
};

function createExportFile(fileName: string): ExportFile {
  const { file, openHandle, dispose } = reserveTemporaryFile(fileName);
  file.create();
  const handle = openHandle(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => handle.writeBytes(bytes),
    openShareSheet: () =>
      runWithoutAppLock(() =>
        shareAsync(file.uri, { mimeType: ZIP_MIME_TYPE, UTI: 'public.zip-archive' }),
      ),
    dispose,
  };
}

async function pickFile(): Promise<PickedFile | null> {
  // copyToCacheDirectory copies on the main thread, which a large file would block for seconds.
  const { assets } = await runWithoutAppLock(() =>
    getDocumentAsync({ type: PICKER_MIME_TYPES, copyToCacheDirectory: false }),
  );
  const asset = assets?.[0];
  if (!asset) return null;

  const { file, openHandle, dispose } = reserveTemporaryFile('import.zip');
  // iOS returns a copy that the app owns. Android returns the original, which must not be moved.
  if (Platform.OS === 'ios') await new File(asset.uri).move(file);

  async function openFile(sourceUri: string): Promise<ReadableFile> {
    // A content URI can be a pipe, which does not support seeking.
    if (!file.exists) await new File(sourceUri).copy(file);
    const handle = openHandle(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      readBytes: async (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    };
  }

  return {
    name: asset.name,
    sizeBytes: asset.size ?? null,
    openFile: () => openFile(asset.uri),
    dispose,
  };
}

interface ReservedFile extends TemporaryFile {
  file: File;
  openHandle: (mode: FileMode) => FileHandle;
}

/** Each file has its own directory, because the share sheet displays `fileName`. */
function reserveTemporaryFile(fileName: string): ReservedFile {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, fileName);
  let handle: FileHandle | undefined;
  return {
    file,
    openHandle: (mode) => {
      handle = file.open(mode);
      return handle;
    },
    dispose: () => {
      handle?.close();
      deleteDirectory(directory);
    },
  };
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}
