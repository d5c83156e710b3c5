import { useTranslation } from 'react-i18next';
import { ActionText } from '../../../components/deed/ActionText.js';
import { FieldSheet } from '../../../components/deed/FieldSheet.js';
import { Notice } from '../../../components/Notice.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { describeFinding } from '../../../i18n/describeFinding.js';
import { formatFullFieldLabel } from '../../../i18n/formatFieldLabel.js';
import { listFieldsToReview } from '../../../models/deed/listFieldsToReview.js';
import { FindingSheet } from '../sheets/FindingSheet.js';
import { ReviewSheet } from '../sheets/ReviewSheet.js';

// Beyond this, the notices show only their titles, so that all of them fit on one screen.
const MAX_DETAILED_FINDING_COUNT = 2;
const TONE_BY_SEVERITY = { warning: 'warning', info: 'neutral' };

function ReviewNotice({ fields }) {
  const { t } = useTranslation();
  const { deed } = useDeed();
  const { openSheet } = useSheetStack();

  const { fieldPath } = fields[0];
  const isSingle = fields.length === 1;
  const title = isSingle
    ? t('review.oneField', { label: formatFullFieldLabel(deed, fieldPath) })
    : t('review.severalFields', { fieldCount: fields.length });

  return (
    <Notice
      icon="text-box-search-outline"
      title={title}
      onPress={() => (isSingle ? openSheet(FieldSheet, { fieldPath }) : openSheet(ReviewSheet))}
    >
      <ActionText text={t('review.action')} />
    </Notice>
  );
}

function FindingNotice({ finding, isDetailed }) {
  const { openSheet } = useSheetStack();
  const { title, action } = describeFinding(finding);
  const tone = TONE_BY_SEVERITY[finding.severity];

  return (
    <Notice tone={tone} title={title} onPress={() => openSheet(FindingSheet, { code: finding.code })}>
      {isDetailed && <ActionText text={action} color={tone} />}
    </Notice>
  );
}

/** The uncertain readings and the findings of the deed. */
export function WarningList() {
  const { t } = useTranslation();
  const { deed } = useDeed();

  const fieldsToReview = listFieldsToReview(deed);
  const isDetailed = deed.findings.length <= MAX_DETAILED_FINDING_COUNT;

  return (
    <>
      {fieldsToReview.length > 0 && <ReviewNotice fields={fieldsToReview} />}
      {!isDetailed && <SectionHeader title={t('findingSheet.listTitle')} hint={t('findingSheet.listHint')} />}
      {deed.findings.map((finding) => (
        <FindingNotice key={finding.code} finding={finding} isDetailed={isDetailed} />
      ))}
    </>
  );
}
