const MAX_NUMERAL_LENGTH = 20;

const MIXED_FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/; // 04 1/2
const PLAIN_NUMERAL = /^\d*\.?\d+$/; // 13.5 or .0525
const GROUPED_NUMERAL = /^[1-9]\d{0,2}(?:, ?\d{2,3})*, ?\d{3}(?:\.\d+)?$/; // 12,50,000 or 1,250,000.50
const LEADING_DOT_OR_ZERO = /^\.|^0(?=\d)/; // the dot of Tk.500, or the first 0 of 06,50,000
const GROUPING_DOT = /\.(?=\d{3}|\d+[.,])/g; // both dots of 6.50.000, but not the dot of 13.25

/** Returns the value of a 'digits' token, or null when its grouping or fraction is malformed. */
export function parseDigits(numeral) {
  if (numeral.length > MAX_NUMERAL_LENGTH) return null;
  if (PLAIN_NUMERAL.test(numeral)) return Number(numeral);
  if (GROUPED_NUMERAL.test(numeral)) return Number(numeral.replaceAll(',', '').replaceAll(' ', ''));

  const fractionMatch = MIXED_FRACTION.exec(numeral);
  if (!fractionMatch) return null;
  const [wholePart, numerator, denominator] = fractionMatch.slice(1).map((digits) => Number(digits ?? 0));
  // 41/2 is a stacked 4 1/2 that lost its space, not 20.5.
  return numerator > 0 && numerator <= denominator ? wholePart + numerator / denominator : null;
}

/** As parseDigits, for money: a taka has two decimal places at most, so any other dot stands for a comma. */
export function parseMoneyDigits(numeral) {
  if (numeral.includes('/')) return null;
  return parseDigits(numeral.replace(LEADING_DOT_OR_ZERO, '').replace(GROUPING_DOT, ','));
}
