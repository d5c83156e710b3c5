import { StorageError } from './StorageError.js';

/** Runs a write that the next startup repeats, so that its failure loses nothing. */
export function ignoreStorageError(writeData) {
  try {
    writeData();
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
  }
}
