import { listStandardNames } from '../models/deed/describeField.js';
import { writeSummarySegments } from '../models/deed/summary/writeSummarySegments.js';
import { formatFindingsText } from './describeFinding.js';
import { formatDeedType, formatMarkedFieldValue, formatUnitStandard } from './formatDeedValue.js';
import { i18n } from './i18n.js';

/** Returns the lines that identify a described deed: its type, number and date. */
export function listDeedHeadingLines(deed) {
  const formatLine = (fieldName) => `${i18n.t(`fieldLabels.${fieldName}`)}: ${formatMarkedFieldValue(deed[fieldName])}`;
  return [formatDeedType(deed), formatLine('deedNumber'), formatLine('deedDate')];
}

/** Returns the summary as it is copied or shared. It keeps every mark and warning, since its reader has no cards. */
export function formatSummaryText({ analysis, deed, title }) {
  const areas = [deed.statedTotalArea, ...deed.lands.map((land) => land.transferredArea)];
  const standardLines = listStandardNames(areas).map((standardName) =>
    formatUnitStandard(standardName, analysis.unitStandards),
  );
  const segmentTexts = writeSummarySegments(deed).map((segment) => segment.text);
  const paragraphs = [
    [title, ...listDeedHeadingLines(deed)].join('\n'),
    [segmentTexts.join(''), ...standardLines].join('\n'),
    formatFindingsText(deed.findings),
    i18n.t('result.disclaimer'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
