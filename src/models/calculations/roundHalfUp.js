import { roundToDigits } from '../numerals.js';

/** Returns the number that formatNumber shows for a non-negative value. */
export function roundHalfUp(value, decimalPlaceCount = 0) {
  const { integerDigits, fractionDigits } = roundToDigits(value, decimalPlaceCount);
  return Number(`${integerDigits}.${fractionDigits}`);
}
