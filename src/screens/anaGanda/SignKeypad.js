import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { convertToBanglaDigits } from '../../models/numerals.js';
import { BASIC_SIGNS } from '../../models/shares/shareSigns.js';
import { SignKey } from './SignKey.js';
import { SignKeyGrid } from './SignKeyGrid.js';

const DIGITS = [...convertToBanglaDigits('1234567890')];

/** The five signs of old khatians and the ten digits, so that a share can be copied without being understood. */
export const SignKeypad = memo(function SignKeypad({ onPressKey }) {
  const { t } = useTranslation();

  return (
    <SignKeyGrid>
      {BASIC_SIGNS.map((sign) => (
        <SignKey
          key={sign}
          aria-label={`${sign} ${t(`shares.signNames.${sign}`)}`}
          background="primaryContainer"
          onPress={() => onPressKey(sign)}
        >
          <AppText variant="result" color="primary">
            {sign}
          </AppText>
        </SignKey>
      ))}
      {DIGITS.map((digit) => (
        <SignKey key={digit} onPress={() => onPressKey(digit)}>
          <AppText variant="title">{digit}</AppText>
        </SignKey>
      ))}
    </SignKeyGrid>
  );
});
