import { Directory, File, Paths } from 'expo-file-system';

/** A flat directory of files, created on the first write. */
export interface FileDirectory {
  /** Returns a URI for displaying the file, or null if it does not exist. Never store the URI. */
  findUri: (fileName: string) => Promise<string | null>;
  readFile: (fileName: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Writes atomically: an interrupted write leaves no partial file under `fileName`. */
  writeFile: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
  deleteAllFiles: () => Promise<void>;
}

export type OpenDirectory = (location: 'document' | 'cache', name: string) => FileDirectory;

export const openDirectory: OpenDirectory = (location, name) => {
  const directory = new Directory(Paths[location], name);
  return {
    findUri: async (fileName) => {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    readFile: (fileName) => new File(directory, fileName).bytes(),
    writeFile: async (fileName, bytes) => {
      directory.create({ idempotent: true, intermediates: true });
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      temporaryFile.write(bytes);
      temporaryFile.moveSync(new File(directory, fileName), { overwrite: true });
    },
    deleteFile: async (fileName) => {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    listFileNames: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    deleteAllFiles: async () => {
      if (directory.exists) directory.delete();
    },
  };
};
