import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../hooks/useSettings.js';
import { useTextExport } from '../../hooks/useTextExport.js';
import { formatCalculationText } from '../../i18n/calculations/formatCalculationText.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens.js';
import { IconButton } from '../IconButton.js';

/** A button that shares the calculation, which may be null, beside the screen's main button (children). */
export function CalculationFooter({ calculation, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimals } = useSettings();
  const { shareText } = useTextExport();

  return (
    <View style={styles.row}>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        color="primary"
        isDisabled={!calculation}
        onPress={() => shareText(formatCalculationText(calculation, decimals))}
        style={styles.shareButton}
      />
      <View style={styles.mainButton}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  shareButton: {
    minWidth: MIN_TOUCH_SIZE + SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.fieldOutline,
  },
  mainButton: { flex: 1 },
}));
