import { measureSpan, measureWordBreak } from './measureBreaks.js';
import { BREAK } from './token.js';
import { findRunEnd, splitBefore } from './tokenRanges.js';

/** Returns the runs of words that column gaps separate, each with its start and end along the line. */
function listSegments({ words }, pageMetrics) {
  const isAfterGap = (word, index) => measureWordBreak(words[index - 1], word, pageMetrics) === BREAK.column;
  return splitBefore(words, isAfterGap).map((segment) => ({
    words: segment,
    ...measureSpan(segment, pageMetrics.axis),
  }));
}

function measureOverlap(left, right) {
  return Math.min(left.end, right.end) - Math.max(left.start, right.start);
}

function createRow(segments, columns) {
  const findColumn = (segment) =>
    columns.reduce((best, column) => (measureOverlap(segment, column) > measureOverlap(segment, best) ? column : best));
  return columns.map((column, columnIndex) => ({
    lines: segments.filter((segment) => findColumn(segment) === column).map(({ words }) => ({ kind: 'line', words })),
    columnIndex,
    columnSpan: 1,
  }));
}

function isInColumns(block, columns, pageMetrics) {
  if (block.kind !== 'line') return false;
  const segments = listSegments(block, pageMetrics);
  const isInOneColumn = (segment) => columns.filter((column) => measureOverlap(segment, column) > 0).length <= 1;
  return segments.length > 1 && segments.every(isInOneColumn);
}

/** Turns a line for which isHeader(row) is true, and the lines whose words stand under its columns, into a table. */
export function findUnruledTables(blocks, pageMetrics, isHeader) {
  const result = [];
  for (let index = 0; index < blocks.length; index += 1) {
    const columns = blocks[index].kind === 'line' ? listSegments(blocks[index], pageMetrics) : [];
    const isTableStart = columns.length > 1 && isHeader(createRow(columns, columns));
    const endIndex = findRunEnd(blocks, index + 1, (block) => isTableStart && isInColumns(block, columns, pageMetrics));
    if (endIndex === index + 1) {
      result.push(blocks[index]);
    } else {
      const rows = blocks.slice(index, endIndex).map((line) => createRow(listSegments(line, pageMetrics), columns));
      result.push({ kind: 'table', rows });
      index = endIndex - 1;
    }
  }
  return result;
}
