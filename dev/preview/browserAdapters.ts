import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';

import type { DeviceAdapters } from '@/device/DeviceAdapters';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A blob URL ends with its page; a data URL survives a reload. */
async function convertToDataUrl(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  return new Promise((resolve) =>
    reader.addEventListener('load', () => resolve(String(reader.result))),
  );
}

/** Replaces the in-memory storage and files of `fakeAdapters` with the browser's. */
export function createBrowserAdapters(fakeAdapters: DeviceAdapters): DeviceAdapters {
  return {
    ...fakeAdapters,
    secureStore: AsyncStorage,
    files: {
      ...fakeAdapters.files,
      createUploadPart: readBlob,
      persistFile: convertToDataUrl,
      async pickDocument() {
        const file = (await getDocumentAsync()).assets?.[0]?.file;
        return file ? { byteCount: file.size, readText: () => file.text() } : null;
      },
    },
  };
}
