import { createMemoryStore } from '../../dev/standIns/createMemoryStore.js';
import { describeEntry } from '../../src/i18n/describeEntry.js';
import { getOriginalReading } from '../../src/models/deed/corrections/originalReading.js';
import { createHistoryRepository } from '../../src/services/createHistoryRepository.js';
import { createSettingsRepository } from '../../src/services/createSettingsRepository.js';
import storedValues from '../fixtures/storageFormat1.json';

const RECORD_IDS = [
  ...['corrected-deed', 'khatian', 'failed-analysis', 'offline-draft'],
  ...['reverse-share', 'triangle', 'owner-shares', 'quadrilateral', 'single-share', 'conversion', 'rectangle'],
];

const openHistory = () => createHistoryRepository({ store: createMemoryStore(storedValues.history) });

describe('a store of format 1', () => {
  test('keeps its settings', () => {
    expect(createSettingsRepository(createMemoryStore(storedValues.settings)).getSettings()).toMatchObject({
      kathaSqft: 1440,
      kaniDecimal: 120,
      decimals: 2,
      consentedProvider: { name: 'Google', retentionDays: 55 },
    });
  });

  test('lists every record, newest first', () => {
    const entries = openHistory().listEntries();

    expect(entries.map((entry) => entry.id)).toEqual(RECORD_IDS);
  });

  test('describes each entry of its index', () => {
    const entries = openHistory().listEntries();

    expect(entries.map((entry) => describeEntry(entry, 3).title)).toEqual(
      expect.arrayContaining(['বাবার দলিল', 'উত্তর ভিটা']),
    );
  });

  test('holds no key of a record after its deletion', () => {
    const store = createMemoryStore(storedValues.history);

    createHistoryRepository({ store, fileStore: { deleteDirectory() {} } }).deleteRecord('corrected-deed');

    expect(store.listKeys().filter((key) => key.endsWith('corrected-deed'))).toEqual([]);
  });

  test.each(RECORD_IDS)('opens the record %s whole', (id) => {
    expect(openHistory().getRecord(id)).toMatchObject(JSON.parse(storedValues.history[`record:${id}`]));
  });

  test('keeps the original reading of a corrected value', () => {
    const { result, originalTranscript } = openHistory().getRecord('corrected-deed');

    expect(getOriginalReading(result.transcript, originalTranscript, 'deedNumber').field.text).toBe('৪৭৩৬');
  });
});
