import { randomUUID } from 'node:crypto';
import { createFakeAnalyzer } from '../../dev/standIns/createFakeAnalyzer.js';
import { createMemoryStore } from '../../dev/standIns/createMemoryStore.js';
import { createHistoryRepository } from '../../src/services/createHistoryRepository.js';
import { createFakeDevice } from './createFakeDevice.js';

/** Passing the same adapters to a second App, or to createServices again, restarts the app on the same phone. */
export function createTestAdapters(overrides = {}) {
  return {
    ...createFakeDevice(),
    settingsStore: createMemoryStore(),
    historyStore: createMemoryStore(),
    deedAnalyzer: createFakeAnalyzer(),
    clipboard: { copyText: jest.fn(async () => {}) },
    shareSheet: { shareText: jest.fn(async () => {}) },
    linking: { openSettings: jest.fn(async () => {}) },
    createId: () => randomUUID(),
    ...overrides,
  };
}

export function createAdaptersWithRecords(records) {
  const adapters = createTestAdapters();
  const { saveRecord } = createHistoryRepository({ store: adapters.historyStore, fileStore: adapters.fileStore });
  records.forEach(saveRecord);
  return adapters;
}
