import { hasTag, includesTag, isContinuation, isUnknownWord } from './token.js';
import { findRunEnd, skipBracket } from './tokenRanges.js';

/** Holds the longest sum in words, and bounds the search where OCR has lost the closing bracket. */
const MAX_BRACKET_TOKEN_COUNT = 18;

const FRACTION = /^(?:\d\/\d{1,2}|[½¼¾])$/; // 1/2

export function skipOptionalTag(tokens, index, tag) {
  return hasTag(tokens[index], tag) && isContinuation(tokens[index]) ? index + 1 : index;
}

/** One unknown word between a number and its other words or unit is a misread number word. */
function skipNumberWords(tokens, startIndex) {
  return findRunEnd(tokens, startIndex, (token, index) => {
    if (!isContinuation(token)) return false;
    const previous = tokens[index - 1];
    const next = tokens[index + 1];
    const isBetweenParts = hasTag(previous, 'numberWord', 'moneySign')
      ? hasTag(next, 'numberWord', 'unit')
      : hasTag(previous, 'number') && hasTag(next, 'scale', 'unit', 'closeBracket');
    return hasTag(token, 'numberWord') || (isUnknownWord(token) && isBetweenParts && isContinuation(next));
  });
}

/** Skips a bracket that repeats the amount: (আট), (সোয়া পাঁচ শতক). */
function skipRepetition(tokens, index) {
  // OCR may have lost the opening bracket.
  if (hasTag(tokens[index], 'closeBracket') && hasTag(tokens[index + 1], 'unit')) return index + 1;
  const endIndex = skipBracket(tokens, index, MAX_BRACKET_TOKEN_COUNT);
  const content = tokens.slice(index + 1, endIndex - 1);
  if (content.length === 0 || tokens[index].tableRow !== tokens[index - 1].tableRow) return index;

  const isRemark = content.length > 1 && includesTag(content, 'dag', 'connector', 'otherMoney');
  const isAmount =
    includesTag(content, 'unit') || (!hasTag(content[0], 'number') && includesTag(content, 'numberWord'));
  return !isRemark && (isAmount || hasTag(tokens[endIndex], 'unit')) ? endIndex : index;
}

/** Skips ১২, ০৪ ১/২, সাড়ে ৩, or ১২ লক্ষ ৫০ হাজার. */
function skipNumeral(tokens, startIndex) {
  return findRunEnd(tokens, startIndex + 1, (token, index) => {
    const previous = tokens[index - 1];
    if (!isContinuation(token)) return false;
    if (hasTag(previous, 'number')) return hasTag(token, 'scale') || FRACTION.test(token.key);
    return hasTag(token, 'number') && hasTag(previous, 'modifier', 'scale', 'moneySign');
  });
}

/** Skips one number with its repetition in words and its unit: ০৮ (আট) শতাংশ, or ৫০০/- পাঁচশত টাকা. */
export function skipQuantity(tokens, startIndex) {
  if (!hasTag(tokens[startIndex], 'number', 'numberWord') && tokens[startIndex]?.text !== '৳') return startIndex;
  const numeralEnd = skipOptionalTag(tokens, skipNumeral(tokens, startIndex), 'moneySign');
  const wordsEnd = skipRepetition(tokens, skipNumberWords(tokens, numeralEnd));
  const unitEnd = skipOptionalTag(tokens, wordsEnd, 'unit');
  return unitEnd === wordsEnd ? wordsEnd : skipOptionalTag(tokens, skipRepetition(tokens, unitEnd), 'only');
}
