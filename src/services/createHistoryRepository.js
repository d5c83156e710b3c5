import { compareEntries, createUnreadableEntry } from '../models/history/historyEntry.js';
import { createHistoryStorage } from './createHistoryStorage.js';
import { createObservable } from './createObservable.js';
import { isFromNewerVersion } from './storageFormat.js';

/** The user's analyses and calculations. Every write is synchronous, and throws a StorageError when it fails. */
export function createHistoryRepository({ store, fileStore }) {
  const storage = createHistoryStorage({ store, fileStore });
  const isNewerVersion = isFromNewerVersion(store);
  const entries = createObservable(isNewerVersion ? [] : storage.loadEntries().sort(compareEntries));
  // Subscribers compare records by identity, so each is parsed once.
  const recordById = new Map();

  const listOtherEntries = (id) => entries.getValue().filter((entry) => entry.id !== id);

  function replaceEntry(entry) {
    const nextEntries = listOtherEntries(entry.id);
    const olderIndex = nextEntries.findIndex((otherEntry) => compareEntries(entry, otherEntry) < 0);
    nextEntries.splice(olderIndex === -1 ? nextEntries.length : olderIndex, 0, entry);
    entries.setValue(nextEntries);
  }

  /** Returns null when the record is absent or unreadable. */
  function getRecord(id) {
    if (id === undefined || isNewerVersion) return null;
    if (!recordById.has(id)) recordById.set(id, storage.readRecord(id));
    return recordById.get(id);
  }

  /** As getRecord for a listed id, and lists the record as unreadable if it does not load. */
  function openRecord(id) {
    const record = getRecord(id);
    if (!record) replaceEntry(createUnreadableEntry(id));
    return record;
  }

  function saveRecord(record) {
    const entry = storage.writeRecord(record);
    recordById.set(record.id, record);
    replaceEntry(entry);
  }

  /** Returns the updated analysis, or null when it has been deleted, so that a late change never restores it. */
  function updateAnalysis(id, changes) {
    const analysis = getRecord(id);
    if (!analysis) return null;
    saveRecord({ ...analysis, ...changes, updatedAt: new Date().toISOString() });
    return getRecord(id);
  }

  function deleteRecord(id) {
    storage.deleteRecord(id);
    recordById.delete(id);
    entries.setValue(listOtherEntries(id));
  }

  function deleteAllRecords() {
    storage.deleteAllRecords();
    recordById.clear();
    entries.setValue([]);
  }

  return {
    isNewerVersion,
    subscribe: entries.subscribe,
    listEntries: entries.getValue,
    getRecord,
    openRecord,
    saveRecord,
    updateAnalysis,
    deleteRecord,
    deleteAllRecords,
  };
}
