import { evaluateNumberTokens } from './evaluateNumberTokens.js';
import { isNumberToken, isStrayToken } from './readQuantities.js';

/** Returns the tokens after the last unit, or after the last digits and their scale. */
function listTrailingTokens(tokens) {
  const lastIndex = tokens.findLastIndex(({ type }) => type === 'unit' || type === 'digits');
  const hasScale = tokens[lastIndex]?.type === 'digits' && tokens[lastIndex + 1]?.type === 'scale';
  return tokens.slice(lastIndex + (hasScale ? 2 : 1));
}

/** Skips number words in a bracket or after কথায়. They repeat the amount, and may be garbled or cut off. */
function skipRepetition(tokens) {
  const isOpened = tokens.some(({ type }) => type === 'open_bracket' || type === 'restatement');
  const closeIndex = tokens.findIndex(({ type }) => type === 'close_bracket');
  if (!isOpened && closeIndex === -1) return tokens;

  const endIndex = closeIndex === -1 ? tokens.length : closeIndex;
  return tokens.slice(0, endIndex).some(isNumberToken) ? tokens.slice(endIndex) : tokens;
}

function hasUnreadEnding(trailingTokens, quantities) {
  if (trailingTokens.some(isStrayToken)) return true;

  const numberTokens = trailingTokens.filter(isNumberToken);
  if (numberTokens.length === 0) return false;
  const value = evaluateNumberTokens(numberTokens);
  return value === null || !quantities.some((quantity) => quantity.value === value);
}

/**
 * True when the text around quantities may change their meaning: সাড় ৩ কাঠা, ১০ শতাংশ জমির অর্ধেক, মাসিক ৫,০০০ টাকা.
 * Such words cannot all be listed, so any word that is not known to be harmless counts.
 */
export function hasUnreadText(tokens, quantities) {
  const startIndex = tokens.findIndex(isNumberToken);
  return (
    tokens.some((token) => token.isQualifier) ||
    tokens.slice(0, startIndex).some(isStrayToken) ||
    tokens.slice(startIndex).some((token) => token.type === 'connector') ||
    hasUnreadEnding(skipRepetition(listTrailingTokens(tokens)), quantities)
  );
}
