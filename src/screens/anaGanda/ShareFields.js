import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberFieldRow } from '../../components/calculator/NumberFieldRow.js';
import { ErrorText } from '../../components/ErrorText.js';
import { formatInputError } from '../../i18n/calculations/formatInputError.js';
import { editShareTexts, parseShareTexts } from '../../models/shares/shareTexts.js';
import { SHARE_UNITS } from '../../models/shares/shareUnits.js';
import { MIN_TOUCH_SIZE } from '../../theme/tokens.js';
import { SignEntry } from './SignEntry.js';

/** One share, as five numbers and as signs. onUpdate receives a function from the previous ShareTexts to the next. */
export const ShareFields = memo(function ShareFields({ shareTexts, hasKeypad, onUpdate }) {
  const { t } = useTranslation();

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

  return (
    <>
      <NumberFieldRow
        fields={fields}
        texts={shareTexts}
        errors={errors}
        minFieldWidth={MIN_TOUCH_SIZE}
        onChange={editUnitText}
      />
      {errors.share && <ErrorText message={formatInputError(errors.share)} />}
      {(hasKeypad || errors.signs) && <SignEntry signs={shareTexts.signs} error={errors.signs} onUpdate={onUpdate} />}
    </>
  );
});
