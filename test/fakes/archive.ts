import type { ArchiveServices, ReadableFile } from '@/platform/archive';

export function createReadableFile(bytes: Uint8Array): ReadableFile {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function createWritableFile() {
  const chunks: Uint8Array[] = [];
  return {
    appendBytes: (bytes: Uint8Array) => void chunks.push(bytes.slice()),
    getBytes: () => new Uint8Array(Buffer.concat(chunks)),
  };
}

export function createFakeArchiveServices() {
  const temporaryFileNames = new Set<string>();
  const sharedFiles: { name: string; bytes: Uint8Array }[] = [];
  let selectedFile: ReadableFile | null = null;

  function createTemporaryFile(name: string) {
    temporaryFileNames.add(name);
    return { name, dispose: () => void temporaryFileNames.delete(name) };
  }

  const services: ArchiveServices = {
    createExportFile: (name) => {
      const { appendBytes, getBytes } = createWritableFile();
      return {
        ...createTemporaryFile(name),
        appendBytes,
        openShareSheet: async () => void sharedFiles.push({ name, bytes: getBytes() }),
      };
    },
    pickFile: async () => {
      const file = selectedFile;
      if (!file) return null;
      return {
        ...createTemporaryFile('picked.zip'),
        sizeBytes: file.sizeBytes,
        openFile: async () => file,
      };
    },
    deleteTemporaryFiles: async () => temporaryFileNames.clear(),
  };

  return {
    ...services,
    sharedFiles,
    temporaryFileNames,
    /** Sets the result of the document picker. */
    selectFile: (file: ReadableFile) => {
      selectedFile = file;
    },
  };
}
