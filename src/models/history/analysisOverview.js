/** Returns what a list row shows of an analysis. */
export function getAnalysisOverview({ status, errorCode, pageCount }) {
  return { status, errorCode, pageCount };
}
