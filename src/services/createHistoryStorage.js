import { z } from 'zod';
import { analysisSchema } from '../models/history/analysisSchema.js';
import { calcRecordSchema } from '../models/history/calcRecordSchema.js';
import { createHistoryEntry, createUnreadableEntry } from '../models/history/historyEntry.js';
import { ignoreStorageError } from './ignoreStorageError.js';
import { readJson, runWrite, writeToStore } from './storageFormat.js';

const RECORD_KEY_PREFIX = 'record:';
// Changing the number rebuilds the index, which a change to HistoryEntry or to the deed rules requires.
const INDEX_KEY_PREFIX = 'index2:';
const OBSOLETE_INDEX_KEY_PREFIX = 'index1:';
const TOMBSTONE_KEY_PREFIX = 'tombstone:';
const DELETE_ALL_KEY = 'isDeletingAll';

const recordSchema = z.union([calcRecordSchema, analysisSchema]);

// Startup parses the whole index, and most of an entry's flags are false.
const omitFalseFlag = (key, value) => (value === false ? undefined : value);

function selectIds(keys, prefix) {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** The stored form of the history. Each sequence of writes leaves a valid store wherever the app is killed. */
export function createHistoryStorage({ store, fileStore }) {
  /** Returns null when the record is absent or fails validation. */
  function readRecord(id) {
    const { data: record } = recordSchema.safeParse(readJson(store, RECORD_KEY_PREFIX + id));
    return record?.id === id ? record : null;
  }

  function writeEntry(record) {
    const entry = createHistoryEntry(record);
    ignoreStorageError(() =>
      runWrite(() => store.setString(INDEX_KEY_PREFIX + record.id, JSON.stringify(entry, omitFalseFlag))),
    );
    return entry;
  }

  function readEntry(id) {
    const entry = readJson(store, INDEX_KEY_PREFIX + id);
    if (entry?.id === id) return entry;
    const record = readRecord(id);
    return record ? writeEntry(record) : createUnreadableEntry(id);
  }

  /** Returns the record's index entry. */
  function writeRecord(record) {
    const json = JSON.stringify(recordSchema.parse(record));
    writeToStore(store, () => {
      // A missing entry is rebuilt at startup, whereas a stale one would be trusted.
      store.removeKey(INDEX_KEY_PREFIX + record.id);
      store.setString(RECORD_KEY_PREFIX + record.id, json);
    });
    return writeEntry(record);
  }

  function finishDeletion(id) {
    fileStore.deleteDirectory(id);
    store.removeKey(INDEX_KEY_PREFIX + id);
    store.removeKey(RECORD_KEY_PREFIX + id);
    store.removeKey(TOMBSTONE_KEY_PREFIX + id);
    store.compactStore();
  }

  function finishDeletingAll() {
    fileStore.deleteAllDirectories();
    store.resetStore();
  }

  // A deletion that fails is withdrawn, so that a later startup does not delete what the user still sees or adds.
  function deleteOrWithdraw(tombstoneKey, deleteData) {
    try {
      deleteData();
    } catch (error) {
      store.removeKey(tombstoneKey);
      throw error;
    }
  }

  function runDeletion(tombstoneKey, deleteData) {
    writeToStore(store, () => {
      store.setString(tombstoneKey, 'true');
      deleteOrWithdraw(tombstoneKey, deleteData);
    });
  }

  // The tombstone is not written again, because a full disk would refuse that and leave the deletion pending.
  function resumeDeletion(tombstoneKey, deleteData) {
    ignoreStorageError(() => runWrite(() => deleteOrWithdraw(tombstoneKey, deleteData)));
  }

  const deleteRecord = (id) => runDeletion(TOMBSTONE_KEY_PREFIX + id, () => finishDeletion(id));
  const deleteAllRecords = () => runDeletion(DELETE_ALL_KEY, finishDeletingAll);

  /** Finishes interrupted deletions, and returns the index with its missing entries rebuilt. */
  function loadEntries() {
    if (store.getString(DELETE_ALL_KEY)) resumeDeletion(DELETE_ALL_KEY, finishDeletingAll);
    const keys = store.listKeys();
    for (const id of selectIds(keys, OBSOLETE_INDEX_KEY_PREFIX)) store.removeKey(OBSOLETE_INDEX_KEY_PREFIX + id);
    const deletedIds = selectIds(keys, TOMBSTONE_KEY_PREFIX);
    for (const id of deletedIds) resumeDeletion(TOMBSTONE_KEY_PREFIX + id, () => finishDeletion(id));
    const remainingKeys = deletedIds.length === 0 ? keys : store.listKeys();
    return selectIds(remainingKeys, RECORD_KEY_PREFIX).map(readEntry);
  }

  return { loadEntries, readRecord, writeRecord, deleteRecord, deleteAllRecords };
}
