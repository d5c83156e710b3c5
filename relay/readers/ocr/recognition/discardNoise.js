import { isWithinDistance, uniteBoxes } from '../imaging/box.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';

/** An item number can hang this far outside the text. */
const MAX_LABEL_DISTANCE = 5 * LETTER_HEIGHT;

const TWO_LETTERS = /\p{L}.*\p{L}/u; // দাগ
const TWO_DIGITS = /\p{Nd}.*\p{Nd}/u; // ৪১
const LETTER_OR_DIGIT = /[\p{L}\p{Nd}]/u; // ক

export const isClearWord = (word) => !word.isUncertain && TWO_LETTERS.test(word.text);

/**
 * Empties the strips that come from specks, party photographs and the surroundings of the sheet: those with no letter
 * or digit, and those outside the page's text that hold neither a clear word nor a number.
 */
export function discardNoise(wordsByStrip) {
  const isText = (word) => isClearWord(word) || TWO_DIGITS.test(word.text);
  const textBox = uniteBoxes(
    wordsByStrip
      .flat()
      .filter(isClearWord)
      .map((word) => word.pageBox),
  );
  const isContent = (word) =>
    isText(word) ||
    (LETTER_OR_DIGIT.test(word.text) &&
      isWithinDistance(word.pageBox, textBox, word.isUncertain ? 0 : MAX_LABEL_DISTANCE));
  return wordsByStrip.map((words) => (words.some(isContent) ? words : []));
}
