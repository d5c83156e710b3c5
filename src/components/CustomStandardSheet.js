import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../hooks/useSettings.js';
import { useStorageWrite } from '../hooks/useStorageWrite.js';
import { describeStandard } from '../i18n/calculations/describeStandard.js';
import { formatInputError } from '../i18n/calculations/formatInputError.js';
import { listStandardNotations, parseCustomStandard } from '../models/calculations/customStandards.js';
import { formatNumberInput } from '../models/numberInput.js';
import { SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { NumberField } from './calculator/NumberField.js';
import { Footnote } from './Footnote.js';
import { LabeledChips } from './LabeledChips.js';

/** value is null while the typed size is blank or invalid. */
function StandardPreview({ standardName, value }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();

  if (value === null) {
    return (
      <AppText variant="caption" color="secondaryText">
        {t('settings.previewHint')}
      </AppText>
    );
  }
  return (
    <AppText variant="captionStrong" color="primary">
      {t(`settings.standardPreviews.${standardName}`, describeStandard(standardName, value, decimals))}
    </AppText>
  );
}

/**
 * Asks for the size of a katha or a kani, and closes after onSave(value), which may throw a StorageError. Input errors
 * wait for the first attempt to save, because 1,440 is out of range until its third digit is typed.
 */
export function CustomStandardSheet({ standardName, initialValue, note, onSave, onClose }) {
  const { t } = useTranslation();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();
  const [notation, setNotation] = useState(standardName);
  const [typedText, setTypedText] = useState(null);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const fieldRef = useRef(null);

  const notations = listStandardNotations(standardName);
  // initialValue is in the stored unit, so under another notation it would mean another size.
  const text = typedText ?? (notation === standardName ? formatNumberInput(initialValue) : '');
  const { value, error } = parseCustomStandard(standardName, notation, text);
  const inputErrorMessage = hasAttemptedSave ? formatInputError(error) : null;

  function saveStandard() {
    setHasAttemptedSave(true);
    if (!error && attemptWrite(() => onSave(value))) onClose();
  }

  return (
    <BottomSheet
      title={t(`settings.customStandards.${standardName}`)}
      footer={<Button label={t('common.confirmSave')} onPress={saveStandard} />}
      anchorRef={fieldRef}
      onClose={onClose}
    >
      <Footnote text={note} />
      {notations.length > 1 && (
        <LabeledChips
          isScrollable
          label={t('settings.notation')}
          options={notations.map((name) => ({ value: name, label: t(`settings.notations.${name}`) }))}
          value={notation}
          onChange={setNotation}
        />
      )}
      <View ref={fieldRef} style={styles.field}>
        <NumberField
          autoFocus
          isLast
          label={t(`settings.notationFields.${notation}`)}
          value={text}
          errorMessage={inputErrorMessage ?? writeErrorMessage}
          onChangeText={setTypedText}
          onSubmitEditing={saveStandard}
        />
        {!inputErrorMessage && <StandardPreview standardName={standardName} value={value} />}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
