import { BUYER_CHECKLIST_CODES } from '../models/claim/checkClaim.js';
import { formatFindingsText } from './describeFinding.js';
import { listDeedHeadingLines } from './formatSummaryText.js';
import { i18n } from './i18n.js';

function formatItem({ label, outcome, claimedLines, deedLabel, deedLines, standardNotes, explanation, action }) {
  const lines = [
    `${label}: ${i18n.t(`claim.outcomes.${outcome}`)}`,
    `${i18n.t('claim.claimed')}: ${claimedLines.join(' = ')}`,
    `${deedLabel}: ${deedLines.join(', ')}`,
    ...standardNotes,
    explanation,
    action && `${i18n.t('findingSheet.action')} ${action}`,
  ];
  return lines.filter(Boolean).join('\n');
}

function formatChecklist() {
  const lines = BUYER_CHECKLIST_CODES.map(
    (code) => `• ${i18n.t(`claim.checklist.${code}.title`)}: ${i18n.t(`claim.checklist.${code}.description`)}`,
  );
  return [`${i18n.t('claim.checklistTitle')}:`, ...lines].join('\n');
}

/** Returns the result of describeClaimCheck as it is shared. */
export function formatClaimCheckText({ verdict, items }, { deed, title }) {
  const paragraphs = [
    [i18n.t('claim.shareHeading', { title }), ...listDeedHeadingLines(deed)].join('\n'),
    verdict.title,
    ...items.map(formatItem),
    formatFindingsText(deed.findings),
    formatChecklist(),
    i18n.t('claim.disclaimer'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
