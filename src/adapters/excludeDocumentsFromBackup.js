import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** Keeps the pages and the MMKV stores out of iCloud. On Android, the manifest does the same. */
export async function excludeDocumentsFromBackup() {
  if (Platform.OS !== 'ios') return;
  // The library adds the scheme itself.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
