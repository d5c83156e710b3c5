import { BREAK, hasTag, isLineStart, mergeTokens, replaceGroups } from './token.js';
import { findRunStart } from './tokenRanges.js';

const ITEM_KEY = /^(?:[0-3]?\d|[কখগঘঙচছজঝঞ]|[ivx]{1,4})$/; // 07 or খ
const NUMBER_LABEL_TAGS = [
  'numberSign',
  'count',
  'dag',
  'khatian',
  'jlNo',
  'survey',
  'relativeSurvey',
  'otherNumbered',
];

/** In "খতিয়ান নং ১।" the number is a value that ends a sentence. */
function isLabelledValue(tokens, index) {
  if (tokens[index].breakBefore === BREAK.paragraph) return false;
  const labelEnd = findRunStart(tokens, index, (token) => hasTag(token, 'colon', 'dot'));
  const isListEnd = hasTag(tokens[index - 1], 'conjunction', 'comma') && tokens[index - 2]?.key.length <= 4;
  return hasTag(tokens[labelEnd - 1], ...NUMBER_LABEL_TAGS) || (isListEnd && hasTag(tokens[index - 2], 'number'));
}

/** ১ম দফা, or ২ নং দফা. */
function readNamedItem(tokens, startIndex) {
  const parts = tokens.slice(startIndex, startIndex + 3);
  const isNamedItem =
    hasTag(parts[0], 'number') && hasTag(parts[1], 'word') && parts[1].key.length <= 3 && parts[2]?.key === 'দফা';
  return isNamedItem ? { token: mergeTokens(parts, ['itemNumber']), endIndex: startIndex + 3 } : null;
}

function readItemNumber(tokens, startIndex) {
  const isBracketed = hasTag(tokens[startIndex], 'openBracket');
  const index = isBracketed ? startIndex + 1 : startIndex;
  const [token, closingSign] = [tokens[index], tokens[index + 1]];
  if (!closingSign || !ITEM_KEY.test(token.key) || closingSign.breakBefore !== BREAK.none) return null;

  const isItemNumber = isBracketed
    ? hasTag(closingSign, 'closeBracket')
    : token.hasSpaceBefore &&
      hasTag(closingSign, 'closeBracket', 'fullStop', 'dot') &&
      (isLineStart(token) || tokens[index + 2]?.breakBefore !== BREAK.paragraph) &&
      !isLabelledValue(tokens, index);
  if (!isItemNumber) return null;
  return { token: mergeTokens(tokens.slice(startIndex, index + 2), ['itemNumber']), endIndex: index + 2 };
}

/** Merges each number of a list or form, such as ৭। or (ক), into one token, so that it is never read as a value. */
export function groupItemNumbers(tokens) {
  return replaceGroups(replaceGroups(tokens, readNamedItem), readItemNumber);
}
