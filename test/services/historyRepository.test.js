import { createMemoryStore } from '../../dev/standIns/createMemoryStore.js';
import { createHistoryRepository } from '../../src/services/createHistoryRepository.js';
import { buildCalcRecord, buildDraft } from '../support/recordBuilders.js';

let store;
let directoryIds;
let fileStore;

beforeEach(() => {
  store = createMemoryStore();
  directoryIds = new Set(['analysis-1']);
  fileStore = { deleteDirectory: (id) => directoryIds.delete(id), deleteAllDirectories: () => directoryIds.clear() };
});

const openRepository = (adapters = { store, fileStore }) => createHistoryRepository(adapters);
const listIds = (repository) => repository.listEntries().map((entry) => entry.id);
const listStoredValues = () => store.listKeys().map((key) => [key, store.getString(key)]);

function throwDiskError() {
  throw new Error('ENOSPC');
}

/** Runs an operation on a repository whose writes stop, as at a kill, after writeCount of them. */
function runUntilKilled(writeCount, runOperation) {
  let remainingWriteCount = writeCount;

  function limitWrites(adapter, methodNames) {
    const limitedAdapter = { ...adapter };
    for (const methodName of methodNames) {
      limitedAdapter[methodName] = (...parameters) => {
        if (remainingWriteCount > 0) adapter[methodName](...parameters);
        remainingWriteCount -= 1;
      };
    }
    return limitedAdapter;
  }

  runOperation(
    openRepository({
      store: limitWrites(store, ['setString', 'removeKey', 'resetStore']),
      fileStore: limitWrites(fileStore, ['deleteDirectory', 'deleteAllDirectories']),
    }),
  );
}

describe('saving', () => {
  test('returns the same record after a restart', () => {
    openRepository().saveRecord(buildCalcRecord());

    expect(openRepository().getRecord('calculation-1')).toEqual(buildCalcRecord());
  });

  test('lists the newest record first, before and after a restart', () => {
    const repository = openRepository();
    repository.saveRecord(buildCalcRecord({ id: 'march', createdAt: '2026-03-01T00:00:00.000Z' }));
    repository.saveRecord(buildCalcRecord({ id: 'january', createdAt: '2026-01-01T00:00:00.000Z' }));
    repository.saveRecord(buildCalcRecord({ id: 'june', createdAt: '2026-06-01T00:00:00.000Z' }));

    expect(listIds(repository)).toEqual(['june', 'march', 'january']);
    expect(listIds(openRepository())).toEqual(['june', 'march', 'january']);
  });

  test('refuses a record that would not load again', () => {
    expect(() => openRepository().saveRecord(buildCalcRecord({ outputs: { sqft: NaN } }))).toThrow();
    expect(store.listKeys()).toEqual([]);
  });

  test('does not restore a deleted analysis on a late update', () => {
    const repository = openRepository();
    repository.saveRecord(buildDraft());
    repository.deleteRecord('analysis-1');

    repository.updateAnalysis('analysis-1', { status: 'failed' });

    expect(listIds(openRepository())).toEqual([]);
  });

  test.each([
    [1, 'আগের নাম'],
    [2, 'আগের নাম'],
    [3, 'নতুন নাম'],
  ])('keeps the index equal to the record when killed after write %i', (writeCount, expectedTitle) => {
    openRepository().saveRecord(buildDraft({ title: 'আগের নাম' }));

    runUntilKilled(writeCount, (repository) => repository.updateAnalysis('analysis-1', { title: 'নতুন নাম' }));

    expect(openRepository().getRecord('analysis-1').title).toBe(expectedTitle);
    expect(openRepository().listEntries()[0].title).toBe(expectedTitle);
  });
});

describe('a full disk', () => {
  test('is reported, and the record is not listed as saved', () => {
    const repository = openRepository();
    store.setString = throwDiskError;

    expect(() => repository.saveRecord(buildCalcRecord())).toThrow(
      expect.objectContaining({ errorCode: 'write_failed' }),
    );
    expect(listIds(repository)).toEqual([]);
  });

  test('still opens a history whose index must be rebuilt', () => {
    store.setString('record:calculation-1', JSON.stringify(buildCalcRecord()));
    store.setString = throwDiskError;

    expect(openRepository().listEntries()).toMatchObject([{ title: 'বিলের জমি' }]);
  });
});

describe('deleting', () => {
  beforeEach(() => {
    openRepository().saveRecord(buildDraft());
    openRepository().saveRecord(buildCalcRecord());
  });

  test('keeps the record and its files when killed before the tombstone', () => {
    runUntilKilled(1, (repository) => repository.deleteRecord('analysis-1'));

    expect(listIds(openRepository())).toEqual(['calculation-1', 'analysis-1']);
    expect([...directoryIds]).toEqual(['analysis-1']);
  });

  test.each([2, 3, 4, 5, 6])('removes the record and its files when killed after write %i', (writeCount) => {
    runUntilKilled(writeCount, (repository) => repository.deleteRecord('analysis-1'));

    expect(listIds(openRepository())).toEqual(['calculation-1']);
    expect([...directoryIds]).toEqual([]);
    expect(store.listKeys().filter((key) => key.includes('analysis-1'))).toEqual([]);
  });

  test.each([2, 3, 4])('removes everything when "delete all" is killed after write %i', (writeCount) => {
    runUntilKilled(writeCount, (repository) => repository.deleteAllRecords());

    expect(listIds(openRepository())).toEqual([]);
    expect([...directoryIds]).toEqual([]);
  });

  test('does not repeat at startup a "delete all" that was reported as failed', () => {
    const repository = openRepository({ store, fileStore: { deleteAllDirectories: throwDiskError } });

    expect(() => repository.deleteAllRecords()).toThrow(expect.objectContaining({ errorCode: 'write_failed' }));
    expect(listIds(openRepository())).toEqual(['calculation-1', 'analysis-1']);
  });

  test('keeps a record that is saved after a "delete all" was resumed on a full disk', () => {
    runUntilKilled(2, (repository) => repository.deleteAllRecords());
    const fullStore = { ...store, setString: throwDiskError };
    const repository = openRepository({ store: fullStore, fileStore });
    fullStore.setString = store.setString;

    repository.saveRecord(buildCalcRecord({ id: 'later' }));

    expect(listIds(openRepository())).toEqual(['later']);
  });

  test('never deletes files because the store does not list them', () => {
    store.resetStore();

    openRepository();

    expect([...directoryIds]).toEqual(['analysis-1']);
  });
});

describe('corruption', () => {
  beforeEach(() => openRepository().saveRecord(buildCalcRecord()));

  test('rebuilds a missing index', () => {
    store.removeKey('index2:calculation-1');

    expect(openRepository().listEntries()).toMatchObject([{ kind: 'convert', title: 'বিলের জমি' }]);
  });

  test('rebuilds a corrupt index entry', () => {
    store.setString('index2:calculation-1', '{"id":');

    expect(openRepository().listEntries()).toMatchObject([{ kind: 'convert', title: 'বিলের জমি' }]);
  });

  test.each([
    ['is not JSON', '{"id":"other'],
    ['fails validation', '{"id":"other"}'],
    ['has a property from a newer version', JSON.stringify(buildCalcRecord({ id: 'other', tags: [] }))],
  ])('reports and keeps a record that %s, and opens the rest', (_description, json) => {
    store.setString('record:other', json);

    expect(openRepository().listEntries()).toMatchObject([{ kind: 'convert' }, { id: 'other', kind: 'unreadable' }]);
    expect(store.getString('record:other')).toBe(json);
  });

  test('reports a corrupt record behind a valid index entry when it is opened', () => {
    store.setString('record:calculation-1', '{');
    const repository = openRepository();

    repository.openRecord('calculation-1');

    expect(repository.listEntries()).toMatchObject([{ kind: 'unreadable' }]);
  });
});

describe('a store from a newer version', () => {
  beforeEach(() => {
    store = createMemoryStore({ schemaVersion: '2', 'record:a': '{}', 'tombstone:a': 'true' });
  });

  test('is reported', () => {
    expect(openRepository().isNewerVersion).toBe(true);
  });

  test.each([
    ['a save', (repository) => repository.saveRecord(buildCalcRecord())],
    ['"delete all"', (repository) => repository.deleteAllRecords()],
  ])('refuses %s and stays unchanged', (_description, runOperation) => {
    const expectedValues = listStoredValues();

    expect(() => runOperation(openRepository())).toThrow(expect.objectContaining({ errorCode: 'newer_version' }));
    expect(listStoredValues()).toEqual(expectedValues);
  });
});
