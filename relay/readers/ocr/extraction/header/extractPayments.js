import { hasAllottees, hasConsideration } from '../../../../../src/models/deed/categoryRules.js';
import { parseMoney } from '../../../../../src/models/deed/parsing/parseMoney.js';
import { createUncertainField, markUncertain } from '../createField.js';
import { parseAmount } from '../parseAmount.js';
import { selectAmount } from '../selectAmount.js';
import { findLargestSum, listSums } from './listSums.js';
import { isPossiblePrice, selectItemizedTotal } from './selectItemizedTotal.js';

/** Prose also mentions other sums, so beside a labelled sum it counts only where it repeats the digits or the words. */
function selectSum(sums, purpose) {
  const matches = sums.filter((sum) => sum.purpose === purpose);
  const labelledTokens = matches.filter((sum) => sum.isLabelled).map((sum) => sum.token);
  const proseTokens = matches.filter((sum) => !sum.isLabelled).map((sum) => sum.token);
  if (labelledTokens.length === 0) return selectAmount(proseTokens);

  const labelledValues = labelledTokens.map(parseAmount).flatMap(({ value, wordsValue }) => [value, wordsValue]);
  const repetitions = proseTokens.filter((token) => labelledValues.includes(parseAmount(token).value));
  return selectAmount([...labelledTokens, ...repetitions]);
}

/** Where no sum is labelled as the price, the largest unlabelled one is the likeliest. */
function inferPrice(sums) {
  const largest = findLargestSum(sums.filter((sum) => sum.purpose === null));
  return largest ? createUncertainField([largest.token]) : null;
}

/** A sum may be only the land's price beside a building's, and in prose an earlier price beside a larger sum. */
function hasCompetingSum(priceField, sums) {
  const priceTaka = parseMoney(priceField.text).amountTaka;
  const amounts = sums.filter(isPossiblePrice).map((sum) => ({ ...sum, ...parseAmount(sum.token) }));
  const statements = amounts.filter(({ value }) => value === priceTaka);
  const otherAmounts = amounts.filter(({ value, isClear }) => value !== priceTaka && isClear);
  if (otherAmounts.length === 0) return false;

  const isItemized = amounts.some((amount) => amount.isBuildingPrice) && !statements.some((amount) => amount.isTotal);
  const isExceeded = otherAmounts.some(({ value }) => value > priceTaka);
  return isItemized || (isExceeded && !statements.some((amount) => amount.isLabelled));
}

/** True for "মূল্য বাবদ অদ্য ৬,০০,০০০/- টাকা" beside an advance, where it may be only the balance. */
function isBalancePossible(sums) {
  const prices = sums.filter((sum) => sum.purpose === 'price');
  return prices.every((sum) => sum.isPaidToday) && sums.some((sum) => sum.purpose === 'advance');
}

/** Equal prices for several plots or shares are parts of the price, and do not confirm each other. */
function isPricedInParts(sums) {
  const prices = sums.filter((sum) => sum.purpose === 'price');
  return prices.length > 1 && prices.every((sum) => sum.isPartPossible && !sum.isTotal);
}

function selectSalePrice(sums) {
  const priceField = selectSum(sums, 'price');
  if (priceField === null) return inferPrice(sums);
  const isAmbiguous = hasCompetingSum(priceField, sums) || isBalancePossible(sums) || isPricedInParts(sums);
  return isAmbiguous ? markUncertain(priceField) : priceField;
}

function selectConsideration(sums, category) {
  if (category === 'mortgage') {
    return selectSum(sums, 'loan') ?? markUncertain(selectSum(sums, 'price')) ?? inferPrice(sums);
  }
  if (category === 'sale' || category === 'sale_agreement') return selectSalePrice(selectItemizedTotal(sums));
  if (category === 'lease' || category === 'other') return selectSum(sums, 'price');
  // In a power of attorney, release or correction, a price may be a valuation or that of an earlier deed.
  const labelledSums = sums.filter((sum) => sum.isLabelled);
  return markUncertain(selectSum(labelledSums, 'price'));
}

/** Returns the price and the advance: never the stamp's value, a fee, a rent, a rate, a balance or a valuation. */
export function extractPayments(deed) {
  const sums = hasConsideration(deed.category) && !hasAllottees(deed.category) ? listSums(deed) : [];
  return {
    consideration: selectConsideration(sums, deed.category),
    advancePayment: deed.category === 'sale_agreement' ? selectSum(sums, 'advance') : null,
  };
}
