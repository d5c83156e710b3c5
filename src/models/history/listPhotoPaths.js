/** Returns the file paths of an analysis's photos, in page order. A PDF or a null analysis has none. */
export function listPhotoPaths(analysis) {
  return analysis?.sourceType === 'photos' ? analysis.filePaths : [];
}
