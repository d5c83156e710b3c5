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

/** Returns the title of a deed that the user has not named, from getDeedOverview: দাগ ২৬২, শিমুলতলী. */
export function formatDeedTitle(deedOverview) {
  const parts = [formatDags(deedOverview), formatOverviewValue(deedOverview.mouza)];
  return parts.filter(Boolean).join(', ') || i18n.t('analysisRow.untitledDeed');
}

function describeDeedRow({ deed, pageCount }, decimalPlaceCount) {
  const { deedType, area, hasUncertainFields } = deed;
  const areaText = area && appendUncertainMark(formatDeedArea(area, decimalPlaceCount), area.isUncertain);
  return {
    title: formatDeedTitle(deed),
    subtitle:
      [formatOverviewValue(deedType), areaText].filter(Boolean).join(' · ') ||
      i18n.t('common.pageCount', { pageCount }),
    badge: hasUncertainFields ? { label: i18n.t('deedValues.uncertain'), tone: 'warning' } : null,
  };
}

function describeNonDeedRow({ documentKind }) {
  return {
    title: documentKind === 'khatian' ? i18n.t('analysisRow.khatian') : i18n.t('analysisRow.otherDocument'),
    subtitle: i18n.t('notADeed.title'),
    badge: null,
  };
}

function describeUnfinishedRow({ status, errorCode, pageCount }) {
  return {
    title: i18n.t('analysisRow.newDeed'),
    subtitle:
      status === 'failed'
        ? i18n.t(`analysisErrors.${errorCode}.title`)
        : i18n.t(`analysisRow.subtitles.${status}`, { pageCount }),
    badge: { label: i18n.t(`analysisRow.badges.${status}`), tone: TONE_BY_STATUS[status] },
  };
}

function describeOverview(overview, decimalPlaceCount) {
  if (overview.status !== 'done') return describeUnfinishedRow(overview);
  return overview.deed ? describeDeedRow(overview, decimalPlaceCount) : describeNonDeedRow(overview);
}

/** Returns the { title, subtitle, badge } of an analysis's HistoryEntry. badge is { label, tone } or null. */
export function describeAnalysis(entry, decimalPlaceCount) {
  const description = describeOverview(entry.overview, decimalPlaceCount);
  return { ...description, title: entry.title || description.title };
}
