import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker, PickedFileType } from '../interfaces/fileExchange';
import { compressImageFile } from './compressImageFile';
import { deleteIfExists } from './temporaryFiles';

// Android's document providers disagree on the MIME types of CSV and ZIP files.
const MIME_TYPES: Record<PickedFileType, string[]> = {
  pdf: ['application/pdf'],
  // An .xlsx file is selectable so that the importer can explain how to save it as CSV.
  csv: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  zip: ['application/zip', 'application/x-zip-compressed'],
};

function readFileRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const expoFilePicker: FilePicker = {
  pickImages: async (maxCount) => {
    // The system's photo picker needs no permission. At quality 1 it copies without re-encoding.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      quality: 1,
    });
    const uris = assets?.map((asset) => asset.uri) ?? [];
    try {
      const pages: Uint8Array[] = [];
      // Older Android pickers ignore `selectionLimit`. Sequential decoding bounds the memory use.
      for (const uri of uris.slice(0, maxCount)) pages.push(await compressImageFile(uri));
      return pages;
    } finally {
      for (const uri of uris) deleteIfExists(new File(uri));
    }
  },

  pickFile: async (fileType) => {
    const { assets } = await getDocumentAsync({
      type: MIME_TYPES[fileType],
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: copy.size,
      readBytes: async (offset, byteCount) => readFileRange(copy, offset, byteCount),
      deleteCopy: async () => deleteIfExists(copy),
    };
  },
};
