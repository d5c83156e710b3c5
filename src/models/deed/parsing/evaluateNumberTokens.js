export const LAKH = 100000;
const CRORE = 10000000;

/** A larger multiplier already holds its scale, as in ৫০,০০০ হাজার. Only crores are counted in hundreds. */
export const MULTIPLIER_LIMIT = 100;
const CRORE_MULTIPLIER_LIMIT = 10000;

function isWholeCardinal(token) {
  return token.type === 'cardinal' && Number.isInteger(token.value);
}

/** বারো, or সাড়ে বারো. */
function evaluateSimpleNumber(tokens) {
  const [first, second] = tokens;
  if (tokens.length === 1 && first.type === 'cardinal') return first.value;
  const isModified = tokens.length === 2 && first.type === 'modifier' && isWholeCardinal(second) && second.value > 0;
  return isModified ? second.value + first.value : null;
}

/** ছয় দশমিক দুই পাঁচ, or ছয় দশমিক পঁচিশ. */
function evaluateDecimalNumber(tokens, pointIndex) {
  const integerPart = pointIndex === 0 ? 0 : evaluateSimpleNumber(tokens.slice(0, pointIndex));
  const fractionTokens = tokens.slice(pointIndex + 1);
  if (!Number.isInteger(integerPart) || fractionTokens.length === 0 || !fractionTokens.every(isWholeCardinal)) {
    return null;
  }
  return Number(`${integerPart}.${fractionTokens.map((token) => token.value).join('')}`);
}

/** বারো লক্ষ পঞ্চাশ হাজার is a multiplier (বারো), the largest scale (লক্ষ) and a remainder. */
function evaluateScaledNumber(tokens, scale) {
  const scaleIndex = tokens.findIndex((token) => token.type === 'scale' && token.value === scale);
  const multiplierTokens = tokens.slice(0, scaleIndex);
  const remainderTokens = tokens.slice(scaleIndex + 1);

  // In দশমিক পাঁচশত the scale belongs to the fraction's digits, and their leading zeros are unknown.
  if (scale < LAKH && multiplierTokens.some((token) => token.type === 'point')) return null;

  const multiplier = evaluateNumberTokens(multiplierTokens);
  if (!multiplier || multiplier >= (scale === CRORE ? CRORE_MULTIPLIER_LIMIT : MULTIPLIER_LIMIT)) return null;
  if (remainderTokens.length === 0) return Math.round(multiplier * scale);

  const remainder = evaluateNumberTokens(remainderTokens);
  if (!remainder || remainder >= scale || !Number.isInteger(multiplier)) return null;
  return multiplier * scale + remainder;
}

/** Returns the number that tokens of NUMBER_WORD_TYPES spell, or null unless they spell exactly one number. */
export function evaluateNumberTokens(tokens) {
  const scales = tokens.filter((token) => token.type === 'scale').map((token) => token.value);
  if (scales.length > 0) return evaluateScaledNumber(tokens, Math.max(...scales));

  const pointIndex = tokens.findIndex((token) => token.type === 'point');
  return pointIndex === -1 ? evaluateSimpleNumber(tokens) : evaluateDecimalNumber(tokens, pointIndex);
}
