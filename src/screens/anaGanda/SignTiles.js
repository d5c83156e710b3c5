import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { formatNumberInput } from '../../models/numberInput.js';
import { listUnitSigns } from '../../models/shares/shareSigns.js';
import { SignKey } from './SignKey.js';
import { SignKeyGrid } from './SignKeyGrid.js';

const SignTile = memo(function SignTile({ unit, value, sign, isSelected, onChange }) {
  const { t } = useTranslation();

  return (
    <SignKey
      role="radio"
      aria-checked={isSelected}
      aria-label={t('shares.unitValue', { value, unit: t(`shares.units.${unit}`) })}
      background={isSelected ? 'primary' : 'surface'}
      onPress={() => onChange(unit, isSelected ? '' : formatNumberInput(value))}
    >
      <AppText variant="headline" color={isSelected ? 'onPrimary' : 'text'}>
        {sign}
      </AppText>
      <AppText variant="small" color={isSelected ? 'onPrimary' : 'secondaryText'}>
        {formatNumberInput(value)}
      </AppText>
    </SignKey>
  );
});

/** Each sign of one unit above its value. A press calls onChange(unit, text), with blank text for the selected tile. */
export const SignTiles = memo(function SignTiles({ unit, selectedValue, onChange }) {
  const { t } = useTranslation();

  return (
    <SignKeyGrid role="radiogroup" aria-label={t('shares.signs')}>
      {listUnitSigns(unit).map(({ value, sign }) => (
        <SignTile
          key={value}
          unit={unit}
          value={value}
          sign={sign}
          isSelected={value === selectedValue}
          onChange={onChange}
        />
      ))}
    </SignKeyGrid>
  );
});
