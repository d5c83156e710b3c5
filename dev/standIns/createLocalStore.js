/** A key-value store in the browser's localStorage. */
export function createLocalStore(storeId) {
  const prefix = `${storeId}/`;
  const removeKey = (key) => localStorage.removeItem(prefix + key);

  function listKeys() {
    const ownKeys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
    return ownKeys.map((key) => key.slice(prefix.length));
  }

  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey,
    listKeys,
    compactStore() {},
    resetStore: () => listKeys().forEach(removeKey),
  };
}
