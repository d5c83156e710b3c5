import { useTranslation } from 'react-i18next';
import { AnaGrid } from './AnaGrid.js';
import { CalculationCard } from './CalculationCard.js';

const DETAIL_KEYS_BY_MODE = {
  single: ['shares.fraction', 'shares.proportion', 'areaUnits.katha'],
  reverse: ['shares.signs', 'shares.proportion'],
  owners: ['shares.proportion', 'areaUnits.decimal', 'areaUnits.katha'],
};

export function ShareCard({ mode, shareFraction = 0, report, isInvalid = false }) {
  const { t } = useTranslation();
  const placeholder = {
    caption: t(`shares.captions.${mode}`),
    prompt: isInvalid ? t('calculator.invalidPrompt') : t(`shares.prompts.${mode}`),
    detailLabels: DETAIL_KEYS_BY_MODE[mode].map((key) => t(key)),
  };
  return (
    <CalculationCard report={report} placeholder={placeholder} picture={<AnaGrid shareFraction={shareFraction} />} />
  );
}
