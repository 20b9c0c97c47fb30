import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharer } from '../interfaces/fileExchange';
import { deleteIfExists } from './temporaryFiles';

const OUTGOING_DIRECTORY_NAME = 'outgoing';
const FLAG_GRANT_READ_URI_PERMISSION = 1;
// expo-file-system leaves these unescaped, and Android's URI parser rejects them.
const INVALID_URI_CHARACTER_PATTERN = /[[\]^|]/g;

export const expoFileSharer: FileSharer = {
  createOutgoingFile: async (fileName, mimeType) => {
    // The recipient sees `fileName`, so the creation time and a unique suffix name its directory.
    const directoryName = `${Date.now()}-${randomUUID()}`;
    const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME, directoryName);
    const file = new File(directory, fileName.replace(INVALID_URI_CHARACTER_PATTERN, '_'));
    file.create({ intermediates: true });

    const openShareSheet = () => shareAsync(file.uri, { mimeType });
    // The intent fails when no installed app can show `mimeType`.
    const openAndroidViewer = async () => {
      await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      }).catch(openShareSheet);
    };

    return {
      appendBytes: async (bytes) => file.write(bytes, { append: true }),
      openShareSheet,
      // iOS lists the apps that can show a file in its share sheet.
      openInViewer: Platform.OS === 'android' ? openAndroidViewer : openShareSheet,
      deleteFile: async () => deleteIfExists(directory),
    };
  },

  deleteFilesCreatedBefore: async (cutoffTime) => {
    const outgoingDirectory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
    if (!outgoingDirectory.exists) return;
    for (const directory of outgoingDirectory.list()) {
      if (Number.parseInt(directory.name, 10) < cutoffTime.getTime()) directory.delete();
    }
  },
};
