import { View } from 'react-native';
import { bindNumbersToUnits } from '../../i18n/noBreakSpaces.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { ScreenHeader } from '../ScreenHeader.js';

const MAX_SHORT_RESULT_LENGTH = 24;
// The result card has the same text at full scale. Here it would cover the form.
const MAX_FONT_SCALE = 1.5;

/** The screen's header. pinnedResult covers the title instead of adding a row, so that the form does not move. */
export function CalculatorHeader({ title, pinnedResult }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <ScreenHeader title={title} />
      {pinnedResult && (
        <View style={styles.overlay}>
          <View style={styles.result}>
            <AppText
              variant={pinnedResult.length > MAX_SHORT_RESULT_LENGTH ? 'bodyStrong' : 'title'}
              color="onResultCard"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {bindNumbersToUnits(pinnedResult)}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // A result that wraps past the header is drawn over the form.
  header: { zIndex: 1 },
  overlay: {
    position: 'absolute',
    top: 0,
    left: MIN_TOUCH_SIZE + SPACING.xs,
    right: 0,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    borderBottomLeftRadius: RADIUS.resultCard,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  result: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.resultCard,
  },
}));
