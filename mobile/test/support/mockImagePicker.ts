import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Import this module before the app, so that the app receives these mocks.
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

export const CONVERTED_URI = 'file:///cache/converted.jpg';

/** Makes the picker return a HEIC file, and returns the manipulator's mock functions. */
export function mockPickedImage({
  width = 800,
  height = 600,
  fileSize = 1000,
  convertedUri = CONVERTED_URI,
} = {}) {
  const resize = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: convertedUri }));
  const renderAsync = jest.fn(async () => ({ width, height, saveAsync }));
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///IMG_1.HEIC', fileSize }] });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync });
  return { resize, renderAsync, saveAsync };
}
