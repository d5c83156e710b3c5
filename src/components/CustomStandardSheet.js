import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../hooks/useSettings.js';
import { useStorageWrite } from '../hooks/useStorageWrite.js';
import { describeStandard } from '../i18n/calculations/describeStandard.js';
import { formatInputError } from '../i18n/calculations/formatInputError.js';
import { listStandardNotations, parseCustomStandard } from '../models/calculations/customStandards.js';
import { formatNumberInput } from '../models/numberInput.js';
import { AppText } from './AppText.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { NumberField } from './calculator/NumberField.js';
import { ChipGroup } from './ChipGroup.js';
import { Footnote } from './Footnote.js';

/**
 * Asks for the size of a katha or a kani, and closes after onSave(value), which may throw a StorageError. Input errors
 * wait for the first attempt to save, because 1,440 is out of range until its third digit is typed.
 */
export function CustomStandardSheet({ standardName, initialValue, note, onSave, onClose }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();
  const [notation, setNotation] = useState(standardName);
  const [text, setText] = useState(() => formatNumberInput(initialValue));
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);

  const notations = listStandardNotations(standardName);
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
      onClose={onClose}
    >
      <Footnote text={note} />
      {notations.length > 1 && (
        <ChipGroup
          label={t('settings.notation')}
          options={notations.map((name) => ({ value: name, label: t(`settings.notations.${name}`) }))}
          value={notation}
          onChange={setNotation}
        />
      )}
      <NumberField
        autoFocus
        isLast
        name={standardName}
        label={t(`settings.notationFields.${notation}`)}
        value={text}
        errorMessage={inputErrorMessage ?? writeErrorMessage}
        onChange={(_name, nextText) => setText(nextText)}
        onSubmitEditing={saveStandard}
      />
      <AppText variant={error ? 'caption' : 'captionStrong'} color={error ? 'secondaryText' : 'primary'}>
        {error
          ? t('settings.previewHint')
          : t(`settings.standardPreviews.${standardName}`, describeStandard(standardName, value, decimals))}
      </AppText>
    </BottomSheet>
  );
}
