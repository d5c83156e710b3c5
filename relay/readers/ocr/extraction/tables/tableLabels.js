import { filterByTag, hasTag, includesTag, isUncertainToken, isUnknownWord } from '../tokens/token.js';
import { isNameKey } from '../vocabulary/matchVocabulary.js';
import { ROLE_TAGS, SURVEY_TAGS } from '../vocabulary/tagGroups.js';

const COLUMN_LABEL_TAGS = [
  ...['deed', 'register', 'numberSign', 'dateLabel', 'nature', 'office', 'price', 'advance', 'description'],
  ...['nameLabel', 'father', 'husband', 'mother', 'address', 'personalDetail', 'share', ...ROLE_TAGS],
  ...['district', 'upazila', 'otherPlace', 'mouza', 'jlNo', 'khatian', 'dag', 'otherNumbered', 'classLabel'],
  ...['survey', 'relativeSurvey', 'mutation', 'surveyWord', 'land', 'quantity', 'total', 'transferred', 'received'],
  ...['unit', 'boundary', 'allotment', 'inDigits', 'inWords', 'erroneous', 'corrected'],
];

const MAX_ITEM_NUMBER_LENGTH = 2;

/** In a header, such a number is a piece of a rule or a seal. */
export function isNoiseDigit(token) {
  return hasTag(token, 'number') && isUncertainToken(token) && token.key.length === 1;
}

function hasNumber({ tokens }) {
  return tokens.some((token) => hasTag(token, 'number') && !isNoiseDigit(token));
}

/** True for a cell that holds a label and no value. */
export function isLabelCell(cell) {
  const { tokens } = cell;
  const hasValueAfterColon = tokens.some((token, index) => hasTag(tokens[index - 1], 'colon') && isUnknownWord(token));
  const words = filterByTag(tokens, 'word');
  // "উত্তরে খাল" is a boundary, not a label.
  if (hasTag(words[0], 'direction')) return words.length === 1;

  const isMostlyKnown = words.filter(isUnknownWord).length <= words.length / 2;
  return (
    includesTag(tokens, ...COLUMN_LABEL_TAGS) &&
    isMostlyKnown &&
    !hasValueAfterColon &&
    !hasNumber(cell) &&
    !includesTag(tokens, 'numberWord')
  );
}

export function isHeaderRow(row) {
  const cells = row.filter((cell) => cell.tokens.length > 0);
  const labelCount = cells.filter(isLabelCell).length;
  return labelCount >= 2 && labelCount > cells.length / 2 && !cells.some(hasNumber);
}

/** True for a table whose rows each begin with a label. A column of surveys or parties lists records instead. */
export function hasLabelColumn(rows) {
  const isRowLabel = (cell) =>
    isLabelCell(cell) && !includesTag(cell.tokens, ...SURVEY_TAGS, ...ROLE_TAGS, 'allotment', 'total');
  const laterRows = rows.slice(1).filter((row) => row.length > 0);
  // Labels and values come in pairs, so such a row has an even number of cells.
  const labelledRows = laterRows.filter((row) => isRowLabel(row[0]) && row.length % 2 === 0 && !isHeaderRow(row));
  return labelledRows.length > laterRows.length / 2;
}

/** Returns the cells of a table's first row that have one of tags, when all but the corner cell have. */
export function listColumnHeaders([firstRow], tags) {
  const headers = firstRow.filter(
    (cell) => isLabelCell(cell) && includesTag(cell.tokens, ...tags) && !includesTag(cell.tokens, 'dag', 'khatian'),
  );
  return headers.length >= 2 && headers.length >= firstRow.length - 1 ? headers : [];
}

/** ২. মোঃ সেলিম খান */
function isNumberedName({ tokens: [number, sign, ...name] }) {
  if (!hasTag(number, 'number') || !hasTag(sign, 'sign') || includesTag(name, 'number')) return false;
  const words = filterByTag(name, 'word');
  return words.length > 0 && words.filter((word) => isNameKey(word.key)).length >= words.length / 2;
}

/** An item number may precede the label: (ক) নাম. */
function startsWithNameLabel({ tokens }) {
  const firstWord = tokens.find((token) => token.key.length > MAX_ITEM_NUMBER_LENGTH);
  return hasTag(firstWord, 'nameLabel');
}

/** Returns the cells of a row that names persons side by side: "নাম: ক | নাম: খ", "নাম | ক | খ" or "১. ক | ২. খ". */
export function listNameCells(row) {
  if (row.length >= 2 && row.every(isNumberedName)) return row;

  const hasRowLabel = row.length > 2 && startsWithNameLabel(row[0]) && isLabelCell(row[0]);
  const cells = hasRowLabel
    ? row.slice(1).filter(({ tokens }) => tokens.some(isUnknownWord))
    : row.filter(startsWithNameLabel);
  return cells.length >= 2 && !cells.some(isLabelCell) ? cells : [];
}
