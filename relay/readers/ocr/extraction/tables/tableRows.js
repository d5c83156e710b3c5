import { range } from 'd3-array';
import { BREAK, hasTag, includesTag } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';

export function findCell(row, columnIndex) {
  return row.find((cell) => cell.columnIndex <= columnIndex && columnIndex < cell.columnIndex + cell.columnSpan);
}

/** Returns a row that has one cell for each list of tokens. */
export function createTokenRow(tokenLists) {
  return tokenLists.map((tokens, columnIndex) => ({ tokens, columnIndex, columnSpan: 1 }));
}

export function transposeRows(rows) {
  return rows[0].map(({ columnIndex }) => createTokenRow(rows.map((row) => findCell(row, columnIndex)?.tokens ?? [])));
}

export function splitCellLines({ tokens }) {
  return splitBefore(tokens, (token) => token.breakBefore !== BREAK.none);
}

/** A comma shows a wrapped list of numbers, which belongs to one record. */
function hasNumberOnEachLine(cell, lineCount) {
  const lines = splitCellLines(cell);
  return lines.length === lineCount && lines.every((line) => hasTag(line[0], 'number') && !includesTag(line, 'comma'));
}

/** The last cell of numbers gives the count, if another such cell confirms it. */
function countRecords(row) {
  const numberCells = row.filter((cell) => hasTag(cell.tokens[0], 'number'));
  if (numberCells.length === 0) return 1;
  const lineCount = splitCellLines(numberCells.at(-1)).length;
  const stackedCells = numberCells.filter((cell) => hasNumberOnEachLine(cell, lineCount));
  return stackedCells.length > 1 && stackedCells.includes(numberCells.at(-1)) ? lineCount : 1;
}

/**
 * Splits a row that stacks several records with no rule between them. A cell with fewer lines holds for each record.
 */
export function splitStackedRow(row) {
  const recordCount = countRecords(row);
  if (recordCount === 1) return [row];
  return range(recordCount).map((recordIndex) =>
    row.map((cell) => {
      const lines = splitCellLines(cell);
      return lines.length === recordCount ? { ...cell, tokens: lines[recordIndex] } : cell;
    }),
  );
}
