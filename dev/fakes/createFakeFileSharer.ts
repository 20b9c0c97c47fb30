import { concatBytes } from '@noble/hashes/utils.js';

import type { Clock } from '../../src/services/interfaces/device';
import type { OutgoingFile } from '../../src/services/interfaces/fileExchange';

interface DeliveredFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export function createFakeFileSharer(clock: Clock) {
  const cachedFiles = new Set<{ fileName: string; createdAt: Date }>();
  const sharedFiles: DeliveredFile[] = [];
  const viewedFiles: DeliveredFile[] = [];

  return {
    createOutgoingFile: async (fileName: string, mimeType: string): Promise<OutgoingFile> => {
      if (/[/\\]/.test(fileName)) throw new Error(`fileName "${fileName}" has a path separator`);
      const chunks: Uint8Array[] = [];
      const cachedFile = { fileName, createdAt: clock.getCurrentTime() };
      const readFile = () => ({ fileName, mimeType, bytes: concatBytes(...chunks) });
      cachedFiles.add(cachedFile);
      return {
        appendBytes: async (bytes) => void chunks.push(new Uint8Array(bytes)),
        openShareSheet: async () => void sharedFiles.push(readFile()),
        openInViewer: async () => void viewedFiles.push(readFile()),
        deleteFile: async () => void cachedFiles.delete(cachedFile),
      };
    },
    deleteFilesCreatedBefore: async (cutoffTime: Date) => {
      for (const file of cachedFiles) if (file.createdAt < cutoffTime) cachedFiles.delete(file);
    },

    sharedFiles,
    viewedFiles,
    listCachedFileNames: () => [...cachedFiles].map(({ fileName }) => fileName),
  };
}
