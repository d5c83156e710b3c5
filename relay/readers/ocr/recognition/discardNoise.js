import { getBoundingBox, isWithinDistance } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { TWO_DIGITS } from './digitPatterns.js';
import { isCertainWord } from './isCertainWord.js';

/** An item number can be outdented this far from the text. */
const MAX_OUTDENT_PIXELS = 5 * LETTER_HEIGHT_PIXELS;

const LETTER_OR_DIGIT = /[\p{L}\p{Nd}]/u; // ক

function isContent(word, textBox) {
  if (isCertainWord(word) || TWO_DIGITS.test(word.text)) return true;
  const maxDistancePixels = word.isUncertain ? 0 : MAX_OUTDENT_PIXELS;
  return LETTER_OR_DIGIT.test(word.text) && isWithinDistance(word.pageBox, textBox, maxDistancePixels);
}

/**
 * Empties the segments that come from speckle, party photographs and the surroundings of the sheet: those with no letter
 * or digit, and those outside the page's text that hold neither a certain word nor a number.
 */
export function discardNoise(wordsBySegment) {
  const certainWords = wordsBySegment.flat().filter(isCertainWord);
  const textBox = getBoundingBox(certainWords.map((word) => word.pageBox));
  return wordsBySegment.map((words) => (words.some((word) => isContent(word, textBox)) ? words : []));
}
