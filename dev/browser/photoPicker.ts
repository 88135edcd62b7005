import { createPhotoPicker } from '@/platform/photoPicker';

/** The picker and the encoder run in a browser, where their temporary files are object URLs. */
export const browserPhotoPicker = createPhotoPicker({
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  deleteAllFiles: async () => undefined,
});
