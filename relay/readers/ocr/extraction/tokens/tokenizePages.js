import { applyLabelUnits } from './applyLabelUnits.js';
import { findUnruledTables } from './findUnruledTables.js';
import { flattenTable } from './flattenTable.js';
import { groupAmounts } from './groupAmounts.js';
import { groupDates } from './groupDates.js';
import { groupItemNumbers } from './groupItemNumbers.js';
import { measureLineBreak, measurePage, measureWordBreak } from './measureBreaks.js';
import { removeNonContentLines } from './removeNonContentLines.js';
import { restoreCopiedTables } from './restoreCopiedTables.js';
import { isHeaderRow, listNameCells } from './tableLabels.js';
import { tagWords } from './tagWords.js';
import { BREAK, hasTag } from './token.js';
import { tokenizeWord } from './tokenizeWord.js';
import { findRunEnd, splitBefore } from './tokenRanges.js';

const GROUPING_STEPS = [groupItemNumbers, groupDates, applyLabelUnits, groupAmounts, restoreCopiedTables];

/** Without pageMetrics every line is a wrap: in a cell or the margin, lines are too short to show a paragraph's end. */
function measureBreak(lines, lineIndex, wordIndex, pageMetrics) {
  if (!pageMetrics) return wordIndex === 0 ? BREAK.wrap : BREAK.none;
  const line = lines[lineIndex];
  if (wordIndex === 0) return measureLineBreak(lines[lineIndex - 1], line, pageMetrics);
  return measureWordBreak(line.words[wordIndex - 1], line.words[wordIndex], pageMetrics);
}

function tokenizeLines(lines, pageNumber, pageMetrics) {
  const tokens = [];
  let breakBefore = BREAK.none;
  lines.forEach((line, lineIndex) => {
    line.words.forEach((word, wordIndex) => {
      breakBefore = Math.max(breakBefore, measureBreak(lines, lineIndex, wordIndex, pageMetrics));
      const wordTokens = tokenizeWord({ ...word, pageNumber }, breakBefore);
      tokens.push(...wordTokens);
      // A speck gives no token, so its break passes to the next word.
      if (wordTokens.length > 0) breakBefore = BREAK.none;
    });
  });
  return tagWords(tokens);
}

function tokenizeRow(row, pageNumber) {
  return row.map((cell) => ({ ...cell, tokens: tokenizeLines(cell.lines, pageNumber) }));
}

function isTableStart(row) {
  return isHeaderRow(row) || listNameCells(row).length > 0;
}

/** No paragraph begins with a unit or with নং, however short the line before it is. */
function softenBreak(token) {
  const isFalseBreak = token.breakBefore === BREAK.paragraph && hasTag(token, 'unit', 'numberSign') && !token.tableRow;
  return isFalseBreak ? { ...token, breakBefore: BREAK.wrap } : token;
}

function groupValues(tokens) {
  return GROUPING_STEPS.reduce((stepTokens, applyStep) => applyStep(stepTokens), tokens.map(softenBreak));
}

function tokenizePage({ pageNumber, blocks: contentBlocks, marginLines }) {
  const pageMetrics = measurePage(contentBlocks.filter((block) => block.kind === 'line'));
  const blocks = findUnruledTables(contentBlocks, pageMetrics, (row) => isTableStart(tokenizeRow(row, pageNumber)));

  const isGroupStart = (block, _, group) => block.kind === 'table' || group[0].kind === 'table';
  const tokens = splitBefore(blocks, isGroupStart).flatMap((group) =>
    group[0].kind === 'table'
      ? flattenTable(group[0].rows.map((row) => tokenizeRow(row, pageNumber)))
      : tokenizeLines(group, pageNumber, pageMetrics),
  );
  return { tokens: groupValues(tokens), marginTokens: groupValues(tokenizeLines(marginLines, pageNumber)) };
}

function countColumns({ rows }) {
  return Math.max(...rows.flat().map((cell) => cell.columnIndex + cell.columnSpan));
}

/** Repeats the headers of a table that ends one page above its rows at the top of the next. */
function repeatTableHeaders(page, previousPage) {
  const [table, previousTable] = [page.blocks[0], previousPage?.blocks.at(-1)];
  if (
    table?.kind !== 'table' ||
    previousTable?.kind !== 'table' ||
    countColumns(table) !== countColumns(previousTable)
  ) {
    return page;
  }

  const isHeader = (row) => isHeaderRow(tokenizeRow(row, page.pageNumber));
  if (isHeader(table.rows[0])) return page;
  const headerRows = previousTable.rows.slice(0, findRunEnd(previousTable.rows, 0, isHeader));
  return { ...page, blocks: [{ ...table, rows: [...headerRows, ...table.rows] }, ...page.blocks.slice(1)] };
}

/**
 * Turns each RecognizedPage into tagged tokens in reading order, with dates and amounts as single tokens.
 * @returns {{ tokens: object[], marginTokens: object[] }[]}
 */
export function tokenizePages(recognizedPages) {
  const pages = [];
  for (const page of recognizedPages) {
    pages.push(repeatTableHeaders({ ...page, blocks: removeNonContentLines(page.blocks) }, pages.at(-1)));
  }
  return pages.map(tokenizePage);
}
