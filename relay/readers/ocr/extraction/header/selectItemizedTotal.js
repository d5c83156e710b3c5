import { parseAmount } from '../parseAmount.js';
import { sliceRunBefore } from '../tokens/tokenRanges.js';

const MIN_ITEM_COUNT = 2;

export function isPossiblePrice({ purpose }) {
  return purpose === 'price' || purpose === null;
}

function isPriceItem({ purpose, isBuildingPrice }) {
  return purpose === 'price' || isBuildingPrice;
}

/** Returns the sums directly before sums[totalIndex] that add up to it, or none. */
function listItems(sums, totalIndex) {
  const items = [];
  let remainingTaka = parseAmount(sums[totalIndex].token).value;
  for (const sum of sliceRunBefore(sums, totalIndex, isPriceItem).reverse()) {
    items.push(sum);
    remainingTaka -= parseAmount(sum.token).value;
    if (remainingTaka === 0) return items.length >= MIN_ITEM_COUNT ? items : [];
  }
  return [];
}

/** Where the land, buildings and trees are priced apart and then added up, keeps only their total, as the price. */
export function selectItemizedTotal(sums) {
  for (const [index, total] of sums.entries()) {
    const items = total.isTotal && isPossiblePrice(total) ? listItems(sums, index) : [];
    if (!items.some((item) => item.purpose === 'price')) continue;
    return sums
      .filter((sum) => !items.includes(sum))
      .map((sum) => (sum === total ? { ...sum, purpose: 'price' } : sum));
  }
  return sums;
}
