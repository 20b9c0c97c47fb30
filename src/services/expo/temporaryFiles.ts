import { Directory, File, Paths } from 'expo-file-system';

// The subdirectories of the cache in which the Expo modules write their plaintext output.
const MODULE_DIRECTORY_NAMES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Print',
];

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function readAndDeleteFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    deleteIfExists(file);
  }
}

/** Deletes the plaintext that a terminated process left. Safe only at launch, when none is open. */
export function deleteAbandonedFiles(): void {
  for (const name of MODULE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
