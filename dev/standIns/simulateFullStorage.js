function throwNoSpaceError() {
  throw new Error('ENOSPC: no space left on device');
}

/** Makes every later write through these adapters fail. */
export function simulateFullStorage({ settingsStore, historyStore, fileStore }) {
  settingsStore.setString = throwNoSpaceError;
  historyStore.setString = throwNoSpaceError;
  fileStore.importFile = async () => throwNoSpaceError();
}
