import { convertArea, DEFAULT_UNIT_STANDARDS } from '../../models/areaUnits.js';
import { formatArea } from '../formatArea.js';
import { i18n } from '../i18n.js';

const UNITS_BY_STANDARD = {
  kathaSqft: { storedUnit: 'sqft', otherUnit: 'decimal' },
  kaniDecimal: { storedUnit: 'decimal', otherUnit: 'sqft' },
};

/** Returns a standard's size in its stored unit (৭২০ বর্গফুট), and its equivalent in the other (১.৬৫৩ শতাংশ). */
export function describeStandard(standardName, value, decimalPlaceCount) {
  const { storedUnit, otherUnit } = UNITS_BY_STANDARD[standardName];
  const otherValue = convertArea(value, storedUnit, otherUnit, DEFAULT_UNIT_STANDARDS);
  return {
    size: i18n.t('settings.standardSize', { value, unit: i18n.t(`areaUnits.${storedUnit}`) }),
    equivalent: formatArea(otherValue, otherUnit, decimalPlaceCount),
  };
}
