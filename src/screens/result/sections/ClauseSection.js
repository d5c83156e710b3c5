import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { Touchable } from '../../../components/Touchable.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { SPACING } from '../../../theme/tokens.js';
import { ClauseText } from '../fields/ClauseText.js';
import { ExpandableCard } from '../fields/ExpandableCard.js';
import { ClauseSheet } from '../sheets/ClauseSheet.js';

const INITIAL_CLAUSE_COUNT = 4;

export function ClauseSection() {
  const { t } = useTranslation();
  const { clauses } = useDeed().deed;
  const { openSheet } = useSheetStack();

  if (clauses.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('result.clauses')} />
      <ExpandableCard initialCount={INITIAL_CLAUSE_COUNT}>
        {clauses.map((clause) => (
          <Touchable key={clause.quote.fieldPath} onPress={() => openSheet(ClauseSheet, { clause })} style={styles.row}>
            <ClauseText clause={clause} />
          </Touchable>
        ))}
      </ExpandableCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.lg },
});
