import { describeAnalysis } from './describeAnalysis.js';
import { describeCalculation } from './describeCalculation.js';
import { i18n } from './i18n.js';

/** Returns the { title, subtitle, badge } of any HistoryEntry. badge is { label, tone } or null. */
export function describeEntry(entry, decimalPlaceCount) {
  if (entry.kind === 'unreadable') {
    return { title: i18n.t('history.unreadableTitle'), subtitle: i18n.t('history.unreadableSubtitle'), badge: null };
  }
  if (entry.kind === 'analysis') return describeAnalysis(entry, decimalPlaceCount);
  return describeCalculation(entry, decimalPlaceCount);
}
