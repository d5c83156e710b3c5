/** The reference for roundToDigits: rounds the ratio of two BigInts half up, with no floating point. */
export function roundRatioExactly(numerator, denominator, decimalPlaceCount) {
  const scale = 10n ** BigInt(decimalPlaceCount);
  const scaledValue = (2n * numerator * scale + denominator) / (2n * denominator);
  return {
    integerDigits: String(scaledValue / scale),
    fractionDigits: String(scaledValue % scale).padStart(decimalPlaceCount, '0'),
  };
}
