import { least, sum } from 'd3-array';
import { getBoundingBox, getWidth } from '../imaging/box.js';
import { groupIntoColumns } from './groupIntoColumns.js';

const SUBJOINED_CONSONANT = /\u09cd\p{L}/gu; // the ্ত of স্ত
const NONSPACING_MARK = /\p{Mn}|\p{Cf}/gu; // ু
const HALF_WIDTH_CHARACTER = /[ািীেৈংঃ\p{P}|৷]/gu; // া or a comma
const HALF_WIDTH_PLACEHOLDER = 'া';

const SPACE_WIDTH_IN_LETTERS = 0.5;

/** The cost of a word whose width is far from what its text predicts, relative to the gain from a wide gap. */
const WIDTH_ERROR_WEIGHT = 0.4;

function estimateWidthInLetters(text) {
  const spacingText = text.replace(SUBJOINED_CONSONANT, HALF_WIDTH_PLACEHOLDER).replace(NONSPACING_MARK, '');
  const halfWidthCount = spacingText.match(HALF_WIDTH_CHARACTER)?.length ?? 0;
  return spacingText.length - halfWidthCount / 2;
}

/** Returns the index of each word's first column in the alignment of least cost, by dynamic programming. */
function findStartIndexes(widthsInLetters, columns, letterHeight) {
  const totalWidthInLetters = sum(widthsInLetters) + SPACE_WIDTH_IN_LETTERS * widthsInLetters.length;
  const letterWidth = getWidth(getBoundingBox(columns)) / totalWidthInLetters;

  function calculateWordCost(widthInLetters, startIndex, endIndex) {
    const { right } = columns[endIndex - 1];
    const widthError = (right - columns[startIndex].left) / letterWidth - widthInLetters;
    const gapWidth = endIndex < columns.length ? columns[endIndex].left - right : 0;
    return (WIDTH_ERROR_WEIGHT * widthError ** 2) / (widthInLetters + 1) - gapWidth / letterHeight;
  }

  /** Returns the best way to add to one of alignments a word that ends before the column at endIndex. */
  function extendBestAlignment(alignments, widthInLetters, endIndex) {
    const calculateCost = (alignment) =>
      alignment.cost + calculateWordCost(widthInLetters, alignment.endIndex, endIndex);
    const candidates = alignments.filter((alignment) => alignment.endIndex < endIndex);
    const best = least(candidates, calculateCost);
    return { cost: calculateCost(best), endIndex, startIndexes: [...best.startIndexes, best.endIndex] };
  }

  let alignments = [{ cost: 0, endIndex: 0, startIndexes: [] }];
  for (const widthInLetters of widthsInLetters) {
    const nextAlignments = [];
    for (let endIndex = alignments[0].endIndex + 1; endIndex <= columns.length; endIndex += 1) {
      nextAlignments.push(extendBestAlignment(alignments, widthInLetters, endIndex));
    }
    alignments = nextAlignments;
  }
  return alignments.at(-1).startIndexes;
}

/**
 * Gives each word of a SegmentImage its `glyphs`. Tesseract's own boxes can miss a first digit or be off by a whole
 * word, so the glyphs are divided at the widest gaps that agree with the words' lengths. Where no alignment exists,
 * the result is one word of zero confidence.
 */
export function alignWordsToGlyphs(words, { glyphs, letterHeight }) {
  const columns = groupIntoColumns(glyphs);
  if (words.length === 0 || words.length > columns.length) {
    return [{ text: words.map((word) => word.text).join(''), confidence: 0, glyphs }];
  }

  const widthsInLetters = words.map((word) => estimateWidthInLetters(word.text));
  const startIndexes = findStartIndexes(widthsInLetters, columns, letterHeight);
  return words.map((word, index) => ({
    ...word,
    glyphs: columns.slice(startIndexes[index], startIndexes[index + 1]).flatMap((column) => column.glyphs),
  }));
}
