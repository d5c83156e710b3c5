import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { SPACING } from '../../../theme/tokens.js';
import { ExpandableCard } from '../fields/ExpandableCard.js';

const INITIAL_TERM_COUNT = 4;

export function TermSection() {
  const { t } = useTranslation();
  const { terms } = useDeed().analysis.result;

  if (terms.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('result.terms')} />
      <ExpandableCard initialCount={INITIAL_TERM_COUNT} rowKind="terms">
        {terms.map(({ term, meaningBn }) => (
          <View key={term} accessible style={styles.row}>
            <AppText variant="bodyStrong">{term}</AppText>
            <AppText color="secondaryText">{meaningBn}</AppText>
          </View>
        ))}
      </ExpandableCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
