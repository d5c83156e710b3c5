import { isShareToken } from '../tokens/isShareToken.js';
import { BREAK, hasTag, includesTag, isContinuation } from '../tokens/token.js';
import { findRunStart, listFollowing, sliceRun } from '../tokens/tokenRanges.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';

const AREA_LABEL_TAGS = ['land', 'quantity', 'transferred', 'connector', 'landClass'];
const EARLIER_KEYS = listWordKeys('পূর্বে, ইতিপূর্বে, আগে');

/** As many as in "নাল জমির এক চতুর্থাংশ". */
const MODIFIER_TOKEN_COUNT = 4;

/** "৪০ শতক জমির ১/৪ অংশ", "১ শতক বাদে", or "৪০ শতকের" with its part lost. */
function hasModifierAfter(tokens, index) {
  const following = listFollowing(tokens, index, MODIFIER_TOKEN_COUNT);
  const phrase = sliceRun(following, 0, (token) => isContinuation(token) && !hasTag(token, 'sign', 'area', 'share'));
  const isGenitive = tokens[index].key.endsWith('ের') && !tokens[index].tableRow;
  return isGenitive || phrase.some(isShareToken) || includesTag(phrase, 'fractionWord', 'exclusion');
}

/** True for "জমি ১২. ৫০ শতক", where OCR has split the figure and the area has only its second part. */
function hasDetachedDigits(tokens, index) {
  const isBetween = (token, tokenIndex) =>
    hasTag(token, 'number', 'itemNumber', 'dot', 'colon') && tokens[tokenIndex + 1].breakBefore === BREAK.none;
  const startIndex = findRunStart(tokens, index, isBetween);
  const isAfterLabel = hasTag(tokens[startIndex - 1], ...AREA_LABEL_TAGS) && isContinuation(tokens[startIndex]);
  return isAfterLabel && includesTag(tokens.slice(startIndex, index), 'number', 'itemNumber');
}

/** "প্রত্যেক দাগে ৫ শতক", "যথাক্রমে ৫ ও ৩ শতক" or "পূর্বে বিক্রীত ১০ শতক". */
function isPartialLabel(label) {
  return includesTag(label, 'each', 'respectively') || label.some((token) => EARLIER_KEYS.includes(token.key));
}

/** True when the words around the area at tokens[index] show that its figure alone is not the area transferred. */
export function isAreaIncomplete(tokens, index, label) {
  return isPartialLabel(label) || hasModifierAfter(tokens, index) || hasDetachedDigits(tokens, index);
}
