import { useDeferredValue } from 'react';

/** Mounts children in an interruptible render after its own, so that what surrounds them answers the tap first. */
export function DeferredContent({ placeholder = null, children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : placeholder;
}
