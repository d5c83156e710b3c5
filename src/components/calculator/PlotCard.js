import { useTranslation } from 'react-i18next';
import { PLOT_DETAIL_UNITS } from '../../i18n/calculations/createPlotReport.js';
import { CalculationCard } from './CalculationCard.js';
import { PlotSketch } from './PlotSketch.js';

/** inputs may be incomplete, in which case report is null. */
export function PlotCard({ inputs, report, isInvalid = false }) {
  const { t } = useTranslation();
  const placeholder = {
    caption: t('plot.caption'),
    prompt: isInvalid ? t('calculator.invalidPrompt') : t('plot.prompt'),
    detailLabels: PLOT_DETAIL_UNITS.map((unit) => t(`areaUnits.${unit}`)),
  };
  return <CalculationCard report={report} placeholder={placeholder} picture={<PlotSketch inputs={inputs} />} />;
}
