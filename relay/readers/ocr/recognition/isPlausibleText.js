import { distance } from 'fastest-levenshtein';
import { DIGIT, NUMBER } from './digitPatterns.js';
import { hasNumberMismatch } from './hasNumberMismatch.js';
import { hasWordMismatch } from './hasWordMismatch.js';

/** The limits within which a first-pass word is compared with a later hypothesis. */
const MIN_REFERENCE_CONFIDENCE = 75;
const MIN_REFERENCE_LENGTH = 3;
const MAX_EDIT_DISTANCE_FRACTION = 0.7;

const MIXED_SCRIPT_DIGITS = /\d.*[০-৯]|[০-৯].*\d/; // 8৭৩৬
const SPURIOUS_SYMBOL = /[&!?_$»€£₹¢©@ৰ]/; // the ! of শাহিদ!

/** A text far from a confident first pass indicates that word.glyphs belong to a different word. */
function isMisaligned(text, word) {
  const isReference =
    word.confidence >= MIN_REFERENCE_CONFIDENCE && word.text.length >= MIN_REFERENCE_LENGTH && !DIGIT.test(word.text);
  return isReference && distance(text, word.text) > MAX_EDIT_DISTANCE_FRACTION * word.text.length;
}

/** The models tend to omit the same small marks, so a vote alone would confirm the error. */
function hasGlyphMismatch(text, glyphs, segmentImage) {
  return NUMBER.test(text)
    ? hasNumberMismatch(text, glyphs, segmentImage)
    : hasWordMismatch(text, glyphs, segmentImage);
}

/** Tells whether text can be what a first-pass word's glyphs spell, whatever a model's confidence in it is. */
export function isPlausibleText(text, word, segmentImage) {
  const isMalformed = text === '' || MIXED_SCRIPT_DIGITS.test(text) || SPURIOUS_SYMBOL.test(text);
  return !isMalformed && !isMisaligned(text, word) && !hasGlyphMismatch(text, word.glyphs, segmentImage);
}
