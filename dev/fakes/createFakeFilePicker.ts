import type { PickedFile } from '../../src/services/interfaces/fileExchange';
import { createResultQueue } from './createResultQueue';

/** With an empty queue, the simulated user cancels the picker. */
export function createFakeFilePicker() {
  const imageQueue = createResultQueue<Uint8Array[]>();
  const fileQueue = createResultQueue<{ name: string; bytes: Uint8Array }>();
  const undeletedCopyNames = new Set<string>();

  return {
    pickImages: async (maxCount: number) => (imageQueue.dequeueResult() ?? []).slice(0, maxCount),
    pickFile: async (): Promise<PickedFile | null> => {
      const file = fileQueue.dequeueResult();
      if (!file) return null;
      undeletedCopyNames.add(file.name);
      return {
        name: file.name,
        byteCount: file.bytes.length,
        readBytes: async (offset, byteCount) => file.bytes.slice(offset, offset + byteCount),
        deleteCopy: async () => {
          undeletedCopyNames.delete(file.name);
        },
      };
    },

    undeletedCopyNames,
    queueImages: imageQueue.enqueueResult,
    queueImageError: imageQueue.enqueueError,
    queueFile: (name: string, bytes: Uint8Array) =>
      fileQueue.enqueueResult({ name, bytes: new Uint8Array(bytes) }),
  };
}
