import { readQuantities } from '../../../../../src/models/deed/parsing/readQuantities.js';
import { tokenizeAmount } from '../../../../../src/models/deed/parsing/tokenizeAmount.js';
import { createField, isReadClearly } from '../createField.js';
import { hasTag, joinText } from '../tokens/token.js';
import { skipTags } from '../tokens/tokenRanges.js';

const YEAR = /^(?:1[349]|20)\d\d$/; // 2018, or the Bangla year 1425
const NUMBER_SEPARATOR = /[,.]/; // the dot of ৬৭.৬৮

/** Returns the value of the words that repeat tokens[index], as in ২৬২ (দুইশত বাষট্টি), or null. */
function readRepetition(tokens, index) {
  const startIndex = skipTags(tokens, index + 1, 'openBracket');
  const endIndex = skipTags(tokens, startIndex, 'numberWord');
  if (!hasTag(tokens[endIndex], 'closeBracket', 'numberSign', 'dag', 'khatian')) return null;
  return readQuantities(tokenizeAmount(joinText(tokens.slice(startIndex, endIndex))))[0]?.value ?? null;
}

function isNumberClear(tokens, index) {
  const number = tokens[index];
  if (hasTag(number, 'compoundNumber')) return false;
  const repetition = readRepetition(tokens, index);
  if (repetition !== null) return repetition === Number(number.key);

  // After Latin digits, OCR reads the danda that ends a sentence as a 1.
  const isDandaPossible =
    number.text.endsWith('1') && !number.tableRow && !hasTag(tokens[index + 1], 'sign', 'numberSign', 'conjunction');
  const isYearPossible = hasTag(tokens[index + 1], 'dateWord') && YEAR.test(number.key);
  return isReadClearly([number]) && !number.text.includes('.') && !isDandaPossible && !isYearPossible;
}

/** "১২,১৩" is two numbers, and so is "১২/১৩" where isPaired says that its label is "এস.এ/আর.এস". */
export function createNumberFields(tokens, index, isPaired) {
  const texts = tokens[index].text.split(isPaired ? '/' : NUMBER_SEPARATOR).filter(Boolean);
  return texts.map((text) => createField([{ ...tokens[index], text }], isNumberClear(tokens, index)));
}
