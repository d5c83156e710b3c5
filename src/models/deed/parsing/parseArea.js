import { hasQualifier } from './amountVocabulary.js';
import { isSameArea, listAreaStatements, roundArea, sumParts } from './areaStatements.js';
import { isNumberToken, readQuantities, shareUnits } from './readQuantities.js';
import { tokenizeAmount } from './tokenizeAmount.js';

/** An acre figure is spoken as a count of decimals or of অযুতাংশ. */
const SPOKEN_ACRE_FACTORS = [100, 10000];
const SHARE_OR_AREA_UNITS = ['ganda', 'kada', 'kranti'];
const UNITS_BELOW_DECIMAL = ['sahasrangsho', 'ajutangsho'];

const NO_AREA = { amountDecimal: null, standardName: null, wordsDecimal: null, isCorroborated: false, doubtCode: null };

const ACRE_FIGURE = /^0*\d?\.\d{4}$/; // 0.3300 or 1.2500
const ACRES_WITHOUT_POINT = /^[\d,]{2,}$/; // 21, which is .21 without its point, or 1,500 for 1.500
const DECIMALS_WITHOUT_POINT = /^0\d{2,}$/; // 0650, which is 06.50 without its point

function hasValue(statement) {
  return statement.amountDecimal !== null;
}

function isMisread(statement) {
  return statement.parts.some((part) => part.value === null || part.unit === null);
}

/** An acre figure is often labelled with the unit that it is spoken in: ০.৩৩০০ শতাংশ, or ০.০৬ (ছয়) শতাংশ. */
function isMislabelledAcreFigure(quantity, quantities) {
  const { notation, text, value, unit } = quantity;
  if (notation !== 'digits' || !value) return false;
  if (value >= 1) return unit === 'ajutangsho' && ACRE_FIGURE.test(text);
  if (UNITS_BELOW_DECIMAL.includes(unit) || (unit === 'decimal' && ACRE_FIGURE.test(text))) return true;

  const spokenValues = SPOKEN_ACRE_FACTORS.map((factor) => roundArea(value * factor));
  const isSpokenInSameUnit = quantities.some((other) => other.unit === unit && spokenValues.includes(other.value));
  return isSpokenInSameUnit && (unit === 'decimal' || unit === 'acre');
}

function isPartConnector(token, previousToken) {
  return token.type === 'connector' || (token.isGenitive && (token.type === 'unit' || previousToken?.type === 'unit'));
}

/** Returns the tokens of Y in "X শতাংশের Y" or "X তন্মধ্যে Y", or all tokens where the text states no such part. */
function selectTransferredPart(tokens) {
  const connectorIndex = tokens.findLastIndex(
    (token, index) =>
      isPartConnector(token, tokens[index - 1]) &&
      tokens.slice(0, index).some(isNumberToken) &&
      tokens.slice(index).some(isNumberToken),
  );
  return connectorIndex === -1 ? tokens : tokens.slice(connectorIndex + 1);
}

/** In ৫২ শতাংশের কাতে… and ১০ শতাংশ জমির আট আনা, the area that was read is the whole, and not the part transferred. */
function hasUnreadPart(tokens) {
  const laterTokens = tokens.slice(tokens.findIndex(isNumberToken));
  return hasQualifier(tokens) || laterTokens.some((token) => token.type === 'connector' || token.unit === 'ana');
}

/** A column headed একর/শতাংশ does not say which of the two its number counts. */
function hasAdjacentUnits(tokens) {
  return tokens.some(({ unit }, index) => unit && tokens[index + 1]?.unit && tokens[index + 1].unit !== unit);
}

/** Digits outrank words, and a unit of fixed size outranks a regional one. */
function selectStatement(digitStatements, wordStatements, hasWordsMismatch) {
  const candidates = hasWordsMismatch ? digitStatements : [...digitStatements, ...wordStatements];
  return candidates.find((statement) => !statement.isRegional) ?? candidates[0];
}

/** Katha against decimals is no evidence of a mismatch, because the deed's katha may have another size. */
function isContradictedByDigits(wordStatement, digitStatements) {
  const comparableStatements = digitStatements.filter(
    ({ standardName }) => standardName === wordStatement.standardName,
  );
  return comparableStatements.length > 0 && !comparableStatements.some((other) => isSameArea(other, wordStatement));
}

/** A decimal point is the easiest mark to lose or to imagine, and it changes an area a hundredfold. */
function findMagnitudeDoubt(parts) {
  const [{ text, value, unit }] = parts;
  if (unit === 'decimal' && value < 1 && text.includes('.')) return 'below_one_decimal';
  if (unit === 'decimal' && ACRE_FIGURE.test(text)) return 'possible_acre_figure';
  if (unit === 'decimal' && DECIMALS_WITHOUT_POINT.test(text)) return 'point_missing';
  return unit === 'acre' && parts.length === 1 && ACRES_WITHOUT_POINT.test(text) ? 'point_missing' : null;
}

/** "৮ শতাংশ ও ৮ শতাংশ" is two plots. One area is not written twice in digits of the same unit. */
function hasRepeatedUnit(digitStatements) {
  const units = digitStatements.filter(hasValue).map(({ parts }) => parts.map((part) => part.unit).join());
  return new Set(units).size < units.length;
}

function findDoubtCode(statement, digitStatements, wordStatements, isCorroborated) {
  const [firstPart] = statement.parts;
  const statements = [...digitStatements, ...wordStatements].filter(hasValue);
  const hasOtherArea = statements.some((other) => !isSameArea(statement, other));
  const hasMixedUnits = statement.isRegional && statement.parts.some((part) => part.unit === 'decimal');
  if (SHARE_OR_AREA_UNITS.includes(firstPart.unit)) return 'share_or_area';
  if (hasMixedUnits || hasOtherArea || hasRepeatedUnit(digitStatements)) return 'several_amounts';
  if (isCorroborated) return null;

  if (digitStatements.some(isMisread) || statement.parts.some((part) => part.hasStrayNeighbor)) return 'partly_read';
  return findMagnitudeDoubt(statement.parts);
}

function parseQuantities(quantities, unitStandards) {
  const [digitStatements, wordStatements] = ['digits', 'words'].map((notation) =>
    listAreaStatements(quantities.filter((quantity) => quantity.notation === notation)),
  );
  const readDigits = digitStatements.filter(hasValue);
  const readWords = wordStatements.some(isMisread) ? [] : wordStatements.filter(hasValue);
  const hasWordsMismatch = readWords.some((words) => isContradictedByDigits(words, readDigits));
  const statement = selectStatement(readDigits, readWords, hasWordsMismatch);
  if (!statement?.amountDecimal) {
    return { ...NO_AREA, isRegional: quantities.some(({ unit, value }) => unit === 'unknownRegional' && value > 0) };
  }

  const isCorroborated = [readDigits, readWords].every((list) => list.some((other) => isSameArea(statement, other)));
  const words = readWords.find((other) => isContradictedByDigits(other, readDigits)) ?? readWords[0];
  const doubtCode = hasWordsMismatch
    ? 'words_mismatch'
    : findDoubtCode(statement, digitStatements, readWords, isCorroborated);
  return {
    amountDecimal: sumParts(statement.parts, unitStandards),
    standardName: statement.standardName,
    isRegional: statement.isRegional,
    wordsDecimal: words ? sumParts(words.parts, unitStandards) : null,
    isCorroborated: isCorroborated && doubtCode === null,
    doubtCode,
  };
}

/**
 * Parses an area as a deed writes it, in digits, words or both. docs/deed-rules.md lists the forms and doubt codes.
 * @returns {{ amountDecimal: number | null, standardName: 'kathaSqft' | 'kaniDecimal' | null, isRegional: boolean,
 *   wordsDecimal: number | null, isCorroborated: boolean, doubtCode: string | null }}
 *   isCorroborated means that the digits and the words agree. isRegional means that no unit of fixed size is given.
 */
export function parseArea(text, unitStandards) {
  const tokens = tokenizeAmount(text);
  const partTokens = selectTransferredPart(tokens);
  const quantities = shareUnits(readQuantities(partTokens));

  const acreFigure = quantities.find((quantity) => isMislabelledAcreFigure(quantity, quantities));
  if (acreFigure) {
    return { ...parseQuantities([{ ...acreFigure, unit: 'acre' }], unitStandards), doubtCode: 'acre_figure' };
  }

  const area = parseQuantities(quantities, unitStandards);
  if (area.amountDecimal === null || area.doubtCode !== null) return area;
  if (partTokens !== tokens) return { ...area, isCorroborated: false, doubtCode: 'several_amounts' };
  const isPartlyRead = hasUnreadPart(tokens) || (hasAdjacentUnits(tokens) && !area.isCorroborated);
  return isPartlyRead ? { ...area, isCorroborated: false, doubtCode: 'partly_read' } : area;
}
