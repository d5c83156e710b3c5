import { startTransition, useEffect, useState } from 'react';

/**
 * Mounts children in an interruptible render after its own, so that what surrounds them answers the tap first.
 * useDeferredValue would not defer again inside another DeferredContent.
 */
export function DeferredContent({ placeholder = null, children }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => startTransition(() => setIsReady(true)), []);
  return isReady ? children : placeholder;
}
