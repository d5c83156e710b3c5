import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../src/models/deed/buildDeedSummary.js';
import { createDraftAnalysis } from '../../src/models/history/analysisSchema.js';
import { createHistoryRepository } from '../../src/services/createHistoryRepository.js';
import { createMemoryStore } from '../standIns/createMemoryStore.js';
import { SAMPLE_CALCULATIONS } from './sampleCalculations.js';
import { SAMPLE_TRANSCRIPTS } from './sampleTranscripts.js';

const RECORD_INTERVAL_MS = 5 * 60 * 60 * 1000;

function listRecordTemplates() {
  const unitStandards = DEFAULT_UNIT_STANDARDS;
  const emptyDraft = createDraftAnalysis({ createdAt: new Date().toISOString(), sourceType: 'photos', unitStandards });
  const draft = { ...emptyDraft, filePaths: ['page-1.jpg'], pageCount: 1 };
  const deeds = ['complete', 'uncertain', 'findings', 'manyParties'].map((name) => {
    const result = buildDeedSummary(SAMPLE_TRANSCRIPTS[name], unitStandards);
    return { ...draft, status: 'done', result, originalTranscript: result.transcript };
  });
  return [...deeds, draft, ...SAMPLE_CALCULATIONS];
}

/** Returns the stored values, by key, of a history that is 40% deeds, 10% drafts and 50% calculations. */
export function createLargeHistory(recordCount) {
  const store = createMemoryStore();
  const { saveRecord } = createHistoryRepository({ store });
  const templates = listRecordTemplates();
  for (let index = 0; index < recordCount; index += 1) {
    const createdAt = new Date(Date.now() - (recordCount - index) * RECORD_INTERVAL_MS).toISOString();
    saveRecord({ ...templates[index % templates.length], id: crypto.randomUUID(), createdAt });
  }
  // MMKV lists keys in hash order, so sorting by the random id keeps the history from loading presorted.
  const keys = store.listKeys().sort();
  return Object.fromEntries(keys.map((key) => [key, store.getString(key)]));
}
