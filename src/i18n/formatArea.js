import { formatAreaValue } from '../models/areaUnits.js';
import { i18n } from './i18n.js';

/** Formats an area with its unit's name: ৪.১৩২ শতাংশ. */
export function formatArea(value, unit, decimalPlaceCount) {
  return `${formatAreaValue(value, unit, decimalPlaceCount)} ${i18n.t(`areaUnits.${unit}`)}`;
}
