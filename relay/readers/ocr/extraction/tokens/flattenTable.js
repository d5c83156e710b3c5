import { ROLE_TAGS } from '../vocabulary/tagGroups.js';
import { BREAK, hasTag, includesTag, isUnknownWord } from './token.js';

const COLUMN_LABEL_TAGS = [
  ...['deed', 'register', 'numberSign', 'dateLabel', 'nature', 'office', 'price', 'advance', 'description'],
  ...['nameLabel', 'father', 'husband', 'mother', 'address', 'personalDetail', 'share', ...ROLE_TAGS],
  ...['district', 'upazila', 'otherPlace', 'mouza', 'jlNo', 'khatian', 'dag', 'otherNumbered', 'classLabel'],
  ...['survey', 'relativeSurvey', 'mutation', 'surveyWord', 'land', 'quantity', 'total', 'transferred', 'received'],
  ...['unit', 'direction', 'boundary', 'allotment', 'inDigits', 'inWords', 'erroneous', 'corrected'],
];
const COLON = { text: ':', key: '', tags: ['sign', 'colon'], caseEnding: '', words: [], breakBefore: BREAK.none };

/** True for a cell that holds a label and no value. */
function isLabelCell({ tokens }) {
  const hasValueAfterColon = tokens.some((token, index) => hasTag(tokens[index - 1], 'colon') && isUnknownWord(token));
  const words = tokens.filter((token) => hasTag(token, 'word'));
  return (
    includesTag(tokens, ...COLUMN_LABEL_TAGS) &&
    !includesTag(tokens, 'number', 'numberWord') &&
    !hasValueAfterColon &&
    words.filter(isUnknownWord).length <= words.length / 2
  );
}

export function isHeaderRow(row) {
  const cells = row.filter((cell) => cell.tokens.length > 0);
  const labelCount = cells.filter(isLabelCell).length;
  const hasClearNumber = cells.some(({ tokens }) =>
    tokens.some((token) => hasTag(token, 'number') && !token.words[0].isUncertain),
  );
  return labelCount >= 2 && labelCount > cells.length / 2 && !hasClearNumber;
}

function startWithBreak(tokens, breakBefore) {
  return tokens.map((token, index) => (index === 0 ? { ...token, breakBefore } : token));
}

function joinLabelAndValue(label, value) {
  if (label.length === 0) return startWithBreak(value, BREAK.column);
  const inlineLabel = label.map((token) => ({ ...token, breakBefore: BREAK.none }));
  return startWithBreak([...inlineLabel, COLON, ...startWithBreak(value, BREAK.none)], BREAK.column);
}

function findCell(row, columnIndex) {
  return row.find((cell) => cell.columnIndex <= columnIndex && columnIndex < cell.columnIndex + cell.columnSpan);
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
  return startWithBreak(tokens, BREAK.paragraph);
}

/** The মোট of a total row joins the label of each of its values. */
function flattenRecord(row, headerRows) {
  const cells = row.filter((cell) => cell.tokens.length > 0);
  const totalCell = cells.slice(0, -1).find(({ tokens }, index) => index === 0 && includesTag(tokens, 'total'));
  const totalLabel = totalCell
    ? [{ ...totalCell.tokens.find((token) => hasTag(token, 'total')), tags: ['word', 'total', 'totalRow'] }]
    : [];
  const tokens = cells
    .filter((cell) => cell !== totalCell)
    .flatMap((cell) => {
      const header = headerRows.flatMap((headerRow) => findCell(headerRow, cell.columnIndex)?.tokens ?? []);
      const isFullWidth = cells.length === 1 && cell.columnSpan > 1;
      return joinLabelAndValue(isFullWidth ? [] : [...totalLabel, ...header], cell.tokens);
    });
  return startWithBreak(tokens, BREAK.paragraph).map((token) => ({ ...token, tableRow: row }));
}

/** Parties side by side read column by column. A first column with no role holds the labels of the rows. */
function flattenPartyColumns([headerRow, ...rows], roleCells) {
  const hasLabelColumn = !roleCells.includes(headerRow[0]);
  return roleCells.flatMap(({ tokens, columnIndex }) => [
    ...startWithBreak([...tokens, COLON], BREAK.paragraph),
    ...rows.flatMap((row) => {
      const value = findCell(row, columnIndex)?.tokens ?? [];
      return startWithBreak(joinLabelAndValue(hasLabelColumn ? row[0].tokens : [], value), BREAK.paragraph);
    }),
  ]);
}

/**
 * Rewrites a table as running "label: value" text, so that each extractor reads tables and prose alike.
 * @param {{ tokens: object[], columnIndex: number, columnSpan: number }[][]} rows
 */
export function flattenTable(rows) {
  const roleCells = (rows[0] ?? []).filter((cell) => includesTag(cell.tokens, ...ROLE_TAGS) && isLabelCell(cell));
  if (roleCells.length >= 2 && roleCells.length >= rows[0].length - 1) return flattenPartyColumns(rows, roleCells);

  let headerRows = [];
  return rows.flatMap((row, index) => {
    if (isHeaderRow(row) && index + 1 < rows.length) {
      headerRows = headerRows.at(-1) === rows[index - 1] ? [...headerRows, row] : [row];
      return [];
    }
    return headerRows.length > 0 ? flattenRecord(row, headerRows) : flattenPlainRow(row);
  });
}
