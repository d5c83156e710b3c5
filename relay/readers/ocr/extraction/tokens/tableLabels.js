import { isNameKey } from '../vocabulary/matchVocabulary.js';
import { ROLE_TAGS, SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { hasTag, includesTag, isUnknownWord } from './token.js';

const COLUMN_LABEL_TAGS = [
  ...['deed', 'register', 'numberSign', 'dateLabel', 'nature', 'office', 'price', 'advance', 'description'],
  ...['nameLabel', 'father', 'husband', 'mother', 'address', 'personalDetail', 'share', ...ROLE_TAGS],
  ...['district', 'upazila', 'otherPlace', 'mouza', 'jlNo', 'khatian', 'dag', 'otherNumbered', 'classLabel'],
  ...['survey', 'relativeSurvey', 'mutation', 'surveyWord', 'land', 'quantity', 'total', 'transferred', 'received'],
  ...['unit', 'boundary', 'allotment', 'inDigits', 'inWords', 'erroneous', 'corrected'],
];

/** In a header, such a number is a piece of a rule or a seal. */
export function isDoubtedNumber(token) {
  return hasTag(token, 'number') && token.words[0].isUncertain && token.key.length === 1;
}

function hasNumber({ tokens }) {
  return tokens.some((token) => hasTag(token, 'number') && !isDoubtedNumber(token));
}

/** True for a cell that holds a label and no value. */
export function isLabelCell(cell) {
  const { tokens } = cell;
  const hasValueAfterColon = tokens.some((token, index) => hasTag(tokens[index - 1], 'colon') && isUnknownWord(token));
  const words = tokens.filter((token) => hasTag(token, 'word'));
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
  return (
    laterRows.filter((row) => isRowLabel(row[0]) && row.length % 2 === 0 && !isHeaderRow(row)).length >
    laterRows.length / 2
  );
}

/** Returns the cells of a table's first row that have one of tags, when all but the corner cell have. */
export function listColumnHeads([firstRow], tags) {
  const heads = firstRow.filter(
    (cell) => isLabelCell(cell) && includesTag(cell.tokens, ...tags) && !includesTag(cell.tokens, 'dag', 'khatian'),
  );
  return heads.length >= 2 && heads.length >= firstRow.length - 1 ? heads : [];
}

/** ২. মোঃ সেলিম খান */
function isNumberedName({ tokens: [number, sign, ...name] }) {
  if (!hasTag(number, 'number') || !hasTag(sign, 'sign') || includesTag(name, 'number')) return false;
  const words = name.filter((token) => hasTag(token, 'word'));
  return words.length > 0 && words.filter((word) => isNameKey(word.key)).length >= words.length / 2;
}

/** Returns the cells of a row that names persons side by side: "নাম: ক | নাম: খ", "নাম | ক | খ" or "১. ক | ২. খ". */
export function listNameCells(row) {
  if (row.length >= 2 && row.every(isNumberedName)) return row;
  const isNameLabel = ({ tokens }) =>
    hasTag(
      tokens.find((token) => token.key.length > 2),
      'nameLabel',
    );
  const hasRowLabel = row.length > 2 && isNameLabel(row[0]) && isLabelCell(row[0]);
  const cells = hasRowLabel ? row.slice(1).filter(({ tokens }) => tokens.some(isUnknownWord)) : row.filter(isNameLabel);
  return cells.length >= 2 && !cells.some(isLabelCell) ? cells : [];
}
