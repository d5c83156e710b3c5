import { hasTag, includesTag, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, findRunStart, skipTags } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { flattenTable } from './flattenTable.js';
import { HEADER_NOUN_TAGS, splitHeaders } from './splitHeaders.js';
import { createTokenRow } from './tableRows.js';

const WORD_COLUMN_TAGS = ['mouza', 'classLabel'];
const HEADER_TAGS = [...HEADER_NOUN_TAGS, ...SURVEY_TAGS, 'total', 'transferred', 'comma'];

/** Two labels in succession also occur in prose. */
const MIN_COLUMN_COUNT = 3;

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

/** Returns the row that begins at startIndex, or null unless each header finds a value of its kind. */
function readRow(tokens, startIndex, headers) {
  const values = [];
  let endIndex = startIndex;
  for (const header of headers) {
    const valueIndex = skipTags(tokens, endIndex, 'sign');
    endIndex = findValueEnd(tokens, valueIndex, header);
    if (endIndex === valueIndex) return null;
    values.push(tokens.slice(valueIndex, endIndex));
  }
  return { cells: createTokenRow(values), endIndex };
}

/** Returns the table whose headers are tokens[startIndex, headerEnd), or null. */
function readTable(tokens, startIndex, headerEnd) {
  const headers = splitHeaders(tokens.slice(startIndex, headerEnd));
  if (headers.length < MIN_COLUMN_COUNT || !includesTag(headers.flat(), 'dag')) return null;

  const rows = [];
  let row = readRow(tokens, headerEnd, headers);
  while (row) {
    rows.push(row);
    row = readRow(tokens, row.endIndex, headers);
  }
  if (rows.length === 0) return null;
  return { rows: [createTokenRow(headers), ...rows.map(({ cells }) => cells)], endIndex: rows.at(-1).endIndex };
}

/** A certified copy writes a schedule's table as running text: all the headers, and then all the values. */
export function restoreCopiedTables(tokens) {
  const restoredTokens = [];
  let index = 0;
  while (index < tokens.length) {
    const headerEnd = findHeaderEnd(tokens, index);
    const table = readTable(tokens, index, headerEnd);
    const endIndex = table?.endIndex ?? Math.max(headerEnd, index + 1);
    restoredTokens.push(...(table ? flattenTable(table.rows) : tokens.slice(index, endIndex)));
    index = endIndex;
  }
  return restoredTokens;
}
