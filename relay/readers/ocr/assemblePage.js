import { sum } from 'd3-array';
import { getWidth } from './imaging/box.js';
import { mapBoxToSource } from './imaging/homography.js';

const MIN_LEGIBLE_CONFIDENCE = 60;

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
  return {
    pageNumber,
    isLegible: confidence >= MIN_LEGIBLE_CONFIDENCE,
    confidence: Math.round(confidence),
    blocks: layout.blocks.flatMap((block) => (block.kind === 'table' ? assembleTable(block) : assembleLines([block]))),
    marginLines: assembleLines(layout.marginLines),
  };
}
