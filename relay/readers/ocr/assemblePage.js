import { sum } from 'd3-array';
import { getWidth } from './imaging/box.js';
import { mapBoxToSource } from './imaging/homography.js';
import { discardNoise, isClearWord } from './recognition/discardNoise.js';
import { unifyDigitScript } from './recognition/unifyDigitScript.js';

/**
 * @typedef {object} RecognizedPage
 * @property {number} pageNumber
 * @property {boolean} isLegible False for a blank or handwritten page.
 * @property {number} confidence From 0 to 100.
 * @property {(Line | Table)[]} blocks The body in reading order.
 * @property {Line[]} marginLines The endorsement column.
 *
 * @typedef {{ kind: 'line', words: Word[] }} Line
 * @typedef {{ kind: 'table', rows: Cell[][] }} Table A cell that spans rows is listed in its first row only.
 * @typedef {{ lines: Line[], columnIndex: number, columnSpan: number, rowSpan: number }} Cell
 * @typedef {{ text: string, confidence: number, isUncertain: boolean, boundingBox: object }} Word The box is in
 *   fractions of the page as uploaded.
 */

const MIN_LEGIBLE_CONFIDENCE = 68;
const MIN_CLEAR_WORD_COUNT = 3;

/** Weighted by width, so that the few printed words of a stamp paper cannot vouch for a handwritten body. */
function calculatePageConfidence(words) {
  const textWidth = sum(words, (word) => getWidth(word.pageBox));
  return textWidth === 0 ? 0 : Math.round(sum(words, (word) => word.confidence * getWidth(word.pageBox)) / textWidth);
}

/** Puts the words of each strip into a page's layout, and returns a RecognizedPage. */
export function assemblePage(pageNumber, layout, rawWordsByStrip) {
  const wordsByStrip = unifyDigitScript(discardNoise(rawWordsByStrip));
  const locateWord = ({ pageBox, ...word }) => ({
    ...word,
    boundingBox: mapBoxToSource(pageBox, layout.sourceMapping),
  });

  function assembleLines(lines) {
    return lines
      .map(({ stripIndexes }) => stripIndexes.flatMap((stripIndex) => wordsByStrip[stripIndex]))
      .filter((words) => words.length > 0)
      .map((words) => ({ kind: 'line', words: words.map(locateWord) }));
  }

  function assembleTable({ rows }) {
    return {
      kind: 'table',
      rows: rows.map((cells) => cells.map((cell) => ({ ...cell, lines: assembleLines(cell.lines) }))),
    };
  }

  const pageWords = rawWordsByStrip.flat();
  const confidence = calculatePageConfidence(pageWords);
  return {
    pageNumber,
    isLegible: confidence >= MIN_LEGIBLE_CONFIDENCE && pageWords.filter(isClearWord).length >= MIN_CLEAR_WORD_COUNT,
    confidence,
    blocks: layout.blocks.flatMap((block) => (block.kind === 'table' ? assembleTable(block) : assembleLines([block]))),
    marginLines: assembleLines(layout.marginLines),
  };
}
