import { useWindowDimensions, View } from 'react-native';
import { bindNumbersToUnits } from '../../i18n/noBreakSpaces.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { ResultCard } from '../ResultCard.js';
import { FittedNumber } from './FittedNumber.js';

export const EMPTY_VALUE = '–';

// These grow with the font scale. They do not depend on the result, so that the form below stays still during typing.
export const MIN_SUMMARY_WIDTH = 116;
const MIN_SUMMARY_HEIGHT = 100;
const MIN_WINDOW_WIDTH_PER_DETAIL = 85;

// A longer number would wrap between its digits on a small phone.
const MAX_NUMBER_LENGTH_BESIDE_PICTURE = 13;

function MainResult({ report, prompt }) {
  if (!report?.mainArea) {
    return (
      <AppText variant="section" color="onResultCard">
        {report ? bindNumbersToUnits(report.headline) : prompt}
      </AppText>
    );
  }
  return (
    <>
      <FittedNumber text={report.mainArea.value} />
      <AppText color="onResultCard">{report.mainArea.label}</AppText>
    </>
  );
}

/**
 * The main result, its picture and its details. While report is null, the card shows the placeholder at the same size.
 * @param {{ caption: string, prompt: string, detailLabels: string[] }} props.placeholder
 */
export function CalculationCard({ report, placeholder, picture }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();

  const detailRows = report?.detailRows ?? placeholder.detailLabels.map((label) => ({ label, value: EMPTY_VALUE }));
  const hasTwoColumns = width < detailRows.length * MIN_WINDOW_WIDTH_PER_DETAIL * fontScale;
  const isLongNumber = report?.mainArea?.value.length > MAX_NUMBER_LENGTH_BESIDE_PICTURE;
  const summarySize = {
    flexBasis: isLongNumber ? '100%' : MIN_SUMMARY_WIDTH * fontScale,
    minHeight: MIN_SUMMARY_HEIGHT * fontScale,
  };

  return (
    <ResultCard>
      <View style={styles.top}>
        <View accessible style={[styles.summary, summarySize]}>
          <AppText
            variant={report?.hasCaveat ? 'captionStrong' : 'caption'}
            color={report?.hasCaveat ? 'accent' : 'onResultCardSecondary'}
          >
            {report?.caption ?? placeholder.caption}
          </AppText>
          <View style={styles.mainResult}>
            <MainResult report={report} prompt={placeholder.prompt} />
          </View>
        </View>
        {picture}
      </View>
      <View style={styles.details}>
        {detailRows.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.detail, hasTwoColumns && styles.halfWidth]}
          >
            <AppText variant="bodyStrong" color="onResultCard">
              {value}
            </AppText>
            <AppText variant="small" color="onResultCardSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </ResultCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  summary: { flexGrow: 1, flexShrink: 1 },
  mainResult: { flexGrow: 1, justifyContent: 'center' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH.thin,
    borderTopColor: colors.resultCardOutline,
  },
  detail: { flexShrink: 1 },
  halfWidth: { minWidth: '47%' },
}));
