import { getHorizontalGap, uniteBoxes } from '../imaging/box.js';

const MIN_SPACE_WIDTH_IN_LETTERS = 0.33;
const MIN_SPACE_WIDTH_BESIDE_ONE_IN_LETTERS = 0.5;

const SPLIT_NUMBER = /\p{Nd}[./-]? [.,/-]?\p{Nd}/u; // ১২. ৫০
const SPLIT_BESIDE_ONE = /[১1] \p{Nd}|\p{Nd} [১1]/u; // ১৯৭ ১

/**
 * Joins the parts of a number that a model read with a space where the ink has none. The narrow digit 1 leaves a gap
 * almost as wide as a space, so a number joined there is marked with `hasAmbiguousGap`.
 */
export function joinSplitNumbers(words, letterHeight) {
  const joinedWords = [{ ...words[0], hasAmbiguousGap: false }];
  for (const word of words.slice(1)) {
    const previous = joinedWords.at(-1);
    const spacedText = `${previous.text} ${word.text}`;
    const gapInLetters = getHorizontalGap(uniteBoxes(previous.glyphs), uniteBoxes(word.glyphs)) / letterHeight;
    const minSpaceWidth = SPLIT_BESIDE_ONE.test(spacedText)
      ? MIN_SPACE_WIDTH_BESIDE_ONE_IN_LETTERS
      : MIN_SPACE_WIDTH_IN_LETTERS;

    if (SPLIT_NUMBER.test(spacedText) && gapInLetters < minSpaceWidth) {
      previous.text += word.text;
      previous.confidence = Math.min(previous.confidence, word.confidence);
      previous.glyphs = [...previous.glyphs, ...word.glyphs];
      previous.hasAmbiguousGap ||= gapInLetters >= MIN_SPACE_WIDTH_IN_LETTERS;
    } else {
      joinedWords.push({ ...word, hasAmbiguousGap: false });
    }
  }
  return joinedWords;
}
