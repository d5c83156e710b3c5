import { distance } from 'fastest-levenshtein';
import { createField, isReadClearly } from '../createField.js';
import { BREAK, hasTag, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, findRunStart } from '../tokens/tokenRanges.js';
import { NAME_WORDS } from '../vocabulary/nameWords.js';

/** OCR seldom turns one common name into another, so a common name needs less of its confidence than a rare one. */
const MIN_COMMON_WORD_CONFIDENCE = 30;
const MIN_REPEATED_WORD_CONFIDENCE = 55;
const MIN_RARE_WORD_CONFIDENCE = 80;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const COMMON_WORDS = new Set(NAME_WORDS.map((word) => word.normalize('NFC')));

const CONSONANT_AFTER_REPH = /র্(.)/; // the র্দ of সর্দার

function getConfidence(token) {
  return Math.min(...token.words.map((word) => word.confidence));
}

function isVariant(left, right, maxEditCount) {
  const isComparable = Math.min(left.length, right.length) > 3 && Math.abs(left.length - right.length) <= maxEditCount;
  return isComparable && left !== right && distance(left, right) <= maxEditCount;
}

/** OCR reads র্দ্দ as র্দ, so it cannot tell জোয়ার্দার from জোয়ার্দ্দার. */
function hasDoubledSpelling(text) {
  return CONSONANT_AFTER_REPH.test(text) && COMMON_WORDS.has(text.replace(CONSONANT_AFTER_REPH, 'র্$1্$1'));
}

/** A rare word is in doubt when one edit would give a common name, or when the deed has a near copy of it. */
function isWordClear(token, deedTokens) {
  const { text } = token;
  if (COMMON_WORDS.has(text) || hasTag(token, 'organization'))
    return getConfidence(token) >= MIN_COMMON_WORD_CONFIDENCE && !hasDoubledSpelling(text);
  if ([...COMMON_WORDS].some((word) => isVariant(word, text, 1))) return false;
  const otherTokens = deedTokens.filter((other) => other.words[0] !== token.words[0]);
  if (
    otherTokens.some(
      (other) =>
        isVariant(other.text, text, text.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1) && !other.text.startsWith(text),
    )
  )
    return false;
  const isRepeated = otherTokens.some((other) => other.text === text);
  return getConfidence(token) >= (isRepeated ? MIN_REPEATED_WORD_CONFIDENCE : MIN_RARE_WORD_CONFIDENCE);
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
    words.every((word) => isWordClear(word, deed.tokens)) && !isCutOff(name, deed.tokens),
  );
}
