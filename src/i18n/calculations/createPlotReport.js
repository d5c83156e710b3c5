import { formatNumberInput } from '../../models/numberInput.js';
import { formatNumber } from '../../models/numerals.js';
import { compareWithAverage } from '../../models/plot/plotGeometry.js';
import {
  BOUNDARY_NAMES_BY_SHAPE,
  getInchesName,
  hasDiagonal,
  isPlotEstimate,
  listMeasuredSideNames,
} from '../../models/plot/plotSides.js';
import { splitIntoSpokenUnits } from '../../models/plot/splitIntoSpokenUnits.js';
import { formatArea } from '../formatArea.js';
import { i18n } from '../i18n.js';
import { createAreaRow } from './createAreaRow.js';

export const PLOT_DETAIL_UNITS = ['sqft', 'katha', 'bigha', 'acre'];

function formatSide(inputs, sideName) {
  const length = inputs[sideName];
  if (inputs.lengthUnit !== 'footInch') {
    return `${formatNumberInput(length)} ${i18n.t(`plot.lengthUnits.${inputs.lengthUnit}`)}`;
  }
  const inches = inputs[getInchesName(sideName)];
  const feetText = length ? `${formatNumberInput(length)} ${i18n.t('plot.lengthUnits.foot')}` : '';
  const inchesText = inches ? `${formatNumberInput(inches)} ${i18n.t('plot.inches')}` : '';
  return `${feetText} ${inchesText}`.trim();
}

/** ৬০ × ৩০ ফুট, or ১৩, ১৪, ১৫ হাত. */
function formatBoundaries(inputs) {
  const sideNames = BOUNDARY_NAMES_BY_SHAPE[inputs.shape];
  const sideTexts = sideNames.map((sideName, index) => {
    const hasUnit = inputs.lengthUnit === 'footInch' || index === sideNames.length - 1;
    return hasUnit ? formatSide(inputs, sideName) : formatNumberInput(inputs[sideName]);
  });
  return sideTexts.join(inputs.shape === 'rectangle' ? ' × ' : ', ');
}

function listSpokenAreaRows({ inputs, outputs, unitStandards }) {
  const { parts, isRounded } = splitIntoSpokenUnits(outputs.sqft, unitStandards);
  if (parts.length === 0) return [];
  const area = parts.map(({ value, unit }) => formatArea(value, unit, 0)).join(' ');
  const isApproximate = isRounded || isPlotEstimate(inputs);
  return [
    {
      label: i18n.t('plot.spokenArea'),
      value: isApproximate ? i18n.t('calculator.approximateValue', { value: area }) : area,
    },
  ];
}

function formatAverageComparison(inputs, decimalPlaceCount) {
  const { averageDecimal, excessDecimal } = compareWithAverage(inputs, decimalPlaceCount);
  if (excessDecimal <= 0) return i18n.t('plot.averageEqual');
  return i18n.t('plot.averageExcess', {
    average: formatArea(averageDecimal, 'decimal', decimalPlaceCount),
    excess: formatNumber(excessDecimal, decimalPlaceCount),
  });
}

function getCaption(inputs) {
  if (isPlotEstimate(inputs)) return i18n.t('plot.estimateCaption');
  return hasDiagonal(inputs) ? i18n.t('plot.diagonalCaption') : i18n.t('plot.caption');
}

export function summarizePlot({ inputs, outputs }, decimalPlaceCount) {
  return {
    subtitle: `${formatBoundaries(inputs)} · ${formatArea(outputs.decimal, 'decimal', decimalPlaceCount)}`,
    caveat: isPlotEstimate(inputs) ? i18n.t('plot.estimateBadge') : null,
  };
}

/** @returns {CalculationReport} */
export function createPlotReport(calculation, decimalPlaceCount) {
  const { inputs, outputs } = calculation;
  const isEstimate = isPlotEstimate(inputs);
  const area = formatArea(outputs.decimal, 'decimal', decimalPlaceCount);
  const sideRows = listMeasuredSideNames(inputs).map((sideName) => ({
    label: i18n.t(`plot.sides.${sideName}`),
    value: formatSide(inputs, sideName),
    description: sideName === 'diagonal' ? i18n.t(`plot.diagonalDirections.${inputs.diagonalStart}`) : undefined,
  }));

  return {
    caption: getCaption(inputs),
    hasCaveat: isEstimate,
    headline: isEstimate ? i18n.t('plot.estimatedValue', { value: area }) : area,
    mainArea: createAreaRow(outputs.decimal, 'decimal', decimalPlaceCount),
    detailRows: PLOT_DETAIL_UNITS.map((unit) => createAreaRow(outputs[unit], unit, decimalPlaceCount)),
    extraRows: listSpokenAreaRows(calculation),
    inputRows: [{ label: i18n.t('plot.shape'), value: i18n.t(`plot.shapes.${inputs.shape}`) }, ...sideRows],
    warning: isEstimate ? i18n.t('plot.estimateWarning') : null,
    note: hasDiagonal(inputs) ? formatAverageComparison(inputs, decimalPlaceCount) : null,
  };
}
