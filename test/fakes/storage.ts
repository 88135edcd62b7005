import type { FileDirectory } from '@/platform/files';
import type { KeyValueStorage } from '@/platform/storage';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export function createMemoryDirectory(): FileDirectory {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    findUri: async (fileName) => (files.has(fileName) ? `file:///memory/${fileName}` : null),
    readFile: async (fileName) =>
      files.get(fileName) ?? Promise.reject(new Error(`File ${fileName} does not exist`)),
    writeFile: async (fileName, bytes) => void files.set(fileName, bytes),
    deleteFile: async (fileName) => void files.delete(fileName),
    listFileNames: async () => [...files.keys()],
    deleteAllFiles: async () => files.clear(),
  };
}
