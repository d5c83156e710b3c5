import { formatAreaValue } from '../../models/areaUnits.js';
import { i18n } from '../i18n.js';

/** @returns {ReportRow} */
export function createAreaRow(value, unit, decimalPlaceCount) {
  return { label: i18n.t(`areaUnits.${unit}`), value: formatAreaValue(value, unit, decimalPlaceCount) };
}
