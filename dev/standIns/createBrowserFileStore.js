import * as database from 'idb-keyval';
import { readBlob } from './readBlob.js';

// An empty resource, which fails to load as a deleted file does.
const MISSING_FILE_URI = 'data:,';

const describeBlob = (blob) => ({ uri: URL.createObjectURL(blob), byteCount: blob.size });

/** Keeps files in IndexedDB, and lists them in memory because the file store's reads are synchronous. */
export async function createBrowserFileStore() {
  const storedEntries = await database.entries();
  const fileByKey = new Map(storedEntries.map(([key, blob]) => [key, describeBlob(blob)]));
  const getKey = (analysisId, filePath) => `${analysisId}/${filePath}`;

  async function importFile(analysisId, filePath, sourceUri) {
    const blob = await readBlob(sourceUri);
    await database.set(getKey(analysisId, filePath), blob);
    fileByKey.set(getKey(analysisId, filePath), describeBlob(blob));
  }

  function deleteByPrefix(keyPrefix) {
    const keys = [...fileByKey.keys()].filter((key) => key.startsWith(keyPrefix));
    for (const key of keys) fileByKey.delete(key);
    database.delMany(keys);
  }

  return {
    importFile,
    getFileUri: (analysisId, filePath) => fileByKey.get(getKey(analysisId, filePath))?.uri ?? MISSING_FILE_URI,
    getFileSize: (analysisId, filePath) => fileByKey.get(getKey(analysisId, filePath))?.byteCount ?? null,
    deleteFile: (analysisId, filePath) => deleteByPrefix(getKey(analysisId, filePath)),
    deleteDirectory: (analysisId) => deleteByPrefix(getKey(analysisId, '')),
    deleteAllDirectories: () => deleteByPrefix(''),
    deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
    deleteAllTemporaryFiles() {},
  };
}
