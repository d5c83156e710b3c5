import { distance } from 'fastest-levenshtein';
import { createField, isReadClearly } from '../createField.js';
import { BREAK, hasTag, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, findRunStart } from '../tokens/tokenRanges.js';
import { NAME_WORDS } from '../vocabulary/nameWords.js';

const MIN_UNREPEATED_WORD_CONFIDENCE = 75;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_WORD_LENGTH = 3;

const COMMON_WORDS = new Set(NAME_WORDS);

const CONSONANT_AFTER_REPH = /র্(.)/; // the র্দ of সর্দার

function isVariant(left, right, maxEditCount) {
  const isComparable =
    Math.max(left.length, right.length) > MIN_WORD_LENGTH && Math.abs(left.length - right.length) <= maxEditCount;
  return isComparable && left !== right && distance(left, right) <= maxEditCount;
}

/** OCR reads র্দ্দ as র্দ, so it cannot tell জোয়ার্দার from জোয়ার্দ্দার. */
function hasDoubledSpelling(text) {
  return CONSONANT_AFTER_REPH.test(text) && COMMON_WORDS.has(text.replace(CONSONANT_AFTER_REPH, 'র্$1্$1'));
}

/**
 * OCR does not produce a common name by accident, unless another is one edit away. A rare word is in doubt when one
 * edit would give a common name, or when the deed has a near copy of it.
 */
function isWordClear(token, deedTokens) {
  const { text, words } = token;
  const isNearCommonWord = NAME_WORDS.some((word) => isVariant(word, text, 1));
  if (COMMON_WORDS.has(text) || hasTag(token, 'organization')) {
    return !hasDoubledSpelling(text) && (isReadClearly([token]) || !isNearCommonWord);
  }
  if (isNearCommonWord || !isReadClearly([token]) || text.length < MIN_WORD_LENGTH) return false;

  const otherTexts = deedTokens.filter((other) => other.words[0] !== words[0]).map((other) => other.text);
  const maxEditCount = text.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const isNearCopy = (other) =>
    isVariant(other, text, maxEditCount) && !other.startsWith(text) && !text.startsWith(other);
  return (
    !otherTexts.some(isNearCopy) && (otherTexts.includes(text) || words[0].confidence >= MIN_UNREPEATED_WORD_CONFIDENCE)
  );
}

/** Unknown words before মোঃ or শ্রী may be a greeting or a job title. */
function hasUnknownPrefix(words) {
  const honorificIndex = words.findIndex((word) => hasTag(word, 'honorific'));
  return words.slice(0, Math.max(0, honorificIndex)).some((word) => !COMMON_WORDS.has(word.text));
}

/** True when a misread sign or digit may have cut a word off the name: মৌলঙ)| তোফায়েল. */
function isCutOff(name, deedTokens) {
  const [startIndex, lastIndex] = [name[0], name.at(-1)].map((token) => deedTokens.indexOf(token));
  const isNoise = (token) =>
    hasTag(token, 'number', 'sign') && !hasTag(token, 'comma', 'colon') && token.words[0]?.isUncertain;
  const beforeIndex = findRunStart(deedTokens, startIndex, isNoise) - 1;
  const afterIndex = findRunEnd(deedTokens, lastIndex + 1, isNoise);
  const isFragment = (token, laterToken) =>
    isUnknownWord(token) && !isReadClearly([token]) && laterToken.breakBefore === BREAK.none;
  return isFragment(deedTokens[beforeIndex], name[0]) || isFragment(deedTokens[afterIndex], deedTokens[afterIndex]);
}

/** Returns the Field for the name of a person or place, after its label if one is given. */
export function createNameField(name, deed, label = []) {
  const words = name.filter((token) => hasTag(token, 'word') && !hasTag(token, 'deceased'));
  return createField(
    [...label, ...name],
    words.every((word) => isWordClear(word, deed.tokens)) && !hasUnknownPrefix(words) && !isCutOff(name, deed.tokens),
  );
}
