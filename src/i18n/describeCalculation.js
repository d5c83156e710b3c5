import { summarizeConversion } from './calculations/createConversionReport.js';
import { summarizePlot } from './calculations/createPlotReport.js';
import { summarizeShare } from './calculations/createShareReport.js';
import { i18n } from './i18n.js';

const SUMMARIZER_BY_KIND = { area: summarizePlot, convert: summarizeConversion, anaGanda: summarizeShare };

/** Returns the { title, subtitle, badge } of a calculation's HistoryEntry. badge is { label, tone } or null. */
export function describeCalculation(entry, decimalPlaceCount) {
  const { subtitle, caveat } = SUMMARIZER_BY_KIND[entry.kind](entry.overview, decimalPlaceCount);
  return {
    title: entry.title || i18n.t(`calculator.titles.${entry.kind}`),
    subtitle,
    badge: caveat ? { label: caveat, tone: 'warning' } : null,
  };
}
