import { measureGap, measureSpan } from './measureBreaks.js';
import { findRunEnd, splitBefore } from './tokenRanges.js';

/** The padding of two cells is about twice as wide as a space. */
const MIN_CELL_GAP_CHARACTER_COUNT = 1.7;

/** Returns the runs of words that column gaps separate, each with its start and end along the line. */
function listSegments({ words }, pageMetrics) {
  const isAfterGap = (word, index) => measureGap(words[index - 1], word, pageMetrics) > MIN_CELL_GAP_CHARACTER_COUNT;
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

/** Returns the line as a row, or null when it crosses the columns or has text under the first one alone. */
function readRow(block, columns, pageMetrics) {
  if (block?.kind !== 'line') return null;
  const segments = listSegments(block, pageMetrics);
  const isInOneColumn = (segment) => columns.filter((column) => measureOverlap(segment, column) > 0).length <= 1;
  const row = createRow(segments, columns);
  return segments.every(isInOneColumn) && row.slice(1).some((cell) => cell.lines.length > 0) ? row : null;
}

/** A line that fills fewer than half of the columns continues the cells above it. */
function joinWrappedRows(rows) {
  const isNewRow = (row) => row.filter((cell) => cell.lines.length > 0).length >= row.length / 2;
  return splitBefore(rows, isNewRow).map((group) =>
    group[0].map((cell, index) => ({ ...cell, lines: group.flatMap((row) => row[index].lines) })),
  );
}

/** Turns a line for which isHeader(row) is true, and the lines whose words stand under its columns, into a table. */
export function findUnruledTables(blocks, pageMetrics, isHeader) {
  const result = [];
  let index = 0;
  while (index < blocks.length) {
    const columns = blocks[index].kind === 'line' ? listSegments(blocks[index], pageMetrics) : [];
    const isTableStart = columns.length > 1 && isHeader(createRow(columns, columns));
    const endIndex = findRunEnd(
      blocks,
      index,
      (block) => isTableStart && readRow(block, columns, pageMetrics) !== null,
    );
    const rows = joinWrappedRows(blocks.slice(index, endIndex).map((line) => readRow(line, columns, pageMetrics)));
    result.push(rows.length > 1 ? { kind: 'table', rows } : blocks[index]);
    index = rows.length > 1 ? endIndex : index + 1;
  }
  return result;
}
