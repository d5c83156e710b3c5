import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledChips } from '../../components/LabeledChips.js';
import { AREA_UNITS } from '../../models/areaUnits.js';
import { CLAIM_SURVEYS } from '../../models/claim/claimSchema.js';

// Both are memoised, so that a keystroke in the form does not render fifteen chips.

const UNKNOWN_SURVEY = 'unknown';

export const SurveyChips = memo(function SurveyChips({ survey, onChangeClaim }) {
  const { t } = useTranslation();
  return (
    <LabeledChips
      label={t('claim.survey')}
      options={[UNKNOWN_SURVEY, ...CLAIM_SURVEYS].map((value) => ({ value, label: t(`claim.surveys.${value}`) }))}
      value={survey ?? UNKNOWN_SURVEY}
      onChange={(value) => onChangeClaim({ survey: value === UNKNOWN_SURVEY ? null : value })}
    />
  );
});

export const AreaUnitChips = memo(function AreaUnitChips({ areaUnit, onChangeClaim }) {
  const { t } = useTranslation();
  return (
    <LabeledChips
      label={t('claim.areaUnit')}
      options={AREA_UNITS.map((value) => ({ value, label: t(`areaUnits.${value}`) }))}
      value={areaUnit}
      onChange={(value) => onChangeClaim({ areaUnit: value })}
    />
  );
});
