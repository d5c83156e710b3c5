import { median, pairs } from 'd3-array';
import { getCenterY, getHeight, getHorizontalGap, getWidth } from '../imaging/box.js';
import { countMatches } from './countMatches.js';
import { UNAMBIGUOUS_LATIN_DIGIT } from './digitPatterns.js';
import { groupIntoColumns } from './groupIntoColumns.js';

const MIN_DIGIT_HEIGHT_IN_LETTERS = 0.6;
const MAX_POINT_SIZE_IN_LETTERS = 0.5;
const MIN_SLASH_DEPTH_IN_LETTERS = 0.15;
const MIN_SLASH_HEIGHT_IN_DIGITS = 1.3;
const MIN_SIX_ASPECT_RATIO = 0.73;

/** Latin digits are tabular, so the gap inside 11 is wider than any inside a Bangla number. */
const MIN_SPACE_WIDTH_IN_LETTERS = { bangla: 0.45, latin: 0.55 };

const INTEGER = /^\p{Nd}+$/u; // ১২৮২৬২
const POINT = /[.,](?=.*\p{Nd})/gu; // the point of ১২.৫
const DESCENDING_CHARACTER = /[^\p{Nd}.-]/gu; // a slash, a bracket or a comma
const TALL_CHARACTER = /[^.,-]/g; // a digit, a slash or a bracket

/** Returns a number's shape code, with one character per column: 0 for any digit, a slash, a point or a dash. */
function createShapeCode(columns, letterHeight) {
  const tallColumns = columns.filter((column) => getHeight(column) >= MIN_DIGIT_HEIGHT_IN_LETTERS * letterHeight);
  const digitHeight = median(tallColumns, getHeight);
  const baseline = median(tallColumns, (column) => column.bottom);
  const maxPointSize = MAX_POINT_SIZE_IN_LETTERS * letterHeight;

  function classifyColumn(column) {
    const isDescending = column.bottom >= baseline + MIN_SLASH_DEPTH_IN_LETTERS * letterHeight;
    if (getCenterY(column) >= baseline - maxPointSize / 2 && getWidth(column) <= maxPointSize) return '.';
    if (isDescending && getHeight(column) >= MIN_SLASH_HEIGHT_IN_DIGITS * digitHeight) return '/';
    return tallColumns.includes(column) ? '0' : '-';
  }
  return columns.map(classifyColumn).join('');
}

function isMissingCharacter(text, columns, letterHeight) {
  const shapeCode = createShapeCode(columns, letterHeight);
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
export function hasNumberMismatch(text, glyphs, { letterHeight }) {
  const columns = groupIntoColumns(glyphs);
  return (
    isMissingCharacter(text, columns, letterHeight) ||
    isMissingSpace(text, columns, letterHeight) ||
    hasNarrowSix(text, columns)
  );
}
