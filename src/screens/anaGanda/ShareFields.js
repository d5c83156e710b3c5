import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberFieldRow } from '../../components/calculator/NumberFieldRow.js';
import { ErrorText } from '../../components/ErrorText.js';
import { formatInputError } from '../../i18n/calculations/formatInputError.js';
import { SIGN_UNITS } from '../../models/shares/shareSigns.js';
import { editShareTexts, parseShareTexts } from '../../models/shares/shareTexts.js';
import { SHARE_UNITS } from '../../models/shares/shareUnits.js';
import { MIN_TOUCH_SIZE } from '../../theme/tokens.js';
import { SignSection } from './SignSection.js';

/** One share, as five numbers and as signs. onUpdate receives a function from the previous ShareTexts to the next. */
export const ShareFields = memo(function ShareFields({ shareTexts, shouldShowSigns, onUpdate }) {
  const { t } = useTranslation();
  const [signTab, setSignTab] = useState('ana');

  const { errors } = parseShareTexts(shareTexts);
  const fields = SHARE_UNITS.map((unit) => ({
    name: unit,
    label: t(`shares.units.${unit}`),
    isInteger: true,
    isLast: unit === 'til',
  }));

  const editUnitText = useCallback(
    (unit, text) => onUpdate((previousTexts) => editShareTexts(previousTexts, unit, text)),
    [onUpdate],
  );
  const showUnitSigns = useCallback((unit) => {
    if (SIGN_UNITS.includes(unit)) setSignTab(unit);
  }, []);

  return (
    <>
      <NumberFieldRow
        fields={fields}
        texts={shareTexts}
        errors={errors}
        minFieldWidth={MIN_TOUCH_SIZE}
        onChange={editUnitText}
        onFocus={showUnitSigns}
      />
      {errors.share && <ErrorText message={formatInputError(errors.share)} />}
      {(shouldShowSigns || errors.signs) && (
        <SignSection
          shareTexts={shareTexts}
          error={errors.signs}
          tab={signTab}
          onChangeTab={setSignTab}
          onChangeUnit={editUnitText}
          onUpdate={onUpdate}
        />
      )}
    </>
  );
});
