import { useSyncExternalStore } from 'react';
import { useServices } from './useServices.js';

export function useSettings() {
  const { settingsRepository } = useServices();
  return useSyncExternalStore(settingsRepository.subscribe, settingsRepository.getSettings);
}
