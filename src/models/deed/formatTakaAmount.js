import { formatNumber } from '../numerals.js';

const PAISA_DECIMAL_PLACE_COUNT = 2;

/** Formats a sum of money without the word টাকা, with paisa only where there are some. */
export function formatTakaAmount(amountTaka) {
  return formatNumber(amountTaka, Number.isInteger(amountTaka) ? 0 : PAISA_DECIMAL_PLACE_COUNT);
}
