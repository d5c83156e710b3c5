import { parseSheetCount } from '../../../../../src/models/deed/parsing/parseSheetCount.js';
import { createField } from '../createField.js';
import { hasTag, includesTag, isContinuation, joinText } from '../tokens/token.js';
import {
  findRunStart,
  listNeighbors,
  listPreceding,
  listTagIndexes,
  skipTags,
  sliceValue,
} from '../tokens/tokenRanges.js';

const COUNT_TAGS = ['number', 'numberWord', 'openBracket', 'closeBracket', 'counter'];
const CONTEXT_TOKEN_COUNT = 8;

/** As many as in "মোট ৩ (তিন)". */
const MAX_COUNT_TOKEN_COUNT = 5;

/** As many as in the "হইতে ২৫" that ends a range of pages. */
const RANGE_END_TOKEN_COUNT = 2;

/** A larger number is a year or a licence number. */
const MAX_SHEET_COUNT = 99;

/** ৩ (তিন) ফর্দে লিখিত, but not the writer's licence in "সনদ নং ৩১ ফর্দ সংখ্যা ২". */
function readCountBefore(tokens, sheetIndex) {
  const isInCount = (token, index) =>
    hasTag(token, ...COUNT_TAGS) && isContinuation(tokens[index + 1]) && !hasTag(tokens[index + 1], 'number');
  const startIndex = findRunStart(tokens, sheetIndex, isInCount);
  return hasTag(tokens[startIndex - 1], 'numberSign') ? [] : tokens.slice(startIndex, sheetIndex + 1);
}

/** মোট ফর্দ সংখ্যা: ৫ */
function readCountAfter(tokens, sheetIndex) {
  if (!hasTag(tokens[sheetIndex - 1], 'total') && !hasTag(tokens[sheetIndex + 1], 'count')) return [];
  const startIndex = skipTags(tokens, sheetIndex + 1, 'count', 'colon');
  return sliceValue(tokens, startIndex, (token) => hasTag(token, ...COUNT_TAGS));
}

function isPlausibleCount(tokens) {
  const count = parseSheetCount(joinText(tokens));
  return count > 0 && count <= MAX_SHEET_COUNT;
}

/** A page of the office's volume or of an attachment is not one of the deed's sheets. */
function isAboutThisDeed(tokens, sheetIndex) {
  const context = listNeighbors(tokens, sheetIndex, CONTEXT_TOKEN_COUNT);
  const isPageRange = includesTag(listPreceding(tokens, sheetIndex, RANGE_END_TOKEN_COUNT), 'connector');
  if (includesTag(context, 'total', 'thisDeed')) return !isPageRange;
  return !includesTag(context, 'register', 'attachment', 'replacement', 'textLocation');
}

/** Returns the number of sheets that the deed says it has, preferring a count that it calls the total. */
export function extractSheetCount({ tokens }) {
  const indexes = listTagIndexes(tokens, 'sheet').filter((index) => isAboutThisDeed(tokens, index));
  const totalIndexes = indexes.filter((index) =>
    includesTag(listPreceding(tokens, index, MAX_COUNT_TOKEN_COUNT), 'total'),
  );
  const counts = [...totalIndexes, ...indexes].flatMap((index) => [
    readCountAfter(tokens, index),
    readCountBefore(tokens, index),
  ]);
  return createField(counts.find(isPlausibleCount) ?? []);
}
