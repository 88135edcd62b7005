import type { ArchiveServices, ExportFile, PickedFile } from '@/platform/archive';

/** A download replaces the share sheet, and a file input replaces the document picker. */
export const browserArchiveServices: ArchiveServices = {
  createExportFile,
  pickFile,
  deleteTemporaryFiles: async () => undefined,
};

function createExportFile(fileName: string): ExportFile {
  const chunks: BlobPart[] = [];
  const link = document.createElement('a');
  link.download = fileName;
  return {
    appendBytes: (bytes) => void chunks.push(bytes.slice()),
    openShareSheet: async () => {
      link.href ||= URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
      link.click();
    },
    dispose: () => URL.revokeObjectURL(link.href),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.zip';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    openFile: async () => ({
      sizeBytes: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    }),
    dispose: () => undefined,
  };
}
