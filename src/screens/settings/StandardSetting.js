import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { CustomStandardSheet } from '../../components/CustomStandardSheet.js';
import { ErrorText } from '../../components/ErrorText.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStorageWrite } from '../../hooks/useStorageWrite.js';
import { describeStandard } from '../../i18n/calculations/describeStandard.js';
import { DEFAULT_UNIT_STANDARDS } from '../../models/areaUnits.js';
import { RadioRow } from './RadioRow.js';
import { useSaveSettings } from './useSaveSettings.js';

/** Chooses between a regional unit's usual size and the user's own. standardName is kathaSqft or kaniDecimal. */
export function StandardSetting({ standardName }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const title = t(`settings.standardTitles.${standardName}`);
  const value = settings[standardName];
  const defaultValue = DEFAULT_UNIT_STANDARDS[standardName];
  const isCustom = value !== defaultValue;
  const defaultTexts = describeStandard(standardName, defaultValue, settings.decimals);
  const currentTexts = describeStandard(standardName, value, settings.decimals);

  function saveStandard(nextValue) {
    saveSettings({ [standardName]: nextValue });
  }

  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title}>
        <Card isList>
          <RadioRow
            label={defaultTexts.size}
            description={t('settings.defaultStandard', defaultTexts)}
            isSelected={!isCustom}
            onPress={() => attemptWrite(() => saveStandard(defaultValue))}
          />
          <RadioRow
            hasChevron
            label={t(`settings.customStandards.${standardName}`)}
            description={
              isCustom ? `${currentTexts.size} · ${currentTexts.equivalent}` : t(`settings.customHints.${standardName}`)
            }
            isSelected={isCustom}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      </View>
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
      {isSheetOpen && (
        <CustomStandardSheet
          standardName={standardName}
          initialValue={isCustom ? value : undefined}
          note={t('settings.savedRecordsNote')}
          onSave={saveStandard}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
