import { max } from 'd3-array';
import { tokenizeRow } from '../tokens/tokenizeLines.js';
import { sliceRun } from '../tokens/tokenRanges.js';
import { isHeaderRow } from './tableLabels.js';

function countColumns({ rows }) {
  return max(rows.flat(), (cell) => cell.columnIndex + cell.columnSpan);
}

/** Repeats the headers of a table that ends previousPage above its rows at the top of page. */
export function repeatTableHeaders(page, previousPage) {
  const [table, ...laterBlocks] = page.blocks;
  const previousTable = previousPage?.blocks.at(-1);
  if (table?.kind !== 'table' || previousTable?.kind !== 'table') return page;

  const isHeader = (row) => isHeaderRow(tokenizeRow(row, page.pageNumber));
  if (countColumns(table) !== countColumns(previousTable) || isHeader(table.rows[0])) return page;
  const headerRows = sliceRun(previousTable.rows, 0, isHeader);
  return { ...page, blocks: [{ ...table, rows: [...headerRows, ...table.rows] }, ...laterBlocks] };
}
