import { MULTIPLIER_LIMIT } from './evaluateNumberTokens.js';
import { parseDigits } from './parseDigits.js';

function isMultiplier(token) {
  const value = token?.type === 'digits' ? parseDigits(token.text) : null;
  return value !== null && value < MULTIPLIER_LIMIT;
}

/**
 * Joins a scale after a bracket to the words in it. In ৫ (পাঁচ) লক্ষ the scale is also copied after the digits, which it
 * multiplies too. In ৫,০০,০০০ (পাঁচ) লক্ষ it is not.
 */
export function distributeScales(tokens) {
  const distributedTokens = [];
  for (const token of tokens) {
    if (token.type === 'scale' && distributedTokens.at(-1)?.type === 'close_bracket') {
      distributedTokens.pop();
      const bracketIndex = distributedTokens.findLastIndex(({ type }) => type === 'open_bracket');
      if (isMultiplier(distributedTokens[bracketIndex - 1])) distributedTokens.splice(bracketIndex, 0, token);
    }
    distributedTokens.push(token);
  }
  return distributedTokens;
}
