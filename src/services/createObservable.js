/** Holds an immutable value in the shape that useSyncExternalStore reads. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();

  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      for (const notifyListener of listeners) notifyListener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
