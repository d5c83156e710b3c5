import { createMMKV } from 'react-native-mmkv';

// clearAll truncates the file to one memory page, whose old bytes a filler of this size overwrites.
const FIRST_PAGE_BYTE_COUNT = 16 * 1024;

/** A synchronous key-value store in its own file. setString throws when the write fails. */
export function createMmkvStore(id) {
  // By default, MMKV discards the whole store after a checksum failure.
  const storage = createMMKV({ id, recoveryStrategy: 'recover-on-error' });

  // deleteMMKV is unsafe here: it frees the native instance, which createMMKV's own AppState listeners go on calling.
  function resetStore() {
    storage.clearAll();
    storage.set('filler', ' '.repeat(FIRST_PAGE_BYTE_COUNT));
    storage.clearAll();
  }

  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey: (key) => storage.remove(key),
    listKeys: () => storage.getAllKeys(),
    // MMKV appends, so a removed value keeps its space until trim rewrites the file.
    compactStore: () => storage.trim(),
    resetStore,
  };
}
