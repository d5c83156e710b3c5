import { findStatementDoubt, isAreaPartlyRead, isMislabelledAcreFigure } from './areaDoubts.js';
import { hasValue, isMisread, isSameArea, listAreaStatements, sumParts } from './areaStatements.js';
import { inheritUnits, isNumberToken, readQuantities } from './readQuantities.js';
import { tokenizeAmount } from './tokenizeAmount.js';

const NO_AREA = { amountDecimal: null, standardName: null, wordsDecimal: null, isCorroborated: false, doubtCode: null };

const ABBREVIATION_DOT_OR_POINT = /[\u0981\u0982\u0985-\u09e3]\.[1-9১-৯]/; // মো.৫ কাঠা, which is 5 or 0.5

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
    : findStatementDoubt(statement, digitStatements, readWords, isCorroborated);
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
  const quantities = inheritUnits(readQuantities(partTokens));

  const acreFigure = quantities.find((quantity) => isMislabelledAcreFigure(quantity, quantities));
  if (acreFigure) {
    return { ...parseQuantities([{ ...acreFigure, unit: 'acre' }], unitStandards), doubtCode: 'acre_figure' };
  }

  const area = parseQuantities(quantities, unitStandards);
  if (area.amountDecimal === null || area.doubtCode !== null) return area;
  if (partTokens !== tokens) return { ...area, isCorroborated: false, doubtCode: 'several_amounts' };
  const isPointInDoubt = !area.isCorroborated && ABBREVIATION_DOT_OR_POINT.test(text);
  const isPartlyRead = isPointInDoubt || isAreaPartlyRead(tokens, quantities, area.isCorroborated);
  return isPartlyRead ? { ...area, isCorroborated: false, doubtCode: 'partly_read' } : area;
}
