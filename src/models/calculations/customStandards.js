import { KATHA_PER_BIGHA, SQFT_PER_DECIMAL } from '../areaUnits.js';
import { parseNumberInput } from '../numberInput.js';

/** The ways to type each standard, its stored form first, with the factor that gives the stored value. */
const FACTORS_BY_STANDARD = {
  kathaSqft: { kathaSqft: 1, kathaDecimal: SQFT_PER_DECIMAL, bighaDecimal: SQFT_PER_DECIMAL / KATHA_PER_BIGHA },
  kaniDecimal: { kaniDecimal: 1 },
};

// Far wider than the regional sizes. A value outside was typed in the wrong unit, and would distort every result.
const RANGE_BY_STANDARD = {
  kathaSqft: { code: 'katha_out_of_range', minValue: 100, maxValue: 10_000 },
  kaniDecimal: { code: 'kani_out_of_range', minValue: 5, maxValue: 1000 },
};

/** @param {'kathaSqft' | 'kaniDecimal'} standardName */
export function listStandardNotations(standardName) {
  return Object.keys(FACTORS_BY_STANDARD[standardName]);
}

/** Returns the value to store for a standard typed in one of its notations, or an InputError. */
export function parseCustomStandard(standardName, notation, text) {
  const { value: typedValue, error } = parseNumberInput(text);
  if (typedValue === null) return { value: null, error: error ?? { code: 'required' } };

  const value = typedValue * FACTORS_BY_STANDARD[standardName][notation];
  const range = RANGE_BY_STANDARD[standardName];
  const isInRange = value >= range.minValue && value <= range.maxValue;
  return isInRange ? { value, error: null } : { value: null, error: range };
}
