import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { createDraftAnalysis } from '../../src/models/history/analysisSchema.js';
import { createHistoryRepository } from '../../src/services/createHistoryRepository.js';
import { createMemoryStore } from '../standIns/createMemoryStore.js';
import { createLargeHistory } from './createLargeHistory.js';
import { SAMPLE_CALCULATIONS } from './sampleCalculations.js';
import { importSampleFiles } from './sampleFiles.js';
import { seedSampleDeed } from './seedSampleDeed.js';

const HISTORY_NAMES = ['sample', 'unreadable', 'large'];
const LARGE_RECORD_COUNT = 5000;
const MS_PER_DAY = 24 * 60 * 60 * 1000;
// The fraction of an age orders the records within their day.
const AGE_DAYS_BY_DEED = { complete: 0, uncertain: 6.001, saleAgreement: 20 };
const CALCULATION_AGES_DAYS = [1, 1.003, 1.001, 6, 20.001];
const UNFINISHED_ANALYSES = [
  { id: 'sample-draft', ageDays: 1.002, changes: {} },
  {
    id: 'sample-failed',
    ageDays: 1.004,
    changes: { title: 'নানার দলিল', status: 'failed', errorCode: 'invalid_response' },
  },
];

const getPastTimestamp = (ageDays) => new Date(Date.now() - ageDays * MS_PER_DAY).toISOString();

async function seedRecords({ historyStore, fileStore }) {
  for (const [name, ageDays] of Object.entries(AGE_DAYS_BY_DEED)) {
    await seedSampleDeed({ historyStore, fileStore }, { name, createdAt: getPastTimestamp(ageDays) });
  }

  const { saveRecord } = createHistoryRepository({ store: historyStore, fileStore });
  for (const [index, calculation] of SAMPLE_CALCULATIONS.entries()) {
    saveRecord({ ...calculation, id: `sample-${index}`, createdAt: getPastTimestamp(CALCULATION_AGES_DAYS[index]) });
  }

  for (const { id, ageDays, changes } of UNFINISHED_ANALYSES) {
    const filePaths = await importSampleFiles(fileStore, id, 'photos');
    const createdAt = getPastTimestamp(ageDays);
    const draft = createDraftAnalysis({ id, createdAt, sourceType: 'photos', unitStandards: DEFAULT_UNIT_STANDARDS });
    saveRecord({ ...draft, filePaths, pageCount: filePaths.length, ...changes });
  }
}

function seedUnreadableData({ historyStore, settingsStore }) {
  historyStore.setString('record:sample-unreadable', '{');
  settingsStore.setString('settings', '{');
}

/** name is 'sample'; 'unreadable', which adds a damaged record and damaged settings; or 'large', kept in memory. */
export async function seedSampleHistory(adapters, { name }) {
  if (!HISTORY_NAMES.includes(name)) throw new RangeError(`name ${name} is not one of ${HISTORY_NAMES}`);
  if (name === 'large') adapters.historyStore = createMemoryStore(createLargeHistory(LARGE_RECORD_COUNT));
  await seedRecords(adapters);
  if (name === 'unreadable') seedUnreadableData(adapters);
}
