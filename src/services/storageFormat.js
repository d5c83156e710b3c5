import { StorageError } from './StorageError.js';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';

export function isFromNewerVersion(store) {
  return Number(store.getString(SCHEMA_VERSION_KEY)) > SCHEMA_VERSION;
}

/** Returns undefined when the key is absent or its value is not JSON. */
export function readJson(store, key) {
  try {
    return JSON.parse(store.getString(key));
  } catch {
    return undefined;
  }
}

/** Runs writeData, and turns any failure into a StorageError. */
export function runWrite(writeData) {
  try {
    writeData();
  } catch (cause) {
    throw new StorageError('write_failed', 'the store or the file system refused a write', { cause });
  }
}

/** Runs writeData, unless a newer release owns the store. Any failure becomes a StorageError. */
export function writeToStore(store, writeData) {
  if (isFromNewerVersion(store)) {
    const storedVersion = store.getString(SCHEMA_VERSION_KEY);
    throw new StorageError('newer_version', `schemaVersion ${storedVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
  runWrite(() => {
    store.setString(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
    writeData();
  });
}
