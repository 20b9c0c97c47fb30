import type { FileSharer, OutgoingFile } from '../interfaces/fileExchange';

/** Opens the share sheet for a new file. A failure deletes the partial plaintext file. */
export async function writeAndShareFile(
  fileSharer: FileSharer,
  { fileName, mimeType }: { fileName: string; mimeType: string },
  writeContent: (file: OutgoingFile) => Promise<void>,
): Promise<void> {
  const file = await fileSharer.createOutgoingFile(fileName, mimeType);
  try {
    await writeContent(file);
    await file.openShareSheet();
  } catch (error) {
    await file.deleteFile();
    throw error;
  }
}
