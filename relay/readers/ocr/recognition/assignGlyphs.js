import { least, range, sum } from 'd3-array';
import { getWidth, uniteBoxes } from '../imaging/box.js';

const CONJUNCT_TAIL = /\u09cd\p{L}/gu; // the ্ত of স্ত
const NONSPACING_MARK = /\p{Mn}|\p{Cf}/gu; // ু
const NARROW_CHARACTER = /[ািীেৈংঃ\p{P}|৷]/gu; // া or a comma

const SPACE_WIDTH_IN_LETTERS = 0.5;

/** The cost of a word whose width is far from what its text predicts, relative to the gain from a wide gap. */
const WIDTH_MISMATCH_WEIGHT = 0.4;

/** Groups glyphs, sorted from left to right, into columns: boxes with `glyphs` and with a gap on either side. */
export function groupIntoColumns(glyphs) {
  const columns = [];
  for (const glyph of glyphs) {
    const columnGlyphs = glyph.left < columns.at(-1)?.right ? [...columns.pop().glyphs, glyph] : [glyph];
    columns.push({ ...uniteBoxes(columnGlyphs), glyphs: columnGlyphs });
  }
  return columns;
}

function estimateWidthInLetters(text) {
  const spacingText = text.replace(CONJUNCT_TAIL, 'া').replace(NONSPACING_MARK, '');
  return spacingText.length - (spacingText.match(NARROW_CHARACTER)?.length ?? 0) / 2;
}

/**
 * Gives each word of a strip its `glyphs`. Tesseract's own boxes can miss a first digit or be off by a whole word, so
 * dynamic programming divides the ink at the widest gaps that agree with the words' lengths.
 */
export function assignGlyphs(words, { glyphs, letterHeight }) {
  const columns = groupIntoColumns(glyphs);
  if (words.length === 0 || words.length > columns.length) {
    return [{ text: words.map((word) => word.text).join(''), confidence: 0, glyphs }];
  }

  const lengths = words.map((word) => estimateWidthInLetters(word.text));
  const letterWidth = getWidth(uniteBoxes(columns)) / (sum(lengths) + SPACE_WIDTH_IN_LETTERS * words.length);

  function calculateCost(length, startIndex, endIndex) {
    const { right } = columns[endIndex - 1];
    const mismatch = (right - columns[startIndex].left) / letterWidth - length;
    const gapWidth = (columns[endIndex]?.left ?? right) - right;
    return (WIDTH_MISMATCH_WEIGHT * mismatch ** 2) / (length + 1) - gapWidth / letterHeight;
  }

  // Each division is the cheapest one that ends its last word at endIndex.
  let divisions = [{ cost: 0, endIndex: 0, startIndexes: [] }];
  for (const length of lengths) {
    const previousDivisions = divisions;
    divisions = range(previousDivisions[0].endIndex + 1, columns.length + 1).map((endIndex, index) => {
      const calculateTotalCost = (division) => division.cost + calculateCost(length, division.endIndex, endIndex);
      const previous = least(previousDivisions.slice(0, index + 1), calculateTotalCost);
      return {
        cost: calculateTotalCost(previous),
        endIndex,
        startIndexes: [...previous.startIndexes, previous.endIndex],
      };
    });
  }

  const { startIndexes } = divisions.at(-1);
  return words.map((word, index) => ({
    ...word,
    glyphs: columns.slice(startIndexes[index], startIndexes[index + 1]).flatMap((column) => column.glyphs),
  }));
}
