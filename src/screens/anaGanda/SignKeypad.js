import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { convertToBanglaDigits } from '../../models/numerals.js';
import { BASIC_SIGNS } from '../../models/shares/shareSigns.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens.js';

const DIGIT_ROWS = ['12345', '67890'].map((digits) => [...convertToBanglaDigits(digits)]);

/** The five signs of old khatians and the ten digits, so that a share can be copied without being understood. */
export const SignKeypad = memo(function SignKeypad({ onPressKey }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.keypad}>
      <View style={styles.row}>
        {BASIC_SIGNS.map((sign) => (
          <Touchable
            key={sign}
            aria-label={`${sign} ${t(`shares.signNames.${sign}`)}`}
            onPress={() => onPressKey(sign)}
            style={[styles.key, styles.signKey]}
          >
            <AppText variant="result" color="primary">
              {sign}
            </AppText>
          </Touchable>
        ))}
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map((digit) => (
            <Touchable key={digit} onPress={() => onPressKey(digit)} style={styles.key}>
              <AppText variant="title">{digit}</AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  signKey: { backgroundColor: colors.primaryContainer },
}));
