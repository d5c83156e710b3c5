import { useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

/** Returns the history index, newest first. */
export function useHistoryEntries() {
  const { historyRepository } = useServices();
  return useSyncExternalStore(historyRepository.subscribe, historyRepository.listEntries);
}
