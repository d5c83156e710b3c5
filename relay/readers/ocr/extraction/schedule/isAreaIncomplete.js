import { isShareToken } from '../tokens/isShareToken.js';
import { BREAK, hasTag, includesTag, isContinuation } from '../tokens/token.js';
import { findRunStart, listFollowing, sliceRun } from '../tokens/tokenRanges.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';

const AREA_LABEL_TAGS = ['land', 'quantity', 'transferred', 'connector', 'landClass'];
const DISTRIBUTIVE_KEYS = listWordKeys('করিয়া, করে, হারে');
const EARLIER_KEYS = listWordKeys('পূর্বে, ইতিপূর্বে, আগে');

/** As many as in "নাল জমির এক চতুর্থাংশ". */
const MODIFIER_TOKEN_COUNT = 4;

/** As many as in "নাল জমি। ইহাতে দাতার পৈত্রিক সূত্রে প্রাপ্ত হিস্যা ০.২৫০". */
const REMARK_TOKEN_COUNT = 10;

const LOCATIVE_UNIT = /(?:শতাংশে|শতকে|একরে)$/; // ৩ শতকে

/** "৪০ শতক জমির ১/৪ অংশ", "১ শতক বাদে", "৫ শতক করিয়া", or "৪০ শতকের" with its part lost. */
function hasModifierAfter(tokens, index) {
  const following = listFollowing(tokens, index, MODIFIER_TOKEN_COUNT);
  const phrase = sliceRun(following, 0, (token) => isContinuation(token) && !hasTag(token, 'sign', 'area', 'share'));
  const isGenitive = tokens[index].key.endsWith('ের') && !tokens[index].tableRow;
  const isDistributive = DISTRIBUTIVE_KEYS.includes(phrase.find((token) => !hasTag(token, 'land'))?.key);
  // "জমির তিন ভাগের এক ভাগ" or "জমির ৫০%"
  const hasQuantityAfter =
    hasTag(phrase[0], 'land') &&
    phrase[0].caseEnding === 'র' &&
    hasTag(following[1], 'number', 'numberWord', 'shareAmount');
  return (
    isGenitive ||
    isDistributive ||
    hasQuantityAfter ||
    phrase.some(isShareToken) ||
    includesTag(phrase, 'fractionWord', 'exclusion')
  );
}

/** True for "জমি ১২. ৫০ শতক", where OCR has split the figure, and for "জমি ৬ ও ৪ শতক". */
function hasDetachedDigits(tokens, index) {
  const isBetween = (token, tokenIndex) =>
    hasTag(token, 'number', 'itemNumber', 'dot', 'colon', 'comma', 'conjunction') &&
    tokens[tokenIndex + 1].breakBefore === BREAK.none;
  const startIndex = findRunStart(tokens, index, isBetween);
  const isAfterLabel = hasTag(tokens[startIndex - 1], ...AREA_LABEL_TAGS) && isContinuation(tokens[startIndex]);
  return isAfterLabel && includesTag(tokens.slice(startIndex, index), 'number', 'itemNumber');
}

/** "প্রত্যেক দাগে ৫ শতক", "যথাক্রমে ৫ ও ৩ শতক" or "পূর্বে বিক্রীত ১০ শতক". */
function isPartialLabel(label) {
  return includesTag(label, 'each', 'respectively') || label.some((token) => EARLIER_KEYS.includes(token.key));
}

/** Returns the tokens after tokens[index] that can still be about it, also in the next sentence. */
function listRemarkTokens(tokens, index) {
  const isInRemark = (token, otherIndex) =>
    otherIndex - index <= REMARK_TOKEN_COUNT &&
    token.tableRow === tokens[index].tableRow &&
    !hasTag(token, 'area', 'dag', 'khatian', 'itemNumber', 'boundary');
  return sliceRun(tokens, index + 1, isInRemark);
}

/** "৪০ শতক, ইহার পশ্চিমের অর্ধাংশ" or "৪০ শতক। দাতার হিস্যা ০.২৫০". */
export function isFollowedByShare(tokens, index) {
  const remark = listRemarkTokens(tokens, index);
  return (
    includesTag(remark, 'fractionWord', 'shareAmount') || (includesTag(remark, 'share') && remark.some(isShareToken))
  );
}

/** "১ শতক রাস্তা", "২ শতক নিজের জন্য রাখিয়া" or "৩ শতকে পুকুর" describes a part of the land. */
export function isSetApart(tokens, index, ownLabel) {
  const isInClause = (token) => isContinuation(token) && hasTag(token, 'word');
  const clause = [...ownLabel, ...sliceRun(listRemarkTokens(tokens, index), 0, isInClause)];
  const isReserved = includesTag(clause, 'reservation') && !includesTag(clause, 'adjacent', 'side');
  return isReserved || LOCATIVE_UNIT.test(tokens[index].text);
}

/** "৩২ শতক জমিতে আমার অংশ", or "১০ শতক জমিতে নির্মিত ভবনের ফ্ল্যাট". */
function isContainingLand(tokens, index) {
  const following = listFollowing(tokens, index);
  return hasTag(following[0], 'land') && following[0].caseEnding === 'তে' && includesTag(following, 'flat', 'share');
}

/** True when the words around the area at tokens[index] show that its figure alone is not the area transferred. */
export function isAreaIncomplete(tokens, index, label) {
  return (
    isPartialLabel(label) ||
    hasModifierAfter(tokens, index) ||
    hasDetachedDigits(tokens, index) ||
    isContainingLand(tokens, index)
  );
}
