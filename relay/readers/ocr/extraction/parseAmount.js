import { DEFAULT_UNIT_STANDARDS } from '../../../../src/models/areaUnits.js';
import { parseArea } from '../../../../src/models/deed/parsing/parseArea.js';
import { parseMoney } from '../../../../src/models/deed/parsing/parseMoney.js';
import { isReadClearly } from './createField.js';
import { hasTag } from './tokens/token.js';

function parseValues(token) {
  if (hasTag(token, 'money')) {
    const money = parseMoney(token.text);
    return { ...money, value: money.amountTaka, wordsValue: money.wordsTaka, isRegional: false };
  }
  const area = parseArea(token.text, DEFAULT_UNIT_STANDARDS);
  return { ...area, value: area.amountDecimal, wordsValue: area.wordsDecimal };
}

/** Parses an 'area' or 'money' token. value and wordsValue are in decimals or taka, or null. */
export function parseAmount(token) {
  const { value, wordsValue, isCorroborated, isRegional, doubtCode } = parseValues(token);
  return {
    token,
    value,
    wordsValue,
    isCorroborated,
    isRegional,
    hasWordsMismatch: doubtCode === 'words_mismatch',
    isClear: isCorroborated || isReadClearly([token]),
  };
}
