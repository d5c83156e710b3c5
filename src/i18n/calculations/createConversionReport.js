import { AREA_UNITS, convertArea, formatAreaValue } from '../../models/areaUnits.js';
import {
  formatConversionAmount,
  getMainTargetUnit,
  isConversionUncertain,
} from '../../models/calculations/conversion.js';
import { formatArea } from '../formatArea.js';
import { appendUncertainMark } from '../formatDeedValue.js';
import { i18n } from '../i18n.js';

/** গন্ডা is also a unit of share, so a list of units says which one it means. */
export function getAreaUnitLabel(unit) {
  return unit === 'ganda' ? i18n.t('converter.areaGanda') : i18n.t(`areaUnits.${unit}`);
}

function markUncertainty(value, inputs) {
  return appendUncertainMark(value, isConversionUncertain(inputs));
}

function formatSourceArea(inputs) {
  return `${formatConversionAmount(inputs)} ${i18n.t(`areaUnits.${inputs.unit}`)}`;
}

/** Returns a ReportRow with areaText: the value with its unit and any mark of uncertainty, to be read alone. */
export function createConversionRow({ inputs, unitStandards }, unit, decimalPlaceCount) {
  const area = convertArea(inputs.amount, inputs.unit, unit, unitStandards);
  return {
    label: getAreaUnitLabel(unit),
    value: formatAreaValue(area, unit, decimalPlaceCount),
    areaText: markUncertainty(formatArea(area, unit, decimalPlaceCount), inputs),
  };
}

export function summarizeConversion({ inputs, outputs }, decimalPlaceCount) {
  const targetUnit = getMainTargetUnit(inputs.unit);
  return {
    subtitle: `${formatSourceArea(inputs)} = ${formatArea(outputs[targetUnit], targetUnit, decimalPlaceCount)}`,
    caveat: isConversionUncertain(inputs) ? i18n.t('deedValues.uncertain') : null,
  };
}

/** @returns {CalculationReport} */
export function createConversionReport(calculation, decimalPlaceCount) {
  const { inputs } = calculation;
  const isUncertain = isConversionUncertain(inputs);
  const targetUnit = getMainTargetUnit(inputs.unit);
  const otherUnits = AREA_UNITS.filter((unit) => unit !== inputs.unit && unit !== targetUnit);

  return {
    caption: i18n.t('converter.caption'),
    hasCaveat: isUncertain,
    headline: createConversionRow(calculation, targetUnit, decimalPlaceCount).areaText,
    mainArea: null,
    detailRows: otherUnits.map((unit) => createConversionRow(calculation, unit, decimalPlaceCount)),
    extraRows: [],
    inputRows: [{ label: i18n.t('converter.amount'), value: markUncertainty(formatSourceArea(inputs), inputs) }],
    warning: isUncertain ? i18n.t('converter.uncertainWarning') : null,
    note: null,
  };
}
