import { sum } from 'd3-array';
import { getWidth } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { isCertainWord } from './isCertainWord.js';

const MIN_LEGIBLE_CONFIDENCE = 68;
const MIN_CERTAIN_WORD_COUNT = 3;

/** A narrower segment with no certain word is a speck or the pattern of a cloth, not a line of handwriting. */
const MIN_TEXT_WIDTH_PIXELS = 4 * LETTER_HEIGHT_PIXELS;

/** Weighted by width, so that the few printed words of a stamp paper do not outweigh a handwritten body. */
function calculatePageConfidence(words) {
  const textWidth = sum(words, (word) => getWidth(word.pageBox));
  if (textWidth === 0) return 0;
  return Math.round(sum(words, (word) => word.confidence * getWidth(word.pageBox)) / textWidth);
}

function isTextSegment(words) {
  return words.some(isCertainWord) || sum(words, (word) => getWidth(word.pageBox)) >= MIN_TEXT_WIDTH_PIXELS;
}

/** Returns `{ isLegible, confidence }` for a page. Handwriting looks like noise, so wordsBySegment must include noise. */
export function assessLegibility(wordsBySegment) {
  const words = wordsBySegment.filter(isTextSegment).flat();
  const confidence = calculatePageConfidence(words);
  const certainWordCount = words.filter(isCertainWord).length;
  return { isLegible: confidence >= MIN_LEGIBLE_CONFIDENCE && certainWordCount >= MIN_CERTAIN_WORD_COUNT, confidence };
}
