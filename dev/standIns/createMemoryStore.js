/** A key-value store that lasts as long as the page or the test. */
export function createMemoryStore(initialValues = {}) {
  const valueByKey = new Map(Object.entries(initialValues));
  return {
    getString: (key) => valueByKey.get(key),
    setString: (key, value) => valueByKey.set(key, value),
    removeKey: (key) => valueByKey.delete(key),
    listKeys: () => [...valueByKey.keys()],
    compactStore() {},
    resetStore: () => valueByKey.clear(),
  };
}
