import { distance } from 'fastest-levenshtein';
import { isReadClearly } from '../createField.js';
import { hasTag } from '../tokens/token.js';
import { INITIALS, NAME_WORDS, PLACE_NAME_WORDS } from '../vocabulary/nameWords.js';
import { isSystematicMisreading } from './isSystematicMisreading.js';

/** Nothing confirms a rare word that the deed has only once. */
const MIN_UNREPEATED_WORD_CONFIDENCE = 75;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** A shorter word is an initial, an abbreviation or a fragment. */
const MIN_FULL_WORD_LENGTH = 3;
const LOOKALIKE_LETTERS = { ভ: 'ত', র: 'ব', ষ: 'য', ঘ: 'য', থ: 'খ', ণ: 'ন', ঢ: 'ট' };

const CONJUNCT = /.(?:্.)+/g; // the ন্দ্র of নগেন্দ্র
const DIACRITIC = /\p{M}/gu; // the ু of নাজমুল
const CONSONANT_AFTER_REPH = /র্(.)/; // the র্দ of সর্দার

const COMMON_WORDS = new Set([...NAME_WORDS, ...PLACE_NAME_WORDS]);
const COMMON_WORD_SHAPES = [...COMMON_WORDS].map((word) => ({ word, shapeKey: createShapeKey(word) }));

/** Returns what remains of a word without the details that OCR gets wrong. */
function createShapeKey(text) {
  const letters = [...text.replace(CONJUNCT, '#').replace(DIACRITIC, '')];
  return letters.map((letter) => LOOKALIKE_LETTERS[letter] ?? letter).join('');
}

function isSimilarToCommonWord(text) {
  const textShapeKey = createShapeKey(text);
  return COMMON_WORD_SHAPES.some(({ word, shapeKey }) => shapeKey === textShapeKey && distance(word, text) === 1);
}

/** OCR can drop the last letter of a conjunct, so it cannot tell জোয়ার্দার from জোয়ার্দ্দার, or আলহাজ from আলহাজ্ব. */
function hasLongerSpelling(text) {
  const spellings = [text.replace(CONSONANT_AFTER_REPH, 'র্$1্$1'), `${text}্ব`];
  return spellings.some((spelling) => spelling !== text && COMMON_WORDS.has(spelling));
}

/** An inflected form, such as করিমের for করিম, is not a different reading. */
function isNearDuplicate(text, other) {
  const maxEditCount = text.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  if (other.length <= MIN_FULL_WORD_LENGTH || Math.abs(text.length - other.length) > maxEditCount) return false;
  return distance(text, other) <= maxEditCount && !other.startsWith(text) && !text.startsWith(other);
}

/** OCR misreads a word alike each time, so a clear reading among uncertain ones has passed the vote by chance. */
function isMostlyUncertain(occurrences) {
  const uncertainCount = occurrences.filter((token) => !isReadClearly([token])).length;
  return uncertainCount >= occurrences.length / 2;
}

export function isCommonNameWord(token) {
  return COMMON_WORDS.has(token.text) || hasTag(token, 'organization');
}

/**
 * OCR does not produce a common name by accident, unless another resembles it. A rare word is uncertain when it
 * resembles a common name, when the deed has a near duplicate of it, or when OCR doubts half of its occurrences.
 */
export function isNameWordClear(token, tokensByText) {
  const { text, words } = token;
  if (hasLongerSpelling(text)) return false;
  if (isCommonNameWord(token)) {
    return isReadClearly([token]) || text.length < MIN_FULL_WORD_LENGTH || !isSimilarToCommonWord(text);
  }
  if (INITIALS.includes(text)) return isReadClearly([token]);
  if (!isReadClearly([token]) || text.length < MIN_FULL_WORD_LENGTH || isSimilarToCommonWord(text)) return false;

  if (isSystematicMisreading(token, tokensByText)) return false;
  if ([...tokensByText.keys()].some((other) => isNearDuplicate(text, other))) return false;
  const occurrences = tokensByText.get(text) ?? [token];
  if (isMostlyUncertain(occurrences)) return false;
  return occurrences.length > 1 || words[0].confidence >= MIN_UNREPEATED_WORD_CONFIDENCE;
}
