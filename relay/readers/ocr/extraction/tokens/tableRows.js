import { BREAK, hasTag, includesTag } from './token.js';
import { splitBefore } from './tokenRanges.js';

export function findCell(row, columnIndex) {
  return row.find((cell) => cell.columnIndex <= columnIndex && columnIndex < cell.columnIndex + cell.columnSpan);
}

export function transposeRows(rows) {
  return rows[0].map((head) =>
    rows.map((row, columnIndex) => ({
      tokens: findCell(row, head.columnIndex)?.tokens ?? [],
      columnIndex,
      columnSpan: 1,
    })),
  );
}

/** Splits a row that stacks several records with no rule between them: its number cells have a number on each line. */
export function splitStackedRow(row) {
  const cellLines = row.map(({ tokens }) => splitBefore(tokens, (token) => token.breakBefore !== BREAK.none));
  const lineCount = cellLines.findLast((lines) => hasTag(lines[0]?.[0], 'number'))?.length ?? 1;
  const isStack = (lines) =>
    lines.length === lineCount && lines.every((line) => hasTag(line[0], 'number') && !includesTag(line, 'comma'));
  const numberCells = cellLines.filter((lines) => hasTag(lines[0]?.[0], 'number'));
  if (lineCount === 1 || !isStack(numberCells.at(-1)) || numberCells.filter(isStack).length < 2) return [row];

  return Array.from({ length: lineCount }, (_, lineIndex) =>
    row.map((cell, index) => ({
      ...cell,
      tokens: cellLines[index].length === lineCount ? cellLines[index][lineIndex] : cell.tokens,
    })),
  );
}
