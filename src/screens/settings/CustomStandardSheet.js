import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Button } from '../../components/Button.js';
import { NumberField } from '../../components/calculator/NumberField.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { useSettings } from '../../hooks/useSettings.js';
import { formatInputError } from '../../i18n/calculations/formatInputError.js';
import { listStandardNotations, parseCustomStandard } from '../../models/calculations/customStandards.js';
import { formatNumberInput } from '../../models/numberInput.js';
import { describeStandard } from './describeStandard.js';
import { useSettingsWrite } from './useSettingsWrite.js';

/** Errors wait for the first attempt to save, because 1,440 is out of range until its third digit is typed. */
export function CustomStandardSheet({ standardName, initialValue, onClose }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();
  const { saveSettings, writeErrorMessage } = useSettingsWrite();
  const [notation, setNotation] = useState(standardName);
  const [text, setText] = useState(() => formatNumberInput(initialValue));
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);

  const notations = listStandardNotations(standardName);
  const { value, error } = parseCustomStandard(standardName, notation, text);
  const inputErrorMessage = hasAttemptedSave ? formatInputError(error) : null;

  function saveStandard() {
    setHasAttemptedSave(true);
    if (!error && saveSettings({ [standardName]: value })) onClose();
  }

  return (
    <BottomSheet
      title={t(`settings.customStandards.${standardName}`)}
      footer={<Button label={t('common.confirmSave')} onPress={saveStandard} />}
      onClose={onClose}
    >
      {notations.length > 1 && (
        <ChipGroup
          isScrollable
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
          ? t('settings.savedRecordsNote')
          : t(`settings.standardPreviews.${standardName}`, describeStandard(standardName, value, decimals))}
      </AppText>
    </BottomSheet>
  );
}
