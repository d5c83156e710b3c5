import { createContext, useContext } from 'react';

export const DeedContext = createContext(null);

/**
 * Inside a DeedProvider, returns the analysis without its claim, its described deed, its displayed title, and the
 * writes saveTranscript and saveUnitStandards, which throw a StorageError when they fail.
 */
export function useDeed() {
  return useContext(DeedContext);
}
