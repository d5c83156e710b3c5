import { formatMarkedFieldValue, formatUnitStandard, formatWrittenText } from './formatDeedValue.js';
import { formatFullFieldLabel } from './formatFieldLabel.js';
import { i18n } from './i18n.js';

/** Returns the i18next context that selects a special wording, or undefined. */
function getContext({ deedCategory, shouldSendPdf, standardName }) {
  if (shouldSendPdf) return 'pdf';
  return standardName === null ? 'unconverted' : deedCategory;
}

function formatObservation(code, occurrence, { deed, unitStandards, decimalPlaceCount }) {
  const [field] = occurrence.fields;
  return i18n.t(`findings.${code}.observation`, {
    ...occurrence,
    context: getContext(occurrence),
    label: field && formatFullFieldLabel(deed, field.fieldPath),
    amountText: field && formatWrittenText(field),
    value: field && formatMarkedFieldValue(field, decimalPlaceCount),
    standard: occurrence.standardName && formatUnitStandard(occurrence.standardName, unitStandards),
  });
}

/** Returns the sentences that say what was seen. Rows that repeat a value give one sentence. */
export function listFindingObservations({ code, occurrences }, options) {
  return [...new Set(occurrences.map((occurrence) => formatObservation(code, occurrence, options)))];
}

/** Returns a finding's title, why it matters, and what to do. */
export function describeFinding({ code, occurrences }) {
  const context = getContext(occurrences[0]);
  return {
    title: i18n.t(`findings.${code}.title`, { context }),
    importance: i18n.t(`findings.${code}.importance`, { context }),
    action: i18n.t(`findings.${code}.action`, { context }),
  };
}

function formatFindingLine(finding) {
  const { title, action } = describeFinding(finding);
  const note = finding.isUncertain ? ` ${i18n.t('findingSheet.uncertainNote')}` : '';
  return `• ${title}${note}। ${action}`;
}

/** Returns the findings as a paragraph of copied or shared text, which is empty when there are none. */
export function formatFindingsText(findings) {
  if (findings.length === 0) return '';
  return [`${i18n.t('findingSheet.listTitle')}:`, ...findings.map(formatFindingLine)].join('\n');
}
