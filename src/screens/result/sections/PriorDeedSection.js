import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { hasStatusBadge } from '../../../components/deed/FieldStatusBadge.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { formatFieldValue } from '../../../i18n/formatDeedValue.js';
import { hasText } from '../../../models/deed/describeField.js';
import { SPACING } from '../../../theme/tokens.js';
import { ExpandableCard } from '../fields/ExpandableCard.js';
import { FieldButton } from '../fields/FieldButton.js';
import { FieldRow } from '../fields/FieldRow.js';
import { PageNumber } from '../fields/PageNumber.js';

const INITIAL_DEED_COUNT = 3;

const isUnmarkedText = (field) => hasText(field) && !hasStatusBadge(field);

/** One line, unless a value needs its own row for its status or its page. */
function PriorDeedRow({ priorDeed: { deedNumber, deedDate } }) {
  const { t } = useTranslation();

  const isOneLine = deedNumber.pageNumber === deedDate.pageNumber && [deedNumber, deedDate].every(isUnmarkedText);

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
      <View style={styles.values}>
        <FieldButton field={deedNumber} style={styles.button}>
          <AppText variant="bodyStrong">
            <AppText color="secondaryText">{`${t('fieldLabels.deedNumber')} `}</AppText>
            {formatFieldValue(deedNumber)}
          </AppText>
        </FieldButton>
        <FieldButton field={deedDate} style={styles.button}>
          <AppText>{formatFieldValue(deedDate)}</AppText>
        </FieldButton>
      </View>
      <PageNumber pageNumber={deedDate.pageNumber} />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  values: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  button: { maxWidth: '100%', justifyContent: 'center' },
});
