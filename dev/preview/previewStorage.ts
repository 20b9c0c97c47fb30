import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStorage, SecureStorage } from '../../src/services/interfaces/storage';

const SECURE_KEY_PREFIX = 'preview.secure.';

export const previewSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(SECURE_KEY_PREFIX + key),
};

const openCache = () => caches.open('keelbook-files');

async function listRelativePaths(directory: string): Promise<string[]> {
  const prefix = `/${directory}/`;
  const requests = await (await openCache()).keys();
  return requests
    .map((request) => new URL(request.url).pathname)
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length));
}

/** Stores each file as a response in the browser's Cache Storage. */
export const previewFileStorage: FileStorage = {
  readFile: async (path) => {
    const response = await (await openCache()).match(`/${path}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },
  writeFile: async (path, bytes) =>
    (await openCache()).put(`/${path}`, new Response(bytes.slice())),
  deleteFile: async (path) => {
    await (await openCache()).delete(`/${path}`);
  },
  listFiles: async (directory) => {
    const names = (await listRelativePaths(directory)).filter((path) => !path.includes('/'));
    return Promise.all(
      names.map(async (name) => {
        const bytes = await previewFileStorage.readFile(`${directory}/${name}`);
        return { name, byteCount: bytes?.length ?? 0 };
      }),
    );
  },
  deleteDirectory: async (directory) => {
    for (const path of await listRelativePaths(directory)) {
      await previewFileStorage.deleteFile(`${directory}/${path}`);
    }
  },
};
