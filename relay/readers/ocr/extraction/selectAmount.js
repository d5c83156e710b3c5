import { DEFAULT_UNIT_STANDARDS } from '../../../../src/models/areaUnits.js';
import { parseArea } from '../../../../src/models/deed/parsing/parseArea.js';
import { parseMoney } from '../../../../src/models/deed/parsing/parseMoney.js';
import { createField, isReadClearly } from './createField.js';
import { hasTag } from './tokens/token.js';

/** Parses an 'area' or 'money' token. value is in decimals or taka, or null. */
export function parseAmount(token) {
  const { amountTaka, amountDecimal, wordsTaka, wordsDecimal, isCorroborated, isRegional, doubtCode } = hasTag(
    token,
    'money',
  )
    ? parseMoney(token.text)
    : parseArea(token.text, DEFAULT_UNIT_STANDARDS);
  return {
    token,
    value: amountTaka ?? amountDecimal ?? null,
    wordsValue: wordsTaka ?? wordsDecimal ?? null,
    isCorroborated,
    isRegional,
    hasWordsMismatch: doubtCode === 'words_mismatch',
    isClear: isCorroborated || isReadClearly([token]),
  };
}

/**
 * Returns the Field for an amount that the deed states once or several times, most authoritative first. Digits that
 * clearly differ from their words are reported, because the buyer needs to see that; otherwise the best reading is.
 */
export function selectAmount(tokens) {
  const amounts = tokens.map(parseAmount);
  const isRepeated = (amount) => amounts.some((other) => other !== amount && other.value === amount.value);
  const trustedAmounts = amounts.filter((amount) => amount.value !== null && (amount.isClear || isRepeated(amount)));
  const agreeingAmounts = trustedAmounts.filter((amount) => amount.value === trustedAmounts[0].value);
  const selected =
    trustedAmounts.find((amount) => amount.hasWordsMismatch) ??
    agreeingAmounts.find((amount) => amount.isCorroborated) ??
    agreeingAmounts[0];
  if (selected) return createField([selected.token], agreeingAmounts.length > trustedAmounts.length / 2);

  const fallback = amounts.find((amount) => amount.value !== null) ?? amounts[0];
  return fallback ? createField([fallback.token], false) : null;
}
