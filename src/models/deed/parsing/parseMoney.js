import { LAKH, MULTIPLIER_LIMIT } from './evaluateNumberTokens.js';
import { hasUnreadText } from './hasUnreadText.js';
import { parseMoneyDigits } from './parseDigits.js';
import { readQuantities } from './readQuantities.js';
import { tokenizeAmount } from './tokenizeAmount.js';

const PAISA_PER_TAKA = 100;
const MONEY_UNITS = ['taka', 'paisa', null];

/** Returns each sum in taka, with paisa added to the taka before them. A sum that cannot be read is null. */
function listSums(quantities) {
  const sums = [];
  for (const { value, unit } of quantities) {
    if (unit === 'paisa') {
      const taka = sums.length > 0 ? sums.pop() : 0;
      sums.push(taka === null || value === null ? null : (taka * PAISA_PER_TAKA + value) / PAISA_PER_TAKA);
    } else {
      sums.push(value);
    }
  }
  return sums;
}

/** Words that break into different sums have a misread word between them, so none of the sums is the amount. */
function readWordsTaka(quantities) {
  const distinctSums = [...new Set(listSums(quantities))];
  return distinctSums.length === 1 ? distinctSums[0] : null;
}

/** A unit of land makes the sum a rate (৫০,০০০ টাকা শতক), and আনা adds a fraction that is not read. */
function hasOtherUnit(tokens) {
  return tokens.some(({ type, unit }) => type === 'unit' && !MONEY_UNITS.includes(unit));
}

/** In পাঁচ লাখ ৫০ হাজার, the digits are less than a scale that the text names, so they are not the whole sum. */
function hasLargerScale(tokens, amountTaka) {
  return tokens.some(({ type, value }) => type === 'scale' && value > amountTaka);
}

/** People leave out the হাজার and the টাকা of 5,50,000, and say পাঁচ লাখ পঞ্চাশ. */
function hasImpliedThousands({ text, value, unit }) {
  const hasSeveralTokens = text.includes(' ');
  const remainder = value % LAKH;
  return unit === null && hasSeveralTokens && value > LAKH && remainder > 0 && remainder < MULTIPLIER_LIMIT;
}

function isDoubtfulQuantity({ value, hasStrayNeighbor }) {
  return !value || hasStrayNeighbor;
}

function findDigitsDoubt(tokens, digitQuantities, digitSums, wordsTaka) {
  if (new Set(digitSums).size > 1) return 'several_amounts';
  if (digitSums.length > 0 && wordsTaka !== null) return digitSums[0] === wordsTaka ? null : 'words_mismatch';
  const isPartlyRead = digitQuantities.some(isDoubtfulQuantity) || digitSums.some((sum) => hasLargerScale(tokens, sum));
  return isPartlyRead ? 'partly_read' : null;
}

/**
 * Parses a sum of money as a deed writes it: ১২,৫০,০০০/- (বারো লক্ষ পঞ্চাশ হাজার) টাকা. Digits outrank words.
 * @returns {{ amountTaka: number | null, wordsTaka: number | null, isCorroborated: boolean,
 *   doubtCode: 'words_mismatch' | 'several_amounts' | 'partly_read' | null }}
 */
export function parseMoney(text) {
  const tokens = tokenizeAmount(text);
  const quantities = readQuantities(tokens, parseMoneyDigits).filter(({ unit }) => MONEY_UNITS.includes(unit));
  const digitQuantities = quantities.filter((quantity) => quantity.notation === 'digits');
  const digitSums = listSums(digitQuantities).filter(Boolean);
  const wordsTaka = readWordsTaka(quantities.filter((quantity) => quantity.notation === 'words'));

  const amountTaka = digitSums[0] ?? wordsTaka;
  if (amountTaka === null) return { amountTaka, wordsTaka, isCorroborated: false, doubtCode: null };

  const isAbbreviated = quantities.filter(({ value }) => value !== null).every(hasImpliedThousands);
  const isPartlyRead = isAbbreviated || hasUnreadText(tokens, quantities) || hasOtherUnit(tokens);
  const textDoubtCode = isPartlyRead ? 'partly_read' : null;
  const doubtCode = findDigitsDoubt(tokens, digitQuantities, digitSums, wordsTaka) ?? textDoubtCode;
  return { amountTaka, wordsTaka, isCorroborated: doubtCode === null && digitSums[0] === wordsTaka, doubtCode };
}
