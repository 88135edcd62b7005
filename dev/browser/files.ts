import type { OpenDirectory } from '@/platform/files';

/** Stores files in the origin private file system, so that they survive a reload. */
export const openBrowserDirectory: OpenDirectory = (location, name) => {
  async function getDirectory(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(`${location}-${name}`, { create: true });
  }

  async function getFile(fileName: string): Promise<File> {
    const handle = await (await getDirectory()).getFileHandle(fileName);
    return handle.getFile();
  }

  async function listFileNames(): Promise<string[]> {
    return Array.fromAsync((await getDirectory()).keys());
  }

  async function deleteFile(fileName: string): Promise<void> {
    await (await getDirectory()).removeEntry(fileName).catch(ignoreNotFound);
  }

  return {
    listFileNames,
    deleteFile,
    findUri: (fileName) => getFile(fileName).then(URL.createObjectURL, ignoreNotFound),
    readFile: async (fileName) => new Uint8Array(await (await getFile(fileName)).arrayBuffer()),
    writeFile: async (fileName, bytes) => {
      const handle = await (await getDirectory()).getFileHandle(fileName, { create: true });
      await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
    },
    deleteAllFiles: async () => {
      await Promise.all((await listFileNames()).map(deleteFile));
    },
  };
};

function ignoreNotFound(error: Error): null {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}
