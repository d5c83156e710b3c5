import { z } from 'zod';
import { formatMeasurement } from './numerals.js';

export const SQFT_PER_DECIMAL = 435.6;
export const FEET_PER_METRE = 3.28084;
export const KATHA_PER_BIGHA = 20;
export const CHHATAK_PER_KATHA = 16;
const GANDA_PER_KANI = 20;

export const PRIMARY_AREA_UNITS = ['decimal', 'katha', 'bigha', 'acre', 'sqft'];
export const SECONDARY_AREA_UNITS = ['ajutangsho', 'chhatak', 'kani', 'ganda', 'sqm'];
export const AREA_UNITS = [...PRIMARY_AREA_UNITS, ...SECONDARY_AREA_UNITS];

const UNITS_WITHOUT_TRAILING_ZEROS = ['sqft', 'ajutangsho'];

/** The sizes of the units that vary by district. */
export const unitStandardsSchema = z.object({ kathaSqft: z.number().positive(), kaniDecimal: z.number().positive() });
export const DEFAULT_UNIT_STANDARDS = { kathaSqft: 720, kaniDecimal: 40 };

function getSqftPerUnit(unit, { kathaSqft, kaniDecimal }) {
  const sqftByUnit = {
    decimal: SQFT_PER_DECIMAL,
    katha: kathaSqft,
    bigha: kathaSqft * KATHA_PER_BIGHA,
    acre: SQFT_PER_DECIMAL * 100,
    sqft: 1,
    ajutangsho: SQFT_PER_DECIMAL / 100,
    chhatak: kathaSqft / CHHATAK_PER_KATHA,
    kani: kaniDecimal * SQFT_PER_DECIMAL,
    ganda: (kaniDecimal * SQFT_PER_DECIMAL) / GANDA_PER_KANI,
    sqm: FEET_PER_METRE * FEET_PER_METRE,
  };
  if (!AREA_UNITS.includes(unit)) throw new RangeError(`unit ${unit} is not one of AREA_UNITS`);
  return sqftByUnit[unit];
}

export function convertArea(value, fromUnit, toUnit, unitStandards) {
  if (fromUnit === toUnit) return value;
  return (value * getSqftPerUnit(fromUnit, unitStandards)) / getSqftPerUnit(toUnit, unitStandards);
}

/** Formats the number of an area, without the unit's name. */
export function formatAreaValue(value, unit, decimalPlaceCount) {
  return formatMeasurement(value, decimalPlaceCount, { shouldTrimZeros: UNITS_WITHOUT_TRAILING_ZEROS.includes(unit) });
}
