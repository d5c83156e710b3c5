import { useEffect, useState } from 'react';
import { TouchBlocker } from './TouchBlocker.js';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Keeps the second tap of a double tap from pressing a button, such as a confirmation, that the first one revealed. */
export function DoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isBlocking && <TouchBlocker />;
}
