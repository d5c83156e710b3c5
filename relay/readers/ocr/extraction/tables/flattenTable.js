import { BREAK, copyUnitToken, hasTag, includesTag } from '../tokens/token.js';
import { trimSigns } from '../tokens/tokenRanges.js';
import { ROLE_TAGS, SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { splitHeaders } from './splitHeaders.js';
import {
  hasLabelColumn,
  isHeaderRow,
  isLabelCell,
  isNoiseDigit,
  listColumnHeaders,
  listNameCells,
} from './tableLabels.js';
import { findCell, splitCellLines, splitStackedRow, transposeRows } from './tableRows.js';

const COLON = { text: ':', key: '', tags: ['sign', 'colon'], caseEnding: '', words: [], breakBefore: BREAK.none };

function setLeadingBreak(tokens, breakBefore) {
  return tokens.map((token, index) => (index === 0 ? { ...token, breakBefore } : token));
}

function joinLabelAndValue(label, value) {
  if (label.length === 0) return setLeadingBreak(value, BREAK.column);
  const inlineLabel = label
    .filter((token) => !hasTag(token, 'fullStop') && !isNoiseDigit(token))
    .map((token) => ({ ...token, breakBefore: BREAK.none }));
  return setLeadingBreak([...inlineLabel, COLON, ...setLeadingBreak(value, BREAK.none)], BREAK.column);
}

/** A row with no headers above it reads from left to right, and a label cell labels the next cell. */
function flattenPlainRow(row) {
  const cells = row.filter((cell) => cell.tokens.some((token) => !hasTag(token, 'sign')));
  const tokens = [];
  for (let index = 0; index < cells.length; index += 1) {
    const isLabel = isLabelCell(cells[index]) && index + 1 < cells.length;
    const label = isLabel ? cells[index].tokens : [];
    if (isLabel) index += 1;
    tokens.push(...joinLabelAndValue(label, cells[index].tokens));
  }
  return setLeadingBreak(tokens, BREAK.paragraph);
}

/** Narrow columns with no rule between them are read as one: "সাবেক দাগ হাল দাগ", with a value for each header. */
function splitMergedColumns(header, cell) {
  const headers = splitHeaders(header);
  const numberHeaders = headers.filter((words) => includesTag(words, 'dag', 'khatian'));
  if (numberHeaders.length <= 1) return null;
  const values = cell.tokens.length === headers.length ? cell.tokens.map((token) => [token]) : splitCellLines(cell);
  return values.length === headers.length
    ? headers.flatMap((label, index) => joinLabelAndValue(label, values[index]))
    : null;
}

/** Under "বিক্রীত জমি" split into একর and শতক, the cells form one amount with one label. A ভুল column is left out. */
function flattenCell(cell, previousCell, headerRows, rowLabel) {
  const headers = headerRows.map((headerRow) => findCell(headerRow, cell.columnIndex)?.tokens ?? []);
  if (headers.some((header) => hasTag(header[0], 'erroneous'))) return [];

  const splitColumns = headers.length === 1 ? splitMergedColumns(headers[0], cell) : null;
  if (splitColumns) return splitColumns;

  const subheader = trimSigns(headers[1] ?? []);
  const isUnitColumn = subheader.length === 1 && hasTag(subheader[0], 'areaUnit');
  if (!isUnitColumn || !hasTag(cell.tokens.at(-1), 'number')) {
    return joinLabelAndValue([...rowLabel, ...headers.flat()], cell.tokens);
  }

  const amount = [...cell.tokens, copyUnitToken(subheader[0])];
  const isContinued =
    hasTag(previousCell?.tokens.at(-1), 'number') &&
    findCell(headerRows[0], previousCell.columnIndex) === findCell(headerRows[0], cell.columnIndex);
  return isContinued ? setLeadingBreak(amount, BREAK.none) : joinLabelAndValue([...rowLabel, ...headers[0]], amount);
}

/** The মোট of a total row joins the label of each of its values. A cell that spans the table is a subheading. */
function flattenRecord(row, headerRows) {
  const cells = row.filter((cell) => cell.tokens.length > 0);
  if (cells.length === 1 && cells[0].columnSpan > 1) return setLeadingBreak(cells[0].tokens, BREAK.paragraph);

  const totalWord = cells[0]?.tokens.find((token) => hasTag(token, 'total'));
  const rowLabel = totalWord ? [{ ...totalWord, tags: [...totalWord.tags, 'totalRow'] }] : [];
  const valueCells = cells.slice(rowLabel.length);
  const tokens = valueCells.flatMap((cell, index) => flattenCell(cell, valueCells[index - 1], headerRows, rowLabel));
  return setLeadingBreak(tokens, BREAK.paragraph).map((token) => ({ ...token, tableRow: row }));
}

/** Persons side by side read column by column. A first column that is not a person's holds the labels of the rows. */
function flattenPersonColumns(rows, personCells) {
  const hasRowLabels = personCells[0].columnIndex > 0;
  return personCells.flatMap(({ columnIndex }) =>
    rows.flatMap((row) => {
      const cell = findCell(row, columnIndex) ?? { tokens: [] };
      const label = hasRowLabels && !isLabelCell(cell) ? (row[0]?.tokens ?? []) : [];
      return setLeadingBreak(joinLabelAndValue(label, cell.tokens), BREAK.paragraph);
    }),
  );
}

/** Successive header rows label the rows under them together, up to the next header row. */
function flattenRowsUnderHeaders(rows) {
  const tokens = [];
  let headerRows = [];
  for (const [index, row] of rows.entries()) {
    if (isHeaderRow(row) && index + 1 < rows.length) {
      headerRows = headerRows.at(-1) === rows[index - 1] ? [...headerRows, row] : [row];
    } else if (headerRows.length > 0) {
      tokens.push(...splitStackedRow(row).flatMap((record) => flattenRecord(record, headerRows)));
    } else {
      tokens.push(...flattenPlainRow(row));
    }
  }
  return tokens;
}

/**
 * Rewrites a table as running "label: value" text, so that each extractor reads tables and prose alike.
 * @param {{ tokens: object[], columnIndex: number, columnSpan: number }[][]} rows
 */
export function flattenTable(rows) {
  const personCells = [listColumnHeaders(rows, ROLE_TAGS), ...rows.map(listNameCells)].find(
    (cells) => cells.length > 0,
  );
  if (personCells) return flattenPersonColumns(rows, personCells);
  if (listColumnHeaders(rows, SURVEY_TAGS).length > 0) {
    const [headerRow, ...records] = transposeRows(rows);
    return records.flatMap((row) => flattenRecord(row, [headerRow]));
  }
  if (hasLabelColumn(rows)) return rows.flatMap(flattenPlainRow);

  return flattenRowsUnderHeaders(rows);
}
