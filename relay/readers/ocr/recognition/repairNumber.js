import { classifyNumberColumns } from './classifyNumberColumns.js';
import { countMatches } from './countMatches.js';
import { NUMBER, TALL_CHARACTER, UNAMBIGUOUS_LATIN_DIGIT } from './digitPatterns.js';
import { hasOutlineOfFive } from './hasOutlineOfFive.js';
import { isDot } from './isDot.js';

/** What the models output for a ৫ that is drawn like a notched ০, as in Anek Bangla and Mina. */
const MISREADINGS_OF_FIVE = ['০', '৪', '৮', '0', '8'];

const DECIMAL_NUMBER = /^\(?\p{Nd}+\.\p{Nd}+[),;।]*$/u; // (৮.২৫),

/** A blurred comma looks like a point, and a number that has lost a comma still has its value. */
const POSSIBLE_THOUSANDS_SEPARATOR = /[1-9১-৯]\p{Nd}*\.\p{Nd}{3}(?!\p{Nd})/u; // ৫০.০০০

const isTallColumn = ({ shape }) => shape === '0' || shape === '/';

function restoreFives(text, tallColumns, plane) {
  if (UNAMBIGUOUS_LATIN_DIGIT.test(text)) return text;
  const characters = text.split('');
  for (const [columnIndex, { index }] of [...text.matchAll(TALL_CHARACTER)].entries()) {
    const column = tallColumns[columnIndex];
    // A broken stroke, which leaves several glyphs in a column, also makes a notch.
    const isCandidate = MISREADINGS_OF_FIVE.includes(text[index]) && column.glyphs.length === 1;
    if (isCandidate && hasOutlineOfFive(column, plane)) characters[index] = '৫';
  }
  return characters.join('');
}

function restoreDecimalPoint(text, columns, letterHeight) {
  const numberColumns = columns.slice(columns.findIndex(isTallColumn), columns.findLastIndex(isTallColumn));
  const marks = numberColumns.filter((column) => !isTallColumn(column));
  if (marks.length !== 1) return text;

  const [mark] = marks;
  const isPoint = mark.shape === '.' && mark.glyphs.length === 1 && isDot(mark.glyphs[0], letterHeight);
  const pointIndex = numberColumns.indexOf(mark);
  const decimalText = `${text.slice(0, pointIndex)}.${text.slice(pointIndex)}`;
  const isDecimal = DECIMAL_NUMBER.test(decimalText) && !POSSIBLE_THOUSANDS_SEPARATOR.test(decimalText);
  return isPoint && isDecimal ? decimalText : text;
}

/**
 * Returns text with the decimal point and each ৫ that its glyphs show and the models missed. Only a number with one
 * column for each digit is changed.
 */
export function repairNumber(text, glyphs, segmentImage) {
  if (!NUMBER.test(text)) return text;
  const columns = classifyNumberColumns(glyphs, segmentImage);
  const tallColumns = columns.filter(isTallColumn);
  if (tallColumns.length !== countMatches(text, TALL_CHARACTER)) return text;
  const { plane, letterHeight } = segmentImage;
  return restoreDecimalPoint(restoreFives(text, tallColumns, plane), columns, letterHeight);
}
