import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { camera } from './camera.js';
import { createMmkvStore } from './createMmkvStore.js';
import { createNetwork } from './createNetwork.js';
import { createRelayClient } from './createRelayClient.js';
import { documentPicker } from './documentPicker.js';
import { fileStore } from './fileStore.js';
import { imageEditor } from './imageEditor.js';
import { imagePicker } from './imagePicker.js';
import { KeepAwake } from './KeepAwake.js';
import { PdfView } from './PdfView.js';

/** Returns every capability of the phone that the app uses. */
export function createPhoneAdapters({ relayUrl }) {
  return {
    // The stores are separate, so that corruption of the history cannot change the unit standards.
    settingsStore: createMmkvStore('settings'),
    historyStore: createMmkvStore('history'),
    fileStore,
    camera,
    imagePicker,
    documentPicker,
    imageEditor,
    deedAnalyzer: createRelayClient({ relayUrl }),
    network: createNetwork(),
    clipboard: { copyText: (text) => setStringAsync(text) },
    shareSheet: { shareText: (text) => Share.share({ message: text }) },
    linking: { openSettings },
    createId: randomUUID,
    PdfView,
    KeepAwake,
  };
}
