import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { SPACING } from '../../../theme/tokens.js';
import { ExpandableCard } from '../fields/ExpandableCard.js';
import { FieldButton } from '../fields/FieldButton.js';
import { FieldValue } from '../fields/FieldValue.js';
import { useIsSideBySide } from '../fields/useIsSideBySide.js';

const INITIAL_DEED_COUNT = 3;

function PriorDeedValue({ label, field, shouldShowPage, style }) {
  return (
    <FieldButton field={field} style={style}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <FieldValue field={field} shouldShowPage={shouldShowPage} />
    </FieldButton>
  );
}

export function PriorDeedSection() {
  const { t } = useTranslation();
  const { priorDeeds } = useDeed().deed;
  const isSideBySide = useIsSideBySide();

  if (priorDeeds.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('result.priorDeeds')} hint={t('result.priorDeedsHint')} />
      <ExpandableCard initialCount={INITIAL_DEED_COUNT}>
        {priorDeeds.map(({ deedNumber, deedDate }) => (
          <View key={deedNumber.fieldPath} style={[styles.priorDeed, isSideBySide && styles.row]}>
            <PriorDeedValue
              label={t('fieldLabels.deedNumber')}
              field={deedNumber}
              shouldShowPage={deedNumber.pageNumber !== deedDate.pageNumber}
              style={isSideBySide && styles.number}
            />
            <PriorDeedValue label={t('fieldLabels.deedDate')} field={deedDate} style={isSideBySide && styles.date} />
          </View>
        ))}
      </ExpandableCard>
    </>
  );
}

const styles = StyleSheet.create({
  priorDeed: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row' },
  number: { flex: 2 },
  date: { flex: 3 },
});
