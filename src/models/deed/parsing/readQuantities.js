import { evaluateNumberTokens } from './evaluateNumberTokens.js';
import { parseDigits } from './parseDigits.js';
import { NUMBER_WORD_TYPES } from './tokenizeAmount.js';

export function isNumberToken(token) {
  return token.type === 'digits' || NUMBER_WORD_TYPES.includes(token.type);
}

/** True for a word or sign that may be a misread part of an amount, or may change its meaning. */
export function isStrayToken(token) {
  return token.type === 'unknown' && !token.isDescriptive;
}

function hasDigits(tokens) {
  return tokens.some((token) => token.type === 'digits');
}

/** Digits join a modifier or a scale (সাড়ে ৩, ১২ লক্ষ ৫০ হাজার). Other words after digits repeat the number. */
function isNumberContinued(numberTokens, token) {
  const previousType = numberTokens[numberTokens.length - 1].type;
  if (token.type === 'digits') {
    return previousType === 'modifier' || (previousType === 'scale' && hasDigits(numberTokens));
  }
  if (hasDigits(numberTokens)) return token.type === 'scale';
  // An unknown word may be a misread number word. As part of the number, it leaves the number without a value.
  return isNumberToken(token) || token.type === 'unknown';
}

function findNumberEnd(tokens, startIndex) {
  let endIndex = startIndex + 1;
  while (endIndex < tokens.length && isNumberContinued(tokens.slice(startIndex, endIndex), tokens[endIndex])) {
    endIndex += 1;
  }
  return endIndex;
}

/** Words after an unknown word may have lost their start. A repetition that nothing closes may have lost its end. */
function isWordsFragment(tokens, before, after) {
  const isCutOff = after === undefined ? hasDigits(tokens) : after.type === 'digits';
  return isCutOff || before?.type === 'unknown';
}

function createQuantity(notation, text, value) {
  return { notation, text, value, unit: null, isRestatement: false, hasStrayNeighbor: false };
}

function readQuantity(tokens, startIndex, endIndex, parseNumeral) {
  const numberTokens = tokens.slice(startIndex, endIndex);
  const [before, after] = [tokens[startIndex - 1], tokens[endIndex]];
  // The dot of ১.২৫০ কোটি is a decimal point, even in money.
  const parseToken = numberTokens.length > 1 ? parseDigits : parseNumeral;
  const value = evaluateNumberTokens(
    numberTokens.map((token) =>
      token.type === 'digits' ? { type: 'cardinal', value: parseToken(token.text) } : token,
    ),
  );
  const text = numberTokens.map((token) => token.text).join(' ');

  if (hasDigits(numberTokens)) {
    return {
      ...createQuantity('digits', text, value),
      isRestatement: before?.type === 'restatement' || before?.type === 'open_bracket',
      hasStrayNeighbor:
        after?.type === 'unknown' || (before !== undefined && (isStrayToken(before) || isNumberToken(before))),
    };
  }
  return {
    ...createQuantity('words', text, isWordsFragment(tokens, before, after) ? null : value),
    isRestatement: before?.type === 'restatement',
  };
}

/** An unknown word before a unit is a misread number. Directly after another unit, it continues a compound amount. */
function createMisreadQuantity(token, before, previousQuantity) {
  const notation = before?.type === 'unit' && previousQuantity ? previousQuantity.notation : 'words';
  return createQuantity(notation, token.text, null);
}

/**
 * Returns each number in tokens with the unit written after it. value is null for a number that is malformed or
 * may be incomplete, so that a part of a number never stands for the whole.
 * @returns {{ notation: 'digits' | 'words', text: string, value: number | null, unit: string | null,
 *   isRestatement: boolean, hasStrayNeighbor: boolean }[]}
 */
export function readQuantities(tokens, parseNumeral = parseDigits) {
  const quantities = [];
  let index = 0;
  while (index < tokens.length) {
    const token = tokens[index];
    const endIndex = isNumberToken(token) ? findNumberEnd(tokens, index) : index + 1;
    if (isNumberToken(token)) {
      quantities.push(readQuantity(tokens, index, endIndex, parseNumeral));
    } else if (token.type === 'unknown' && tokens[endIndex]?.type === 'unit') {
      quantities.push(createMisreadQuantity(token, tokens[index - 1], quantities.at(-1)));
    } else if (token.type === 'unit') {
      // In ০.০৫ (পাঁচ শতক) একর, the second unit belongs to the number before the last.
      const owner = quantities.slice(-2).findLast((quantity) => quantity.unit === null);
      if (owner) owner.unit = token.unit;
    }
    index = endIndex;
  }
  return quantities;
}

/** Gives a number with no unit the unit of its repetition: in ৬ (ছয়) শতাংশ, both numbers are in শতাংশ. */
export function inheritUnits(quantities) {
  return quantities.map((quantity, index) => {
    if (quantity.unit !== null) return quantity;
    const next = quantities.slice(index + 1).find((other) => other.unit || other.notation === quantity.notation);
    const repetition = [next, quantities[index - 1]].find(
      (neighbor) => neighbor?.unit && neighbor.notation !== quantity.notation,
    );
    return { ...quantity, unit: repetition?.unit ?? null };
  });
}
