import { createHistoryRepository } from './createHistoryRepository.js';
import { createSettingsRepository } from './createSettingsRepository.js';

export function createServices(adapters) {
  const settingsRepository = createSettingsRepository(adapters.settingsStore);
  const historyRepository = createHistoryRepository({ store: adapters.historyStore, fileStore: adapters.fileStore });
  return { adapters, settingsRepository, historyRepository };
}
