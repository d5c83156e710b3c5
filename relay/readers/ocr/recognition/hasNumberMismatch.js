import { pairs } from 'd3-array';
import { getHeight, getHorizontalGap, getWidth } from '../imaging/box.js';
import { classifyNumberColumns } from './classifyNumberColumns.js';
import { countMatches } from './countMatches.js';
import { TALL_CHARACTER, UNAMBIGUOUS_LATIN_DIGIT } from './digitPatterns.js';

const MIN_SIX_ASPECT_RATIO = 0.73;

/** Latin digits are tabular, so the gap inside 11 is wider than any inside a Bangla number. */
const MIN_SPACE_WIDTH_IN_LETTERS = { bangla: 0.45, latin: 0.55 };

const INTEGER = /^\p{Nd}+$/u; // ১২৮২৬২
const POINT = /[.,](?=.*\p{Nd})/gu; // the point of ১২.৫
const DESCENDING_CHARACTER = /[^\p{Nd}.-]/gu; // a slash, a bracket or a comma

function isMissingCharacter(text, columns) {
  const shapeCode = columns.map((column) => column.shape).join('');
  return [POINT, TALL_CHARACTER, DESCENDING_CHARACTER].some(
    (pattern) => countMatches(shapeCode, pattern) > countMatches(text, pattern),
  );
}

/** A model can concatenate two adjacent numbers. */
function isMissingSpace(text, columns, letterHeight) {
  const script = UNAMBIGUOUS_LATIN_DIGIT.test(text) ? 'latin' : 'bangla';
  const gaps = pairs(columns, getHorizontalGap);
  return INTEGER.test(text) && gaps.some((gap) => gap >= MIN_SPACE_WIDTH_IN_LETTERS[script] * letterHeight);
}

/** Some fonts draw ১ like a narrow ৬. */
function hasNarrowSix(text, columns) {
  const isNarrowSix = (column, index) =>
    text[index] === '৬' && getWidth(column) < MIN_SIX_ASPECT_RATIO * getHeight(column);
  return columns.length === text.length && columns.some(isNarrowSix);
}

/** Tells whether a number's glyphs have a point, digit, slash or space that text lacks, or a digit of the wrong width. */
export function hasNumberMismatch(text, glyphs, segmentImage) {
  const { letterHeight } = segmentImage;
  const columns = classifyNumberColumns(glyphs, segmentImage);
  return (
    isMissingCharacter(text, columns) || isMissingSpace(text, columns, letterHeight) || hasNarrowSix(text, columns)
  );
}
