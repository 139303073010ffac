import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileAdapter } from './DeviceAdapters';
import { SHARED_FILE_DIRECTORY_NAME } from './share';

/** Where the Expo modules, and the share adapter, put their copies inside the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  SHARED_FILE_DIRECTORY_NAME,
];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileAdapter: FileAdapter = {
  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  // React Native's FormData takes this descriptor in place of a Blob, and streams the file.
  createUploadPart: async (uri) =>
    ({ uri, name: 'image.jpg', type: 'image/jpeg' }) as unknown as Blob,

  async persistFile(uri) {
    const file = new File(uri);
    const copy = new File(Paths.document, file.name);
    if (!copy.exists) await file.copy(copy);
    return copy.name;
  },

  getPersistedFileUri: (fileName) => new File(Paths.document, fileName).uri,

  deleteFile: async (fileName) => deleteIfPresent(new File(Paths.document, fileName)),

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
