import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { FieldSheet } from '../../../components/deed/FieldSheet.js';
import { TermSheet } from '../../../components/deed/TermSheet.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { bindNumbersToLabels, bindNumbersToUnits } from '../../../i18n/noBreakSpaces.js';
import { getFieldName } from '../../../models/deed/fieldPaths.js';
import { UNCERTAIN_MARK } from '../../../models/deed/summary/summarySentences.js';
import { writeSummarySegments } from '../../../models/deed/summary/writeSummarySegments.js';
import { createStylesHook } from '../../../theme/themeHooks.js';
import { FONT_FAMILY } from '../../../theme/tokens.js';

function SummarySegment({ segment }) {
  const styles = useStyles();
  const { openSheet } = useSheetStack();

  const { term, fieldPath } = segment;
  const fieldName = fieldPath && getFieldName(fieldPath);
  const text = fieldName === 'number' ? bindNumbersToLabels(segment.text) : bindNumbersToUnits(segment.text);
  const isUncertain = segment.text.endsWith(UNCERTAIN_MARK);
  // Bangla has no capitals, so a plain name would run into the mouza's name after it.
  const isPartyName = fieldName === 'name';

  if (term) {
    return (
      <Text role="link" onPress={() => openSheet(TermSheet, { term })} style={styles.term}>
        {text}
      </Text>
    );
  }
  if (!isUncertain) return isPartyName ? <Text style={styles.partyName}>{text}</Text> : text;
  if (!fieldPath) return <Text style={styles.uncertainValue}>{text}</Text>;
  return (
    <Text role="link" onPress={() => openSheet(FieldSheet, { fieldPath })} style={styles.uncertainValue}>
      {text}
    </Text>
  );
}

export function SummaryCard() {
  const { t } = useTranslation();
  const { deed } = useDeed();
  // The stored summary follows the rules of the version that wrote it, and could disagree with the cards.
  const segments = useMemo(() => writeSummarySegments(deed), [deed]);

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('result.summary')}
      </AppText>
      <AppText variant="paragraph">
        {segments.map((segment, index) => (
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
  partyName: { fontFamily: FONT_FAMILY.semiBold },
  uncertainValue: { fontFamily: FONT_FAMILY.semiBold, color: colors.warning, backgroundColor: colors.warningContainer },
}));
