import { sum } from 'd3-array';
import { getWidth } from '../imaging/box.js';
import { isCertainWord } from './isCertainWord.js';

const MIN_LEGIBLE_CONFIDENCE = 68;
const MIN_CERTAIN_WORD_COUNT = 3;

/** Weighted by width, so that the few printed words of a stamp paper do not outweigh a handwritten body. */
function calculatePageConfidence(words) {
  const textWidth = sum(words, (word) => getWidth(word.pageBox));
  if (textWidth === 0) return 0;
  return Math.round(sum(words, (word) => word.confidence * getWidth(word.pageBox)) / textWidth);
}

/** Returns `{ isLegible, confidence }` for all the words of a page, noise included. */
export function assessLegibility(words) {
  const confidence = calculatePageConfidence(words);
  const certainWordCount = words.filter(isCertainWord).length;
  return { isLegible: confidence >= MIN_LEGIBLE_CONFIDENCE && certainWordCount >= MIN_CERTAIN_WORD_COUNT, confidence };
}
