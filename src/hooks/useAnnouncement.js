import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// A value that changes on each keystroke is announced once typing pauses.
const DEBOUNCE_MS = 500;

/** Has the screen reader speak message whenever it changes. Live regions work on Android only. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
