// Mocks the libraries that the phone's adapters call. expo-file-system and react-native-mmkv bring in-memory mocks of
// their own; NetInfo, expo-camera and react-native-pdf run as they are over a mock native module.
// Import this file before any adapter.

import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

jest.mock('expo-image-manipulator', () => jest.requireActual('./mockImageManipulator.js'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv/src/createMMKV/createMockMMKV').createMockMMKV),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/mock/cache' }, unlink: async () => {} },
  ios: { excludeFromBackupKey: jest.fn(async () => {}) },
}));

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'cellular', isConnected: true });
NativeModules.RNCNetInfo.configure = jest.fn();

/** Writes a file into the cache, as the camera and the pickers do, and returns its URI. */
export function writeCacheFile(relativePath, content) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(typeof content === 'string' ? content : JSON.stringify(content));
  return file.uri;
}

afterEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});
