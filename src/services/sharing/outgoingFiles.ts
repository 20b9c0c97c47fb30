import type { FileSharer, OutgoingFile } from '../interfaces/fileExchange';

interface FileMetadata {
  fileName: string;
  mimeType: string;
}

type FileOperation = (file: OutgoingFile) => Promise<void>;

/** Runs `operation` on a new file. A failure deletes the partial plaintext file. */
export async function runWithOutgoingFile(
  fileSharer: FileSharer,
  { fileName, mimeType }: FileMetadata,
  operation: FileOperation,
): Promise<void> {
  const file = await fileSharer.createOutgoingFile(fileName, mimeType);
  try {
    await operation(file);
  } catch (error) {
    await file.deleteFile();
    throw error;
  }
}

export function writeAndShareFile(
  fileSharer: FileSharer,
  metadata: FileMetadata,
  writeContent: FileOperation,
): Promise<void> {
  return runWithOutgoingFile(fileSharer, metadata, async (file) => {
    await writeContent(file);
    await file.openShareSheet();
  });
}
