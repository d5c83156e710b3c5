import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { FieldSheet } from '../../../components/deed/FieldSheet.js';
import { TermSheet } from '../../../components/deed/TermSheet.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { UNCERTAIN_MARK } from '../../../models/deed/summary/summarySentences.js';
import { createStylesHook } from '../../../theme/themeHooks.js';
import { FONT_FAMILY } from '../../../theme/tokens.js';

function SummarySegment({ segment: { text, term, fieldPath } }) {
  const styles = useStyles();
  const { openSheet } = useSheetStack();

  if (term) {
    return (
      <Text role="link" onPress={() => openSheet(TermSheet, { term })} style={styles.term}>
        {text}
      </Text>
    );
  }
  if (!text.endsWith(UNCERTAIN_MARK)) return text;
  if (!fieldPath) return <Text style={styles.uncertainValue}>{text}</Text>;
  return (
    <Text role="link" onPress={() => openSheet(FieldSheet, { fieldPath })} style={styles.uncertainValue}>
      {text}
    </Text>
  );
}

export function SummaryCard() {
  const { t } = useTranslation();
  const { analysis } = useDeed();

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('result.summary')}
      </AppText>
      <AppText variant="paragraph">
        {analysis.result.summarySegments.map((segment, index) => (
          <SummarySegment key={index} segment={segment} />
        ))}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  term: {
    fontFamily: FONT_FAMILY.semiBold,
    color: colors.primary,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  uncertainValue: { fontFamily: FONT_FAMILY.semiBold, color: colors.warning, backgroundColor: colors.warningContainer },
}));
