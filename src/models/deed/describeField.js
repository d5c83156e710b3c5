import { getFieldKind } from './fieldPaths.js';
import { hasUnknownTitleWord } from './parsing/hasUnknownTitleWord.js';
import { isPlausibleDate } from './parsing/isPlausibleDate.js';
import { parseArea } from './parsing/parseArea.js';
import { normalizeIdentifier, parseIdentifier } from './parsing/parseIdentifier.js';
import { parseMoney } from './parsing/parseMoney.js';
import { parseSheetCount } from './parsing/parseSheetCount.js';

const ABSENT_FIELD = { text: '', pageNumber: null, extractionStatus: 'absent', boundingBox: null };

/** These amounts are unusual, but they have one meaning. */
const CONFIRMABLE_DOUBT_CODES = ['below_one_decimal', 'point_missing', 'possible_acre_figure'];

/** Each parser returns a doubtCode and the values of its kind. */
const PARSER_BY_KIND = {
  area(text, unitStandards) {
    const area = parseArea(text, unitStandards);
    return area.amountDecimal === null && !area.isRegional ? { ...area, doubtCode: 'malformed' } : area;
  },
  money(text) {
    const money = parseMoney(text);
    return money.amountTaka === null ? { ...money, doubtCode: 'malformed' } : money;
  },
  identifier(text) {
    const identifier = parseIdentifier(text);
    return { identifier: identifier ?? normalizeIdentifier(text), doubtCode: identifier ? null : 'malformed' };
  },
  count(text) {
    const count = parseSheetCount(text);
    return { count, doubtCode: count ? null : 'malformed' };
  },
  date: (text) => ({ doubtCode: isPlausibleDate(text) ? null : 'malformed' }),
  text: () => ({ doubtCode: null }),
};

function getDoubtCode({ text, extractionStatus }, fieldPath, parserDoubtCode) {
  if (text === '') return null;
  // A confirmation settles only the characters. It does not give one meaning to text that has two.
  if (extractionStatus === 'user_confirmed') {
    return CONFIRMABLE_DOUBT_CODES.includes(parserDoubtCode) ? null : parserDoubtCode;
  }
  return fieldPath === 'deedType' && hasUnknownTitleWord(text) ? 'partly_read' : parserDoubtCode;
}

/**
 * Returns a field, or its absence, with its parsed values and its certainty.
 * status is the extractionStatus, lowered to 'uncertain' by a doubtCode, or 'absent'. isUncertain decides whether the
 * value is marked wherever it appears; it is also true for a confirmed amount whose digits and words differ.
 * An identifier adds `identifier`, an area the result of parseArea, money that of parseMoney, and a count `count`.
 */
export function describeField(field, fieldPath, unitStandards) {
  const { text, pageNumber, extractionStatus, boundingBox } = field ?? ABSENT_FIELD;
  const kind = getFieldKind(fieldPath);
  const parsedValues = PARSER_BY_KIND[kind](text, unitStandards);
  const doubtCode = getDoubtCode({ text, extractionStatus }, fieldPath, parsedValues.doubtCode);
  const status = extractionStatus === 'clear' && doubtCode !== null ? 'uncertain' : extractionStatus;
  const isUncertain = doubtCode !== null || isAwaitingReview({ status });
  return { ...parsedValues, fieldPath, kind, text, pageNumber, boundingBox, status, doubtCode, isUncertain };
}

/** True for a described field that the user should compare with the original page. */
export function isAwaitingReview({ status }) {
  return status === 'uncertain' || status === 'illegible';
}

export function hasText(describedField) {
  return describedField.text !== '';
}

/** True when the deed has the field, legible or not. */
export function isPresent(describedField) {
  return describedField.status !== 'absent';
}

/** True for an area or a sum of money whose text gave a number. */
export function hasAmount({ amountDecimal, amountTaka }) {
  return typeof (amountDecimal ?? amountTaka) === 'number';
}

/** Returns the names of the unit standards that converted any of these described fields. */
export function listStandardNames(describedFields) {
  return [...new Set(describedFields.map((field) => field.standardName).filter(Boolean))];
}
