import { BREAK, copyUnitToken, findLastByTag, hasTag, includesTag, isContinuation, isUnknownWord } from './token.js';
import { findIndexBefore, findRunEnd, findRunStart } from './tokenRanges.js';

const AREA_LABEL_TAGS = ['quantity', 'total', 'transferred', 'received', 'land', 'areaUnit'];
const AMOUNT_PART_TAGS = ['number', 'numberWord', 'openBracket', 'closeBracket', 'unit', 'moneySign'];
const OTHER_LABEL_TAGS = ['numberSign', 'price', 'register', 'classLabel'];

/** Returns the words of the label that ends in a colon before tokens[index]. */
function listLabelTokens(tokens, index) {
  if (!hasTag(tokens[index - 1], 'colon') && tokens[index].breakBefore !== BREAK.column) return [];
  const isInLabel = (token, tokenIndex) =>
    !hasTag(token, 'number', 'comma', 'fullStop') &&
    (tokenIndex === index - 1 || tokens[tokenIndex + 1].breakBefore < BREAK.column);
  const startIndex = findRunStart(tokens, index, isInLabel);
  // After a number, the run begins with that number's own unit and not with a label.
  return hasTag(tokens[startIndex - 1], 'number') && isContinuation(tokens[startIndex])
    ? []
    : tokens.slice(startIndex, index);
}

/** True for a unit that belongs to no number: the শতাংশ of "পরিমাণ (শতাংশ)" or of "জমির পরিমাণ শতাংশে". */
function isDeclaredUnit(tokens, index) {
  const previous = tokens[findIndexBefore(tokens, index, 'sign')];
  return hasTag(tokens[index], 'areaUnit') && hasTag(previous, 'quantity', 'land');
}

function findLabelUnit(label, declaredUnit) {
  const unit = findLastByTag(label, 'areaUnit', 'moneyUnit');
  const lastWord = findLastByTag(label, 'word');
  if (unit && !isUnknownWord(lastWord)) return unit;
  return hasTag(lastWord, ...AREA_LABEL_TAGS) && !includesTag(label, ...OTHER_LABEL_TAGS) ? declaredUnit : undefined;
}

/** Returns the end of the number at index, with its repetition in words and any unit of its own. */
function findValueEnd(tokens, index) {
  return findRunEnd(tokens, index + 1, (token) => isContinuation(token) && hasTag(token, ...AMOUNT_PART_TAGS));
}

/** Repeats a unit that only a label or column header gives after the number: "জমি (একর): ০.১২" ends in একর. */
export function applyLabelUnits(tokens) {
  const unitByLastIndex = new Map();
  let declaredUnit = tokens.find((_, index) => isDeclaredUnit(tokens, index));
  for (const [index, token] of tokens.entries()) {
    if (isDeclaredUnit(tokens, index)) declaredUnit = token;
    if (!hasTag(token, 'number')) continue;

    const unit = findLabelUnit(listLabelTokens(tokens, index), declaredUnit);
    if (!unit) continue;
    if (hasTag(unit, 'areaUnit')) declaredUnit = unit;
    const endIndex = findValueEnd(tokens, index);
    if (!includesTag(tokens.slice(index, endIndex), 'unit')) unitByLastIndex.set(endIndex - 1, unit);
  }

  return tokens.flatMap((token, index) =>
    unitByLastIndex.has(index) ? [token, copyUnitToken(unitByLastIndex.get(index))] : [token],
  );
}
