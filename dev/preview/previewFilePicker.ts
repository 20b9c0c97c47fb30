import { calculatePageDimensions, encodePage } from '../../src/lib/images/pageCompression';
import type { FilePicker } from '../../src/services/interfaces/fileExchange';

function openFileInput(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function compressImage(file: File): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = calculatePageDimensions(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return encodePage((quality) =>
    canvas.convertToBlob({ type: 'image/jpeg', quality }).then(readBlob),
  );
}

export const previewFilePicker: FilePicker = {
  pickImages: async (maxCount) => {
    const files = await openFileInput('image/*', maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(compressImage));
  },

  pickFile: async (fileType) => {
    const [file] = await openFileInput(`.${fileType}`, false);
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: (offset, byteCount) => readBlob(file.slice(offset, offset + byteCount)),
      // The browser reads the original file and makes no copy.
      deleteCopy: async () => {},
    };
  },
};
