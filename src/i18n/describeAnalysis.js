import { convertToBanglaDigits } from '../models/numerals.js';
import { appendUncertainMark, formatDeedArea } from './formatDeedValue.js';
import { i18n } from './i18n.js';

const TONE_BY_STATUS = { draft: 'warning', processing: 'primary', failed: 'error' };

function formatOverviewValue(value) {
  return value && appendUncertainMark(value.text, value.isUncertain);
}

function formatDags({ dag, hasMoreDags }) {
  if (!dag) return null;
  const dagNumber = convertToBanglaDigits(formatOverviewValue(dag));
  return hasMoreDags ? i18n.t('analysisRow.dags', { dagNumber }) : i18n.t('analysisRow.dag', { dagNumber });
}

function formatDefaultTitle({ documentKind, deed }) {
  if (deed) {
    const parts = [formatDags(deed), formatOverviewValue(deed.mouza)];
    return parts.filter(Boolean).join(', ') || i18n.t('analysisRow.untitledDeed');
  }
  if (!documentKind) return i18n.t('analysisRow.newDeed');
  return documentKind === 'khatian' ? i18n.t('analysisRow.khatian') : i18n.t('analysisRow.otherDocument');
}

/** Returns the user's title for an analysis's HistoryEntry, or else one that follows its result: দাগ ২৬২, শিমুলতলী. */
export function formatAnalysisTitle(entry) {
  return entry.title || formatDefaultTitle(entry.overview);
}

function formatSubtitle({ status, errorCode, pageCount, deed }, decimalPlaceCount) {
  if (status === 'failed') return i18n.t(`analysisErrors.${errorCode}.title`);
  if (status !== 'done') return i18n.t(`analysisRow.subtitles.${status}`, { pageCount });
  if (!deed) return i18n.t('notADeed.title');

  const { deedType, area } = deed;
  const areaText = area && appendUncertainMark(formatDeedArea(area, decimalPlaceCount), area.isUncertain);
  const parts = [formatOverviewValue(deedType), areaText];
  return parts.filter(Boolean).join(' · ') || i18n.t('common.pageCount', { pageCount });
}

function createBadge({ status, deed }) {
  if (status !== 'done') return { label: i18n.t(`analysisRow.badges.${status}`), tone: TONE_BY_STATUS[status] };
  return deed?.hasFieldsToReview ? { label: i18n.t('deedValues.uncertain'), tone: 'warning' } : null;
}

/** Returns the { title, subtitle, badge } of an analysis's HistoryEntry. badge is { label, tone } or null. */
export function describeAnalysis(entry, decimalPlaceCount) {
  return {
    title: formatAnalysisTitle(entry),
    subtitle: formatSubtitle(entry.overview, decimalPlaceCount),
    badge: createBadge(entry.overview),
  };
}
