import { greatest } from 'd3-array';
import { measureGap, measureSpan } from '../tokens/measureBreaks.js';
import { splitBefore } from '../tokens/tokenRanges.js';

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
  const findColumn = (segment) => greatest(columns, (column) => measureOverlap(segment, column));
  return columns.map((column, columnIndex) => ({
    lines: segments.filter((segment) => findColumn(segment) === column).map(({ words }) => ({ kind: 'line', words })),
    columnIndex,
    columnSpan: 1,
  }));
}

/** A seal or a signature over the table gives such words. */
function isNoise({ words }) {
  return words.every((word) => word.isUncertain);
}

/** Returns the line as a row, or null when it crosses the columns or has text under the first one alone. */
function readRow(block, columns, pageMetrics) {
  if (block.kind !== 'line') return null;
  const isInOneColumn = (segment) => columns.filter((column) => measureOverlap(segment, column) > 0).length <= 1;
  const segments = listSegments(block, pageMetrics).filter((segment) => isInOneColumn(segment) || !isNoise(segment));
  const row = createRow(segments, columns);
  if (segments.every(isInOneColumn) && row.slice(1).some((cell) => cell.lines.length > 0)) return row;
  return isNoise(block) ? createRow([], columns) : null;
}

/** A line that fills fewer than half of the columns continues the cells above it. */
function joinWrappedRows(rows) {
  const isNewRow = (row) => row.filter((cell) => cell.lines.length > 0).length >= row.length / 2;
  return splitBefore(rows, isNewRow).map((group) =>
    group[0].map((cell, index) => ({ ...cell, lines: group.flatMap((row) => row[index].lines) })),
  );
}

/** Returns a row for the header line at startIndex and for each line under it, or none when that line is no header. */
function readLineRows(blocks, startIndex, pageMetrics, isHeader) {
  if (blocks[startIndex].kind !== 'line') return [];
  const columns = listSegments(blocks[startIndex], pageMetrics);
  if (columns.length <= 1 || !isHeader(createRow(columns, columns))) return [];

  const rows = [];
  for (const block of blocks.slice(startIndex)) {
    const row = readRow(block, columns, pageMetrics);
    if (row === null) break;
    rows.push(row);
  }
  return rows;
}

/** Turns a line for which isHeader(row) is true, and the lines whose words stand under its columns, into a table. */
export function findUnruledTables(blocks, pageMetrics, isHeader) {
  const outputBlocks = [];
  let index = 0;
  while (index < blocks.length) {
    const lineRows = readLineRows(blocks, index, pageMetrics, isHeader);
    const rows = joinWrappedRows(lineRows);
    const isTable = rows.length > 1;
    outputBlocks.push(isTable ? { kind: 'table', rows } : blocks[index]);
    index += isTable ? lineRows.length : 1;
  }
  return outputBlocks;
}
