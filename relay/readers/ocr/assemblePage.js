import { mapBoxToSource } from './imaging/homography.js';
import { assessLegibility } from './recognition/assessLegibility.js';
import { discardNoise } from './recognition/discardNoise.js';
import { flagWeakNumbers } from './recognition/flagWeakNumbers.js';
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

/** Inserts the words of each segment into a page's layout, and returns a RecognizedPage. */
export function assemblePage(pageNumber, layout, rawWordsBySegment) {
  const wordsBySegment = unifyDigitScript(flagWeakNumbers(discardNoise(rawWordsBySegment)));

  function assembleWord({ text, confidence, isUncertain, pageBox }) {
    return { text, confidence, isUncertain, boundingBox: mapBoxToSource(pageBox, layout.sourceMapping) };
  }

  function assembleLines(lines) {
    return lines
      .map(({ segmentIndexes }) => segmentIndexes.flatMap((segmentIndex) => wordsBySegment[segmentIndex]))
      .filter((words) => words.length > 0)
      .map((words) => ({ kind: 'line', words: words.map(assembleWord) }));
  }

  function assembleTable({ rows }) {
    const assembleCell = (cell) => ({ ...cell, lines: assembleLines(cell.lines) });
    return { kind: 'table', rows: rows.map((cells) => cells.map(assembleCell)) };
  }

  return {
    pageNumber,
    ...assessLegibility(rawWordsBySegment),
    blocks: layout.blocks.flatMap((block) => (block.kind === 'table' ? assembleTable(block) : assembleLines([block]))),
    marginLines: assembleLines(layout.marginLines),
  };
}
