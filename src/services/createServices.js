import { createAnalysisRunner } from './createAnalysisRunner.js';
import { createDraftEditor } from './createDraftEditor.js';
import { createHistoryRepository } from './createHistoryRepository.js';
import { createSettingsRepository } from './createSettingsRepository.js';

/** Creates the services, and repairs whatever the end of the previous process interrupted. */
export function createServices(adapters) {
  const settingsRepository = createSettingsRepository(adapters.settingsStore);
  const historyRepository = createHistoryRepository({ store: adapters.historyStore, fileStore: adapters.fileStore });
  const draftEditor = createDraftEditor({ adapters, historyRepository, settingsRepository });
  const analysisRunner = createAnalysisRunner({ adapters, draftEditor, historyRepository, settingsRepository });

  // A picked photo that cannot be recovered is still in the gallery, so that failure does not stop the app.
  draftEditor.recoverDrafts().catch(() => {});
  analysisRunner.recoverAnalyses();

  return { adapters, settingsRepository, historyRepository, draftEditor, analysisRunner };
}
