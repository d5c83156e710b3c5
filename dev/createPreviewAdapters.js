import { createRelayClient } from '../src/adapters/createRelayClient.js';
import { browserImageEditor } from './standIns/browserImageEditor.js';
import { BrowserPdfView } from './standIns/BrowserPdfView.js';
import { browserDocumentPicker, browserImagePicker } from './standIns/browserPickers.js';
import { createBrowserFileStore } from './standIns/createBrowserFileStore.js';
import { createFakeAnalyzer } from './standIns/createFakeAnalyzer.js';
import { createLocalStore } from './standIns/createLocalStore.js';
import { readBlob } from './standIns/readBlob.js';
import { SampleCameraView } from './standIns/SampleCameraView.js';
import { simulateFullStorage } from './standIns/simulateFullStorage.js';

function createAnalyzer({ analyzer: responseName, reader }) {
  if (responseName || reader) return createFakeAnalyzer({ responseName, reader });
  return createRelayClient({
    relayUrl: process.env.EXPO_PUBLIC_RELAY_URL,
    createFilePart: async ({ uri, name, type }) => new File([await readBlob(uri)], name, { type }),
  });
}

function createCamera(cameraState) {
  const hasPermission = async () => cameraState !== 'denied';
  return {
    hasPermission,
    requestPermission: hasPermission,
    CameraView: (props) => <SampleCameraView {...props} isFailing={cameraState === 'failing'} />,
  };
}

/**
 * Returns the browser's stand-ins for the phone. URL parameters select their behaviour:
 * analyzer=deed|not_a_deed|malformed|delayed|ERROR_CODE, reader=gemini, network=offline, camera=denied|failing,
 * storage=full and files=missing.
 */
export async function createPreviewAdapters(urlParameters) {
  const parameters = Object.fromEntries(urlParameters);
  const adapters = {
    settingsStore: createLocalStore('settings'),
    historyStore: createLocalStore('history'),
    fileStore: await createBrowserFileStore(),
    camera: createCamera(parameters.camera),
    imagePicker: browserImagePicker,
    documentPicker: browserDocumentPicker,
    imageEditor: browserImageEditor,
    deedAnalyzer: createAnalyzer(parameters),
    network: { isOffline: async () => parameters.network === 'offline' },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    shareSheet: { shareText: async (text) => window.alert(text) },
    linking: { openSettings: async () => window.alert('A phone opens its system settings here.') },
    createId: () => crypto.randomUUID(),
    PdfView: BrowserPdfView,
    KeepAwake: () => null,
  };

  if (parameters.files === 'missing') adapters.fileStore.getFileSize = () => null;
  // The storage fills at the first press, after any sample has been stored.
  if (parameters.storage === 'full') {
    window.addEventListener('pointerdown', () => simulateFullStorage(adapters), { capture: true });
  }
  return adapters;
}
