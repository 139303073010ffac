import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareAdapter } from './DeviceAdapters';

export const SHARED_FILE_DIRECTORY_NAME = 'Shared';

/** The receiving app may read the file after the sheet has closed, so it stays until sign-out. */
function createSharedFile(fileName: string): File {
  const file = new File(Paths.cache, SHARED_FILE_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const shareAdapter: ShareAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, text }) {
    const file = createSharedFile(fileName);
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  async shareDownload({ fileName, mimeType, url, headers }) {
    const file = createSharedFile(fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};
