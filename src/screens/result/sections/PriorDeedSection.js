import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { hasStatusBadge } from '../../../components/deed/FieldStatusBadge.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { SPACING } from '../../../theme/tokens.js';
import { ExpandableCard } from '../fields/ExpandableCard.js';
import { FieldButton } from '../fields/FieldButton.js';
import { FieldRow } from '../fields/FieldRow.js';
import { FieldValue } from '../fields/FieldValue.js';
import { useIsSideBySide } from '../fields/useIsSideBySide.js';

const INITIAL_DEED_COUNT = 3;
const MIN_ONE_LINE_WIDTH = 380;

function InlineValue({ label, field, shouldShowPage, style }) {
  return (
    <FieldButton field={field} style={[styles.button, style]}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.value}>
        <FieldValue field={field} shouldShowPage={shouldShowPage} />
      </View>
    </FieldButton>
  );
}

/** One line, unless the screen is narrow or a value needs the width for a badge or for its own page. */
function PriorDeedRow({ priorDeed: { deedNumber, deedDate } }) {
  const { t } = useTranslation();
  const isSideBySide = useIsSideBySide(MIN_ONE_LINE_WIDTH);

  const isOnOnePage = deedNumber.pageNumber === deedDate.pageNumber;
  const isOneLine = isSideBySide && isOnOnePage && ![deedNumber, deedDate].some(hasStatusBadge);

  if (!isOneLine) {
    return (
      <View>
        <FieldRow label={t('fieldLabels.deedNumber')} field={deedNumber} />
        <FieldRow label={t('fieldLabels.deedDate')} field={deedDate} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <InlineValue
        label={t('fieldLabels.deedNumber')}
        field={deedNumber}
        shouldShowPage={false}
        style={styles.number}
      />
      <InlineValue label={t('fieldLabels.deedDate')} field={deedDate} style={styles.date} />
    </View>
  );
}

export function PriorDeedSection() {
  const { t } = useTranslation();
  const { priorDeeds } = useDeed().deed;

  if (priorDeeds.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('result.priorDeeds')} hint={t('result.priorDeedsHint')} />
      <ExpandableCard initialCount={INITIAL_DEED_COUNT}>
        {priorDeeds.map((priorDeed) => (
          <PriorDeedRow key={priorDeed.deedNumber.fieldPath} priorDeed={priorDeed} />
        ))}
      </ExpandableCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  value: { flex: 1 },
  number: { flex: 2 },
  date: { flex: 3 },
});
