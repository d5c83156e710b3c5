import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { flattenTable } from './flattenTable.js';
import { hasTag, includesTag, isUnknownWord } from './token.js';
import { findRunEnd, findRunStart, skipTags, splitBefore } from './tokenRanges.js';

const NUMBER_COLUMN_TAGS = ['register', 'jlNo', 'khatian', 'dag'];
const WORD_COLUMN_TAGS = ['mouza', 'classLabel'];
const COLUMN_END_TAGS = ['numberSign', 'nameLabel', 'land', 'quantity', ...WORD_COLUMN_TAGS];
const HEADER_TAGS = [...NUMBER_COLUMN_TAGS, ...COLUMN_END_TAGS, ...SURVEY_TAGS, 'total', 'transferred', 'comma'];
const MIN_COLUMN_COUNT = 3;

/** A header ends in a nominative noun, unless a word such as নং follows it: "দাগ নং" and "দাগে মোট জমি" are two. */
function splitHeaders(tokens) {
  const words = tokens.filter((token) => hasTag(token, 'word'));
  return splitBefore(words, (token, index) => {
    const isAfterNoun =
      hasTag(words[index - 1], ...NUMBER_COLUMN_TAGS, ...COLUMN_END_TAGS) && words[index - 1].caseEnding === '';
    return isAfterNoun && !hasTag(token, 'numberSign');
  });
}

/** A survey after the last header belongs to the first value. */
function findHeaderEnd(tokens, startIndex) {
  const endIndex = findRunEnd(tokens, startIndex, (token) => hasTag(token, ...HEADER_TAGS) && !token.tableRow);
  return findRunStart(tokens, endIndex, (token, index) => index >= startIndex && hasTag(token, ...SURVEY_TAGS));
}

function findValueEnd(tokens, startIndex, header) {
  if (includesTag(header, ...WORD_COLUMN_TAGS)) {
    return findRunEnd(tokens, startIndex, (token) => isUnknownWord(token) || hasTag(token, 'landClass', 'direction'));
  }
  if (includesTag(header, 'land', 'quantity')) return hasTag(tokens[startIndex], 'area') ? startIndex + 1 : startIndex;
  const isLabelledNumber = (token, index) =>
    hasTag(token, ...SURVEY_TAGS, 'dot', 'colon') ||
    (hasTag(token, 'number', 'ditto') && (index === startIndex || !hasTag(tokens[index - 1], 'number', 'ditto')));
  return findRunEnd(tokens, startIndex, isLabelledNumber);
}

function createRow(cellTokens) {
  return cellTokens.map((tokens, columnIndex) => ({ tokens, columnIndex, columnSpan: 1 }));
}

/** Reads rows for as long as each header finds a value of its kind. */
function readRows(tokens, startIndex, headers) {
  const values = [];
  let endIndex = startIndex;
  for (const header of headers) {
    const valueIndex = skipTags(tokens, endIndex, 'sign');
    endIndex = findValueEnd(tokens, valueIndex, header);
    if (endIndex === valueIndex) return { rows: [], endIndex: startIndex };
    values.push(tokens.slice(valueIndex, endIndex));
  }
  const remainder = readRows(tokens, endIndex, headers);
  return { ...remainder, rows: [createRow(values), ...remainder.rows] };
}

/** A certified copy writes a schedule's table as running text: all the headers, and then all the values. */
export function restoreCopiedTables(tokens) {
  const result = [];
  let index = 0;
  while (index < tokens.length) {
    const headerEnd = findHeaderEnd(tokens, index);
    const headers = headerEnd - index >= MIN_COLUMN_COUNT ? splitHeaders(tokens.slice(index, headerEnd)) : [];
    const isTable = headers.length >= MIN_COLUMN_COUNT && includesTag(headers.flat(), 'dag');
    const { rows, endIndex } = isTable
      ? readRows(tokens, headerEnd, headers)
      : { rows: [], endIndex: Math.max(headerEnd, index + 1) };
    result.push(...(rows.length > 0 ? flattenTable([createRow(headers), ...rows]) : tokens.slice(index, endIndex)));
    index = endIndex;
  }
  return result;
}
