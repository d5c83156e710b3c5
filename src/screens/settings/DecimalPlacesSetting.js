import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ErrorText } from '../../components/ErrorText.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Touchable } from '../../components/Touchable.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStorageWrite } from '../../hooks/useStorageWrite.js';
import { formatNumber } from '../../models/numerals.js';
import { DECIMAL_PLACE_COUNTS } from '../../models/settings.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens.js';
import { useSaveSettings } from './useSaveSettings.js';

const EXAMPLE_VALUE = 4.13223;

export function DecimalPlacesSetting() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimals } = useSettings();
  const saveSettings = useSaveSettings();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();

  return (
    <>
      <SectionHeader title={t('settings.decimalPlacesTitle')} />
      <View role="radiogroup" aria-label={t('settings.decimalPlacesTitle')} style={styles.row}>
        {DECIMAL_PLACE_COUNTS.map((decimalPlaceCount) => {
          const isSelected = decimalPlaceCount === decimals;
          return (
            <Touchable
              key={decimalPlaceCount}
              role="radio"
              aria-checked={isSelected}
              onPress={() => attemptWrite(() => saveSettings({ decimals: decimalPlaceCount }))}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText variant="section" color={isSelected ? 'onPrimary' : 'text'}>
                {t('settings.decimalPlaces', { decimalPlaceCount })}
              </AppText>
              <AppText variant="caption" color={isSelected ? 'onPrimary' : 'secondaryText'}>
                {formatNumber(EXAMPLE_VALUE, decimalPlaceCount)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
