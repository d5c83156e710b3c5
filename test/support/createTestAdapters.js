import { randomUUID } from 'node:crypto';
import { createMemoryStore } from '../../dev/standIns/createMemoryStore.js';

export function createTestAdapters(overrides = {}) {
  return {
    settingsStore: createMemoryStore(),
    historyStore: createMemoryStore(),
    fileStore: { deleteDirectory() {}, deleteAllDirectories() {} },
    clipboard: { copyText: jest.fn(async () => {}) },
    shareSheet: { shareText: jest.fn(async () => {}) },
    createId: randomUUID,
    ...overrides,
  };
}
