import { useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

/** Returns the Analysis or CalcRecord, or null when recordId is undefined, deleted or unreadable. */
export function useRecord(recordId) {
  const { historyRepository } = useServices();
  return useSyncExternalStore(historyRepository.subscribe, () => historyRepository.getRecord(recordId));
}
