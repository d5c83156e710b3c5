import { useMemo } from 'react';
import { useServices } from './useServices.js';

/** Returns the { filePath, uri, byteCount, isMissing } of each file of an analysis, which may be null. */
export function useAnalysisFiles(analysis) {
  const { fileStore } = useServices().adapters;

  return useMemo(() => {
    if (!analysis) return [];
    return analysis.filePaths.map((filePath) => {
      const byteCount = fileStore.getFileSize(analysis.id, filePath);
      return { filePath, uri: fileStore.getFileUri(analysis.id, filePath), byteCount, isMissing: byteCount === null };
    });
  }, [analysis, fileStore]);
}
