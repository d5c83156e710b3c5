import { evaluateNumberTokens, MULTIPLIER_LIMIT } from './evaluateNumberTokens.js';
import { parseDigits } from './parseDigits.js';

/** Returns tokens, which end in a bracket, with scaleToken joined to each number that it multiplies. */
function appendScale(tokens, scaleToken) {
  const bracketIndex = tokens.findLastIndex(({ type }) => type === 'open_bracket');
  const numeral = tokens[bracketIndex - 1];
  const value = numeral?.type === 'digits' ? parseDigits(numeral.text) : null;
  if (value === null) return [...tokens.slice(0, -1), scaleToken];

  const leadingTokens = tokens.slice(0, bracketIndex);
  const wordTokens = tokens.slice(bracketIndex + 1, -1);
  // Without its repetitions, ১২ (বার) লক্ষ ৫০ (পঞ্চাশ) হাজার is one number.
  if (value === evaluateNumberTokens(wordTokens)) return [...leadingTokens, scaleToken];

  const numeralScales = value < MULTIPLIER_LIMIT ? [scaleToken] : [];
  return [...leadingTokens, ...numeralScales, tokens[bracketIndex], ...wordTokens, scaleToken];
}

/** A scale after a bracket multiplies the digits of ৫ (পাঁচ) লক্ষ, but only the words of ৫,০০,০০০ (পাঁচ) লক্ষ. */
export function distributeScales(tokens) {
  let distributedTokens = [];
  for (const token of tokens) {
    if (token.type === 'scale' && distributedTokens.at(-1)?.type === 'close_bracket') {
      distributedTokens = appendScale(distributedTokens, token);
    } else {
      distributedTokens.push(token);
    }
  }
  return distributedTokens;
}
