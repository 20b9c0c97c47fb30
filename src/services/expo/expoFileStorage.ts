import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../interfaces/storage';
import { deleteIfExists } from './temporaryFiles';

export const expoFileStorage: FileStorage = {
  readFile: async (path) => {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },

  writeFile: async (path, bytes) => {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // `move` changes its receiver's `uri`, so the clean-up must not use the same File instance.
    const temporaryUri = Paths.join(Paths.cache, `${randomUUID()}.partial`);
    try {
      const temporaryFile = new File(temporaryUri);
      temporaryFile.create();
      temporaryFile.write(bytes);
      await temporaryFile.move(destination, { overwrite: true });
    } finally {
      deleteIfExists(new File(temporaryUri));
    }
  },

  deleteFile: async (path) => deleteIfExists(new File(Paths.document, path)),

  listFiles: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, byteCount: file.size }));
  },

  deleteDirectory: async (directoryPath) =>
    deleteIfExists(new Directory(Paths.document, directoryPath)),
};
