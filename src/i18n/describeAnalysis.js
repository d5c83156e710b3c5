/** Returns the { title, subtitle, badge } of an analysis's HistoryEntry. badge is { label, tone } or null. */
export function describeAnalysis(entry) {
  return { title: entry.title, subtitle: entry.overview.status, badge: null };
}
