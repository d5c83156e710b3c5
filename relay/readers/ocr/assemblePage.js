import { sum } from 'd3-array';
import { getWidth } from './imaging/box.js';
import { mapBoxToSource } from './imaging/homography.js';

const MIN_LEGIBLE_CONFIDENCE = 65;
const MIN_CLEAR_WORD_COUNT = 3;
const TWO_LETTERS = /\p{L}.*\p{L}/u; // দাগ

/** Puts the words of each strip into a page's layout. */
export function assemblePage(pageNumber, layout, wordsByStrip) {
  function assembleLines(lines) {
    return lines
      .map(({ stripIndexes }) => stripIndexes.flatMap((stripIndex) => wordsByStrip[stripIndex]))
      .filter((words) => words.length > 0)
      .map((words) => ({
        kind: 'line',
        words: words.map(({ pageBox, ...word }) => ({
          ...word,
          boundingBox: mapBoxToSource(pageBox, layout.sourceMapping),
        })),
      }));
  }

  function assembleTable({ rows }) {
    return {
      kind: 'table',
      rows: rows.map((cells) => cells.map((cell) => ({ ...cell, lines: assembleLines(cell.lines) }))),
    };
  }

  const pageWords = wordsByStrip.flat();
  const textWidth = sum(pageWords, (word) => getWidth(word.pageBox));
  const confidence =
    textWidth === 0 ? 0 : sum(pageWords, (word) => word.confidence * getWidth(word.pageBox)) / textWidth;
  const clearWordCount = pageWords.filter((word) => !word.isUncertain && TWO_LETTERS.test(word.text)).length;
  return {
    pageNumber,
    isLegible: confidence >= MIN_LEGIBLE_CONFIDENCE && clearWordCount >= MIN_CLEAR_WORD_COUNT,
    confidence: Math.round(confidence),
    blocks: layout.blocks.flatMap((block) => (block.kind === 'table' ? assembleTable(block) : assembleLines([block]))),
    marginLines: assembleLines(layout.marginLines),
  };
}
