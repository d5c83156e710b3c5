import { createMemoryStore } from './standIns/createMemoryStore.js';

export async function createPreviewAdapters() {
  return {
    settingsStore: createMemoryStore(),
    historyStore: createMemoryStore(),
    fileStore: { deleteDirectory() {}, deleteAllDirectories() {} },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    shareSheet: { shareText: async (text) => window.alert(text) },
    createId: () => crypto.randomUUID(),
  };
}
