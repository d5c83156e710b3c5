import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { TextField } from '../../components/TextField.js';
import { editShareTexts } from '../../models/shares/shareTexts.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens.js';
import { SignKeypad } from './SignKeypad.js';

/** A share's signs and their keypad. onUpdate receives a function from the previous ShareTexts to the next. */
export function SignEntry({ signs, hasError, onUpdate }) {
  const { t } = useTranslation();

  const appendSign = useCallback(
    (sign) => {
      // The system keyboard would cover the keypad's digits.
      Keyboard.dismiss();
      onUpdate((shareTexts) => editShareTexts(shareTexts, 'signs', shareTexts.signs + sign));
    },
    [onUpdate],
  );

  function replaceSigns(text) {
    onUpdate((shareTexts) => editShareTexts(shareTexts, 'signs', text));
  }

  return (
    <>
      <View style={styles.fieldRow}>
        <TextField
          label={t('shares.signs')}
          placeholder={t('shares.signsPlaceholder')}
          enterKeyHint="done"
          suffix={hasError && t('shares.signsUnreadable')}
          value={signs}
          hasError={hasError}
          onChangeText={replaceSigns}
          style={styles.field}
        />
        <IconButton
          icon="backspace-outline"
          label={t('shares.deleteSign')}
          isDisabled={signs === ''}
          onPress={() => replaceSigns(signs.slice(0, -1).trimEnd())}
          style={styles.deleteButton}
        />
      </View>
      <SignKeypad onPressKey={appendSign} />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  deleteButton: { minHeight: MIN_TOUCH_SIZE + SPACING.xs },
});
