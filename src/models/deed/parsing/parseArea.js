import { isSameArea, listAreaStatements, roundArea, sumParts } from './areaStatements.js';
import { readQuantities, shareUnits } from './readQuantities.js';
import { tokenizeAmount } from './tokenizeAmount.js';
import { isRegionalUnit } from './writtenUnits.js';

const DECIMALS_PER_ACRE = 100;
const SHARE_OR_AREA_UNITS = ['ganda', 'kada', 'kranti'];
const ACRE_SUBDIVISIONS = ['decimal', 'sahasrangsho', 'ajutangsho'];

const ACRE_FIGURE = /^0*\.\d{4}$/; // 0.3300

function hasValue(statement) {
  return statement.amountDecimal !== null;
}

function isMisread(statement) {
  return statement.parts.some((part) => part.value === null || part.unit === null);
}

/** An acre figure is often labelled with the unit that it is spoken in: ০.৩৩০০ শতাংশ, or ০.০৬ (ছয়) শতাংশ. */
function isMislabelledAcreFigure(quantity, quantities) {
  const { notation, text, value, unit } = quantity;
  if (notation !== 'digits' || !value || value >= 1 || !ACRE_SUBDIVISIONS.includes(unit)) return false;
  if (ACRE_FIGURE.test(text) || unit !== 'decimal') return true;
  return quantities.some((other) => other.unit === unit && other.value === roundArea(value * DECIMALS_PER_ACRE));
}

/** Returns the tokens of Y in "X কাতে Y", or all tokens where the text states no such part. */
function selectTransferredPart(tokens) {
  const connectorIndex = tokens.findLastIndex((token) => token.type === 'connector');
  if (connectorIndex === -1) return tokens;
  const sides = [tokens.slice(0, connectorIndex), tokens.slice(connectorIndex + 1)];
  return sides.every((side) => readQuantities(side).length > 0) ? sides[1] : tokens;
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

function findDoubtCode(statement, digitStatements, wordStatements, isCorroborated) {
  const [firstPart] = statement.parts;
  const statements = [...digitStatements, ...wordStatements].filter(hasValue);
  const hasMixedUnits = statement.isRegional && statement.parts.some((part) => part.unit === 'decimal');
  if (SHARE_OR_AREA_UNITS.includes(firstPart.unit)) return 'share_or_area';
  if (hasMixedUnits || statements.some((other) => !isSameArea(statement, other))) return 'several_amounts';
  if (isCorroborated) return null;

  if (digitStatements.some(isMisread) || statement.parts.some((part) => part.hasStrayNeighbor)) return 'partly_read';
  const isBelowOneDecimal = firstPart.unit === 'decimal' && firstPart.value < 1 && firstPart.text.includes('.');
  return isBelowOneDecimal ? 'below_one_decimal' : null;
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
    const isRegional = quantities.some((quantity) => isRegionalUnit(quantity.unit));
    const isShare = quantities.some((quantity) => quantity.unit === 'ana');
    return {
      amountDecimal: null,
      standardName: null,
      isRegional: isRegional && !isShare,
      wordsDecimal: null,
      isCorroborated: false,
      doubtCode: null,
    };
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
  if (partTokens === tokens || area.amountDecimal === null) return area;
  return { ...area, isCorroborated: false, doubtCode: area.doubtCode ?? 'several_amounts' };
}
