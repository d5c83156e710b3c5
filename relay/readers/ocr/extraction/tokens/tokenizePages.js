import { findUnruledTables } from '../tables/findUnruledTables.js';
import { flattenTable } from '../tables/flattenTable.js';
import { repeatTableHeaders } from '../tables/repeatTableHeaders.js';
import { restoreCopiedTables } from '../tables/restoreCopiedTables.js';
import { isHeaderRow, listNameCells } from '../tables/tableLabels.js';
import { applyLabelUnits } from './applyLabelUnits.js';
import { correctLineBreaks } from './correctLineBreaks.js';
import { groupAmounts } from './groupAmounts.js';
import { groupCompoundNumbers } from './groupCompoundNumbers.js';
import { groupDates } from './groupDates.js';
import { groupItemNumbers } from './groupItemNumbers.js';
import { measurePage } from './measureBreaks.js';
import { removeNonContentLines } from './removeNonContentLines.js';
import { restoreColons } from './restoreColons.js';
import { tokenizeLines, tokenizeRow } from './tokenizeLines.js';
import { splitBefore } from './tokenRanges.js';

/** In order: an amount must not take an item's number or a date, and a copied table's values are amounts. */
const GROUPING_STEPS = [
  groupItemNumbers,
  groupDates,
  applyLabelUnits,
  groupAmounts,
  groupCompoundNumbers,
  restoreCopiedTables,
];

function isTableStart(row) {
  return isHeaderRow(row) || listNameCells(row).length > 0;
}

function groupValues(wordTokens) {
  let tokens = correctLineBreaks(restoreColons(wordTokens));
  for (const applyStep of GROUPING_STEPS) tokens = applyStep(tokens);
  return tokens;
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
