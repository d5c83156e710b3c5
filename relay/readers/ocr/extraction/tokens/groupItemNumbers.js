import { BREAK, hasTag, isLineStart, mergeTokens, replaceGroups } from './token.js';
import { findIndexBefore } from './tokenRanges.js';

/** A dag or khatian number has no more digits. */
const MAX_LISTED_NUMBER_LENGTH = 4;

/** The length of the র্থ of ৪র্থ. */
const MAX_ORDINAL_SUFFIX_LENGTH = 3;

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
  if (hasTag(tokens[findIndexBefore(tokens, index, 'colon', 'dot')], ...NUMBER_LABEL_TAGS)) return true;
  const previousValue = tokens[index - 2];
  const isInList = hasTag(tokens[index - 1], 'conjunction', 'comma') && hasTag(previousValue, 'number');
  return isInList && previousValue.key.length <= MAX_LISTED_NUMBER_LENGTH;
}

/** ১ম দফা, or ২ নং দফা. */
function readNamedItem(tokens, startIndex) {
  const parts = tokens.slice(startIndex, startIndex + 3);
  const [number, suffix, noun] = parts;
  const isOrdinal =
    hasTag(number, 'number') && hasTag(suffix, 'word') && suffix.key.length <= MAX_ORDINAL_SUFFIX_LENGTH;
  if (!isOrdinal || noun?.key !== 'দফা') return null;
  return { token: mergeTokens(parts, ['itemNumber']), endIndex: startIndex + parts.length };
}

/** True for the ৭ of "৭।", "৭." or "৭)", unless it is a value that ends a sentence or a paragraph. */
function isUnbracketedItemNumber(tokens, index) {
  const [token, closingSign, next] = tokens.slice(index, index + 3);
  if (!token.hasSpaceBefore || !hasTag(closingSign, 'closeBracket', 'fullStop', 'dot')) return false;
  const isEndOfParagraph = !isLineStart(token) && next?.breakBefore === BREAK.paragraph;
  return !isEndOfParagraph && !isLabelledValue(tokens, index);
}

function readItemNumber(tokens, startIndex) {
  const isBracketed = hasTag(tokens[startIndex], 'openBracket');
  const index = isBracketed ? startIndex + 1 : startIndex;
  const token = tokens[index];
  const closingSign = tokens[index + 1];
  if (!closingSign || !ITEM_KEY.test(token.key) || closingSign.breakBefore !== BREAK.none) return null;

  const isItemNumber = isBracketed ? hasTag(closingSign, 'closeBracket') : isUnbracketedItemNumber(tokens, index);
  if (!isItemNumber) return null;
  return { token: mergeTokens(tokens.slice(startIndex, index + 2), ['itemNumber']), endIndex: index + 2 };
}

/** Merges each number of a list or form, such as ৭। or (ক), into one token, so that it is never read as a value. */
export function groupItemNumbers(tokens) {
  return replaceGroups(replaceGroups(tokens, readNamedItem), readItemNumber);
}
