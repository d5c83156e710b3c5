import { formatArea } from './formatArea.js';

/** Returns the { title, subtitle, badge } of a calculation's HistoryEntry. badge is { label, tone } or null. */
export function describeCalculation(entry, decimalPlaceCount) {
  return {
    title: entry.title,
    subtitle: formatArea(entry.overview.outputs.decimal, 'decimal', decimalPlaceCount),
    badge: null,
  };
}
