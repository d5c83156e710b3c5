import { getBoundingBox, getHorizontalGap } from '../imaging/box.js';

const MIN_SPACE_WIDTH_IN_LETTERS = 0.33;
const MIN_SPACE_WIDTH_BESIDE_ONE_IN_LETTERS = 0.5;

const SPLIT_NUMBER = /\p{Nd}[./-]? [.,/-]?\p{Nd}/u; // ১২. ৫০
const SPLIT_BESIDE_ONE = /[১1] \p{Nd}|\p{Nd} [১1]/u; // ১৯৭ ১

/**
 * Joins the parts of a number that a model split where its glyphs have no space. The narrow digit 1 leaves a gap
 * almost as wide as a space, so a number joined there is marked with `hasAmbiguousGap`.
 */
export function joinSplitNumbers(words, letterHeight) {
  const joinedWords = [{ ...words[0], hasAmbiguousGap: false }];
  for (const word of words.slice(1)) {
    const previousWord = joinedWords.at(-1);
    const spacedText = `${previousWord.text} ${word.text}`;
    const gapInLetters =
      getHorizontalGap(getBoundingBox(previousWord.glyphs), getBoundingBox(word.glyphs)) / letterHeight;
    const minSpaceWidthInLetters = SPLIT_BESIDE_ONE.test(spacedText)
      ? MIN_SPACE_WIDTH_BESIDE_ONE_IN_LETTERS
      : MIN_SPACE_WIDTH_IN_LETTERS;

    if (SPLIT_NUMBER.test(spacedText) && gapInLetters < minSpaceWidthInLetters) {
      previousWord.text += word.text;
      previousWord.confidence = Math.min(previousWord.confidence, word.confidence);
      previousWord.glyphs = [...previousWord.glyphs, ...word.glyphs];
      previousWord.hasAmbiguousGap ||= gapInLetters >= MIN_SPACE_WIDTH_IN_LETTERS;
    } else {
      joinedWords.push({ ...word, hasAmbiguousGap: false });
    }
  }
  return joinedWords;
}
