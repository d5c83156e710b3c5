import { createField, createUncertainField } from './createField.js';
import { parseAmount } from './parseAmount.js';

/**
 * Returns the Field for an amount that the deed states once or several times, most authoritative first. Digits that
 * clearly differ from their words are reported, because the buyer needs to see that; otherwise the best reading is.
 */
export function selectAmount(tokens) {
  if (tokens.length === 0) return null;
  const amounts = tokens.map(parseAmount).filter((amount) => amount.value !== null);
  // OCR misreads a font's digit alike on every occurrence, so only a clear reading confirms an uncertain one.
  const clearValues = amounts.filter((amount) => amount.isClear).map((amount) => amount.value);
  const reliableAmounts = amounts.filter((amount) => clearValues.includes(amount.value));
  if (reliableAmounts.length === 0) return createUncertainField([amounts[0]?.token ?? tokens[0]]);

  const agreeingAmounts = reliableAmounts.filter((amount) => amount.value === reliableAmounts[0].value);
  const selectedAmount =
    reliableAmounts.find((amount) => amount.hasWordsMismatch) ??
    agreeingAmounts.find((amount) => amount.isCorroborated) ??
    agreeingAmounts[0];
  const hasMajority = agreeingAmounts.length > reliableAmounts.length / 2;
  return createField([selectedAmount.token], hasMajority);
}
